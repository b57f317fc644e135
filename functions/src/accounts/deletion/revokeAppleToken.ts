import { APPLE_PROVIDER_ID } from '@/domain/account';

import type { ServerContext } from '../../context';
import { createStorefrontUrls } from '../../storefront/createStorefrontUrls';

const REVOCATION_TIMEOUT_MS = 10_000;

interface AppleRevocation {
  idToken: string;
  appleCode: string;
  /** Apple exchanges a code only for the client that it was issued to. */
  client: 'app' | 'web';
}

/**
 * Firebase exchanges `appleCode` for a token, and revokes that. The JS SDK's `revokeAccessToken`
 * cannot be used: it takes an access token, which Apple's native sign-in does not return.
 */
export async function revokeAppleToken(
  { storefront }: ServerContext,
  { idToken, appleCode, client }: AppleRevocation,
): Promise<void> {
  const { baseUrl, iosBundleId, revokeTokenUrl, webApiKey } = storefront;
  const response = await fetch(`${revokeTokenUrl}?key=${webApiKey}`, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      ...(client === 'app' && { 'X-Ios-Bundle-Identifier': iosBundleId }),
    },
    body: JSON.stringify({
      providerId: APPLE_PROVIDER_ID,
      tokenType: 'CODE',
      token: appleCode,
      idToken,
      ...(client === 'web' && { redirectUri: createStorefrontUrls(baseUrl).appleCallbackUrl }),
    }),
    signal: AbortSignal.timeout(REVOCATION_TIMEOUT_MS),
  });
  if (!response.ok) throw new Error(`accounts:revokeToken returned ${response.status}.`);
}
