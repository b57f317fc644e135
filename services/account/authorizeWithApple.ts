import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

import type { AppleAuthorization, AppleSignIn } from '../AppleSignIn';

/**
 * Returns `null` if the user cancels. Apple signs the nonce's hash and Firebase receives the
 * nonce, so a stolen token is useless.
 */
export async function authorizeWithApple(
  appleSignIn: AppleSignIn,
): Promise<AppleAuthorization | null> {
  const rawNonce = randomUUID();
  const hashedNonce = await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce);
  const identity = await appleSignIn.requestIdentity(hashedNonce);
  return identity && { ...identity, rawNonce };
}
