import { getFakesUrl, LOOPBACK_HOST } from '@/dev/addresses';
import { fetchOrThrow } from '@/dev/fakes/fetchOrThrow';
import type { ServerContext } from '@/functions/src/context';

import { callAction } from './callAction';
import type { TestUser } from './userFactories';

/** Signs in with the password, and returns the ID token. */
export async function createIdToken({ storefront }: ServerContext, { email, password }: TestUser) {
  const response = await fetchOrThrow(
    `${storefront.authApiUrl}/accounts:signInWithPassword?key=${storefront.webApiKey}`,
    {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ email, password, returnSecureToken: true }),
    },
  );
  return ((await response.json()) as { idToken: string }).idToken;
}

/** Does what the request does. In an isolated project, no trigger erases the rest. */
export async function deleteAccount(
  context: ServerContext,
  user: TestUser,
  appleCode: string | null = null,
) {
  const idToken = await createIdToken(context, user);
  await callAction(context, user, 'deleteAccount', { idToken, appleCode });
}

export async function hasAuthAccount({ auth }: ServerContext, userId: string): Promise<boolean> {
  return (await auth.getUsers([{ uid: userId }])).users.length > 0;
}

/** Returns the bundle id or the redirect URI with which `appleCode` was revoked, or `null`. */
export async function getRevokingClient(appleCode: string): Promise<string | null> {
  const response = await fetchOrThrow(
    `${getFakesUrl(LOOPBACK_HOST)}/apple/revocations/${appleCode}`,
  );
  return ((await response.json()) as { client: string | null }).client;
}
