import type { Auth } from 'firebase-admin/auth';

import { APPLE_PROVIDER_ID } from '@/domain/account';
import { ActionError } from '@/domain/errors';

import { hashNonce } from './appleRequests';
import {
  type AppleClaims,
  type AppleResponse,
  readDisplayName,
  readUnverifiedClaims,
} from './appleResponse';
import { createStorefrontUrls } from '../../createStorefrontUrls';
import type { RequestContext } from '../../StorefrontEnv';
import { countClientSignIn } from '../attemptLimits';
import { type SignedInAccount, verifyCredentials } from '../authApi';
import { completeSignIn } from '../authentication';

/** `signInWithIdp` would link such an account, and delete its password without notice. */
export async function hasUnlinkedAccount(
  auth: Auth,
  { sub, email }: AppleClaims,
): Promise<boolean> {
  if (!email) return false;
  const [linked, sameEmail] = await Promise.all([
    auth.getUsers([{ providerId: APPLE_PROVIDER_ID, providerUid: sub }]),
    auth.getUsers([{ email }]),
  ]);
  return linked.users.length === 0 && sameEmail.users.length > 0;
}

async function readRequestClaims(c: RequestContext, response: AppleResponse, rawNonce: string) {
  await countClientSignIn(c);
  const claims = readUnverifiedClaims(response.id_token);
  if (claims?.nonce !== hashNonce(rawNonce)) {
    throw new ActionError('wrong-credentials', 'id_token does not have the nonce of the request.');
  }
  return claims;
}

/** Firebase verifies the token's signature, issuer, audience and expiry. */
function verifyIdentityToken(c: RequestContext, response: AppleResponse, rawNonce: string) {
  const credential = {
    providerId: APPLE_PROVIDER_ID,
    id_token: response.id_token,
    nonce: rawNonce,
  };
  return verifyCredentials(c, 'signInWithIdp', {
    requestUri: createStorefrontUrls(c.var.server.storefront.baseUrl).appleCallbackUrl,
    postBody: new URLSearchParams(credential).toString(),
  });
}

export async function signInWithApple(
  c: RequestContext,
  response: AppleResponse,
  rawNonce: string,
): Promise<void> {
  const claims = await readRequestClaims(c, response, rawNonce);
  if (await hasUnlinkedAccount(c.var.server.auth, claims)) {
    throw new ActionError('email-in-use', 'The email of id_token belongs to another account.');
  }
  const account = await verifyIdentityToken(c, response, rawNonce);
  await completeSignIn(c, account, readDisplayName(response));
}

/** Refuses another Apple user first, for whom `signInWithIdp` would create or link an account. */
export async function reauthenticateWithApple(
  c: RequestContext,
  response: AppleResponse,
  { userId, rawNonce }: { userId: string; rawNonce: string },
): Promise<SignedInAccount> {
  const { sub } = await readRequestClaims(c, response, rawNonce);
  const { users } = await c.var.server.auth.getUsers([
    { providerId: APPLE_PROVIDER_ID, providerUid: sub },
  ]);
  if (users[0]?.uid !== userId) {
    throw new ActionError('account-mismatch', `id_token is not linked to user ${userId}.`);
  }
  return verifyIdentityToken(c, response, rawNonce);
}
