import { displayNameSchema } from '@/domain/account';
import type { ActionInput } from '@/domain/actions';

import type { UserContext } from '../context';
import { getCollections } from '../firestore/collections';

/** Apple can withhold both the name and the email address. */
const FALLBACK_DISPLAY_NAMES = { en: 'Madang user', ko: '마당 사용자' };

export async function createUserProfile(
  { auth, clock, firestore, userId, isStaff }: UserContext,
  { displayName, language }: ActionInput<'createUserProfile'>,
): Promise<void> {
  const userReference = getCollections(firestore).users.doc(userId);
  if ((await userReference.get()).exists) return;

  const account = await auth.getUser(userId);
  const email = account.email ?? '';
  const validName = [displayName, account.displayName, email.split('@')[0]]
    .map((name) => displayNameSchema.safeParse(name).data)
    .find((name) => name !== undefined);

  await firestore.runTransaction(async (transaction) => {
    if ((await transaction.get(userReference)).exists) return;
    transaction.create(userReference, {
      id: userId,
      email,
      displayName: validName ?? FALLBACK_DISPLAY_NAMES[language],
      language,
      roles: isStaff ? ['buyer', 'staff'] : ['buyer'],
      pushToken: null,
      pushPlatform: null,
      createdAt: clock.getCurrentTime(),
      deletedAt: null,
      erasedAt: null,
    });
  });
}
