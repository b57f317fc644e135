import { FirebaseAuthError } from 'firebase-admin/auth';

import type { DeletionContext } from '../DeletionContext';

/** Frees the email address, and ends the account's web sessions and token refreshes. */
export async function deleteAuthAccount({ auth, userId }: DeletionContext): Promise<void> {
  try {
    await auth.deleteUser(userId);
  } catch (error) {
    if (!(error instanceof FirebaseAuthError && error.code === 'auth/user-not-found')) throw error;
  }
}
