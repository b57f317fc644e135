import type { Auth, User } from 'firebase/auth';

import { ActionError } from '@/domain/errors';

/** Waits until Firebase has restored its stored session. */
export async function getSignedInUser(auth: Auth): Promise<User> {
  await auth.authStateReady();
  if (!auth.currentUser) throw new ActionError('unauthenticated', 'No account is signed in.');
  return auth.currentUser;
}
