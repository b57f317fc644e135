import { type DeletionFailure, getDeletionFailure } from './deletionFailures';
import { deleteAccount } from '../../../accounts/deletion/deleteAccount';
import { createStorefrontUrls } from '../../createStorefrontUrls';
import { discardBriefDrafts } from '../../purchases/briefs/briefDrafts';
import type { RequestContext } from '../../StorefrontEnv';
import type { AppleResponse } from '../apple/appleResponse';
import { reauthenticateWithApple } from '../apple/signInWithApple';
import { countPasswordSignIn } from '../attemptLimits';
import { verifyCredentials } from '../authApi';
import { endSession, type Session } from '../sessions';

function getDeletionUrl(c: RequestContext): string {
  return createStorefrontUrls(c.var.server.storefront.baseUrl).accountDeletionUrl;
}

function redirectToFailure(c: RequestContext, failure: DeletionFailure) {
  return c.redirect(`${getDeletionUrl(c)}?failure=${failure}`, 303);
}

function redirectToDeleted(c: RequestContext) {
  endSession(c);
  discardBriefDrafts(c);
  return c.redirect(`${getDeletionUrl(c)}/done`, 303);
}

export async function submitPasswordDeletion(
  c: RequestContext,
  { userId, email }: Session,
  password: string,
) {
  try {
    await countPasswordSignIn(c, email);
    const { idToken } = await verifyCredentials(c, 'signInWithPassword', { email, password });
    await deleteAccount({ ...c.var.server, userId }, { idToken, appleCode: null, client: 'web' });
  } catch (error) {
    return redirectToFailure(c, getDeletionFailure(error));
  }
  return redirectToDeleted(c);
}

export async function submitAppleDeletion(
  c: RequestContext,
  response: AppleResponse,
  { userId, rawNonce }: { userId: string; rawNonce: string },
) {
  if (response.error === 'user_cancelled_authorize') return redirectToFailure(c, 'apple-cancelled');
  try {
    const { idToken } = await reauthenticateWithApple(c, response, { userId, rawNonce });
    const request = { idToken, appleCode: response.code, client: 'web' } as const;
    await deleteAccount({ ...c.var.server, userId }, request);
  } catch (error) {
    return redirectToFailure(c, getDeletionFailure(error));
  }
  return redirectToDeleted(c);
}
