import type { AppleUser } from './appleTestUser';

/** `btoa`, because this also runs in the app, which has no `Buffer`. */
function encodeTokenPart(part: object): string {
  return btoa(JSON.stringify(part)).replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
}

/** Returns an unsigned token with Apple's claims, which the Auth emulator accepts. */
export function createIdentityToken(
  { sub, email }: Pick<AppleUser, 'sub' | 'email'>,
  { clientId, nonce }: { clientId: string; nonce: string },
): string {
  const claims = {
    iss: 'https://appleid.apple.com',
    aud: clientId,
    sub,
    nonce,
    ...(email && { email, email_verified: true }),
  };
  return `${encodeTokenPart({ alg: 'none' })}.${encodeTokenPart(claims)}.`;
}
