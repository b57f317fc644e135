import { error as logError, warn as logWarning } from 'firebase-functions/logger';
import { Hono } from 'hono';
import { bodyLimit } from 'hono/body-limit';

import { getErrorCode } from '@/domain/errors';

import { consumeAppleRequest, startAppleRequest } from './appleRequests';
import { appleResponseSchema } from './appleResponse';
import { signInWithApple } from './signInWithApple';
import { protectForm } from '../../middleware';
import type { StorefrontEnv } from '../../StorefrontEnv';
import { submitAppleDeletion } from '../deletion/submitDeletion';
import { getReturnPath } from '../returnPaths';
import { redirectToSignIn } from '../sessions';
import type { SignInNotice } from '../signInNotices';

const MAX_CALLBACK_BYTES = 16 * 1024;

function getFailureNotice(error: unknown): SignInNotice {
  const code = getErrorCode(error);
  if (code === 'email-in-use' || code === 'account-disabled' || code === 'rate-limited')
    return code;
  if (code === 'wrong-credentials') {
    logWarning('An Apple identity token was refused.', error);
    return 'apple-refused';
  }
  logError('Sign in with Apple failed.', error);
  return 'unreachable';
}

export const appleRoutes = new Hono<StorefrontEnv>()
  .post('/', protectForm, (c) => {
    const { apple } = c.var.server.storefront;
    return apple ? c.redirect(startAppleRequest(c, apple, getReturnPath(c)), 303) : c.notFound();
  })
  // Apple's page submits this form, so `state` replaces the origin check of `protectForm`.
  .post('/callback', bodyLimit({ maxSize: MAX_CALLBACK_BYTES }), async (c) => {
    const { apple, baseUrl } = c.var.server.storefront;
    if (!apple) return c.notFound();
    const response = appleResponseSchema.parse(await c.req.parseBody());
    const { returnPath, rawNonce, deletionUserId } = consumeAppleRequest(c, response.state);
    if (rawNonce && deletionUserId) {
      return submitAppleDeletion(c, response, { userId: deletionUserId, rawNonce });
    }
    if (response.error === 'user_cancelled_authorize') {
      return redirectToSignIn(c, returnPath, 'apple-cancelled');
    }
    if (!rawNonce) return redirectToSignIn(c, returnPath, 'apple-expired');
    try {
      await signInWithApple(c, response, rawNonce);
    } catch (error) {
      return redirectToSignIn(c, returnPath, getFailureNotice(error));
    }
    return c.redirect(`${baseUrl}${returnPath}`, 303);
  });
