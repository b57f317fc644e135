import { FirebaseAuthError } from 'firebase-admin/auth';

import { MAX_SIGN_IN_AGE_MS } from '@/domain/accountDeletion';
import { ActionError } from '@/domain/errors';

import type { DeletionContext } from './DeletionContext';

const INVALID_TOKEN_CODES = ['auth/argument-error', 'auth/id-token-expired'];

/** A refreshed ID token keeps the `auth_time` of the sign-in, so only credentials renew it. */
export async function assertRecentSignIn(
  { auth, clock, userId }: DeletionContext,
  idToken: string,
): Promise<void> {
  const claims = await auth.verifyIdToken(idToken).catch((cause: unknown) => {
    if (cause instanceof FirebaseAuthError && INVALID_TOKEN_CODES.includes(cause.code)) {
      throw new ActionError('sign-in-stale', 'idToken is invalid or has expired.', { cause });
    }
    throw cause;
  });
  if (claims.uid !== userId) {
    throw new ActionError('account-mismatch', `idToken is of ${claims.uid}; expected ${userId}.`);
  }
  const ageMs = clock.getCurrentTime().getTime() - claims.auth_time * 1_000;
  if (ageMs > MAX_SIGN_IN_AGE_MS) {
    throw new ActionError(
      'sign-in-stale',
      `The sign-in of user ${userId} is ${ageMs} ms old; the limit is ${MAX_SIGN_IN_AGE_MS} ms.`,
    );
  }
}
