import { FirebaseAuthError } from 'firebase-admin/auth';
import type * as z from 'zod';

import type { signInSchema, signUpSchema } from '@/domain/account';
import { ActionError, getErrorCode } from '@/domain/errors';
import { limits } from '@/domain/limits';

import { startSession } from './sessions';
import { verifyPassword } from './verifyPassword';
import { createUserProfile } from '../../accounts/createUserProfile';
import { consumeRateLimit } from '../consumeRateLimit';
import { getClientAddress } from '../getClientAddress';
import { getLanguage, type RequestContext } from '../StorefrontEnv';

async function countAttempt(c: RequestContext, key: string): Promise<void> {
  const maxPerMinute = limits.maxWebSignInsPerMinute;
  if (!(await consumeRateLimit(c.var.server, key, maxPerMinute))) {
    throw new ActionError('rate-limited', `More than ${maxPerMinute} attempts in one minute.`);
  }
}

export async function signInAccount(c: RequestContext, input: z.infer<typeof signInSchema>) {
  const { server } = c.var;
  await countAttempt(c, `sign-in:${input.email}`);
  const { idToken, userId } = await verifyPassword(server.storefront, input);
  // Also repairs an account whose sign-up was interrupted before its profile was written.
  await createUserProfile(
    { ...server, userId, isStaff: false },
    { displayName: null, language: getLanguage(c) },
  );
  await startSession(c, idToken);
}

/** Returns `false` if the email already has an account. */
async function createAccount(c: RequestContext, input: z.infer<typeof signUpSchema>) {
  const { displayName, email, password } = input;
  try {
    // The REST API limits sign-ups per IP address, and all of these come from this server's.
    await c.var.server.auth.createUser({ displayName, email, password });
    return true;
  } catch (error) {
    if (error instanceof FirebaseAuthError && error.code === 'auth/email-already-exists')
      return false;
    throw error;
  }
}

/** An existing account with the same password signs in, so that a repeated submission succeeds. */
export async function signUpAccount(c: RequestContext, input: z.infer<typeof signUpSchema>) {
  await countAttempt(c, `sign-up:${getClientAddress(c)}`);
  const isNewAccount = await createAccount(c, input);
  try {
    await signInAccount(c, { email: input.email, password: input.password });
  } catch (cause) {
    if (isNewAccount || getErrorCode(cause) !== 'wrong-credentials') throw cause;
    throw new ActionError('email-in-use', 'An account with this email exists.', { cause });
  }
}
