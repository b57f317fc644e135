import { info as logInfo } from 'firebase-functions/logger';

import { getErrorCode } from '@/domain/errors';

import { createStorefrontUrls } from '../../createStorefrontUrls';
import type { RequestContext } from '../../StorefrontEnv';
import { countPasswordReset } from '../attemptLimits';
import { callAuthApi } from '../authApi';
import { getReturnPath } from '../returnPaths';

/** Succeeds when Firebase refuses `email`, because each refusal reveals whether it has an account. */
export async function sendPasswordReset(c: RequestContext, email: string): Promise<void> {
  await countPasswordReset(c, email);
  const urls = createStorefrontUrls(c.var.server.storefront.baseUrl);
  const continueUrl = urls.getAccountUrl('sign-in', getReturnPath(c), 'password-reset');
  try {
    await callAuthApi(c, 'sendOobCode', { requestType: 'PASSWORD_RESET', email, continueUrl });
  } catch (error) {
    if (getErrorCode(error) === 'unexpected') throw error;
    logInfo(`No password reset email was sent. ${String(error)}`);
  }
}
