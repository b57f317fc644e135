import { FirebaseAuthError } from 'firebase-admin/auth';
import type * as z from 'zod';

import type { signInSchema, signUpSchema } from '@/domain/account';
import { ActionError, getErrorCode } from '@/domain/errors';

import { countPasswordSignIn, countSignUp } from './attemptLimits';
import { type SignedInAccount, verifyCredentials } from './authApi';
import { startSession } from './sessions';
import { createUserProfile } from '../../accounts/createUserProfile';
import { getLanguage, type RequestContext } from '../StorefrontEnv';

/** Creates a missing profile with `displayName`, which also repairs an interrupted sign-up. */
export async function completeSignIn(
  c: RequestContext,
  { idToken, localId }: SignedInAccount,
  displayName: string | null = null,
): Promise<void> {
  await createUserProfile(
    { ...c.var.server, userId: localId, isStaff: false },
    { displayName, language: getLanguage(c) },
  );
  await startSession(c, idToken);
}

export async function signInAccount(c: RequestContext, input: z.infer<typeof signInSchema>) {
  await countPasswordSignIn(c, input.email);
  await completeSignIn(c, await verifyCredentials(c, 'signInWithPassword', input));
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
  await countSignUp(c);
  const isNewAccount = await createAccount(c, input);
  try {
    await signInAccount(c, { email: input.email, password: input.password });
  } catch (cause) {
    if (isNewAccount || getErrorCode(cause) !== 'wrong-credentials') throw cause;
    throw new ActionError('email-in-use', 'An account with this email exists.', { cause });
  }
}
