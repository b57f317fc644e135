import type { Auth } from 'firebase-admin/auth';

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
import { verifyCredentials } from '../authApi';
import { completeSignIn } from '../authentication';

const PROVIDER_ID = 'apple.com';

/** `signInWithIdp` would link such an account, and delete its password without notice. */
async function hasUnlinkedAccount(auth: Auth, { sub, email }: AppleClaims): Promise<boolean> {
  if (!email) return false;
  const [linked, sameEmail] = await Promise.all([
    auth.getUsers([{ providerId: PROVIDER_ID, providerUid: sub }]),
    auth.getUsers([{ email }]),
  ]);
  return linked.users.length === 0 && sameEmail.users.length > 0;
}

/** Firebase verifies the token's signature, issuer, audience and expiry. */
export async function signInWithApple(
  c: RequestContext,
  response: AppleResponse,
  rawNonce: string,
): Promise<void> {
  const { auth, storefront } = c.var.server;
  await countClientSignIn(c);
  const claims = readUnverifiedClaims(response);
  if (claims?.nonce !== hashNonce(rawNonce)) {
    throw new ActionError('wrong-credentials', 'id_token does not have the nonce of the request.');
  }
  if (await hasUnlinkedAccount(auth, claims)) {
    throw new ActionError('email-in-use', 'The email of id_token belongs to another account.');
  }

  const credential = { providerId: PROVIDER_ID, id_token: response.id_token, nonce: rawNonce };
  const account = await verifyCredentials(c, 'signInWithIdp', {
    requestUri: createStorefrontUrls(storefront.baseUrl).appleCallbackUrl,
    postBody: new URLSearchParams(credential).toString(),
  });
  await completeSignIn(c, account, readDisplayName(response));
}
