import { useMutation } from '@tanstack/react-query';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

import { useServices } from '@/contexts/services';
import type { AppleSignIn } from '@/services/AppleSignIn';

/** Apple signs the nonce's hash and Firebase receives the nonce, so a stolen token is useless. */
export function useAppleSignIn(appleSignIn: AppleSignIn) {
  const { authService } = useServices().backend;

  return useMutation({
    mutationFn: async () => {
      const rawNonce = randomUUID();
      const hashedNonce = await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce);
      const identity = await appleSignIn.requestIdentity(hashedNonce);
      if (identity) await authService.signInWithApple(identity, rawNonce);
    },
  });
}
