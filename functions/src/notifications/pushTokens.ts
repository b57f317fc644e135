import type { Firestore } from 'firebase-admin/firestore';

import type { ActionInput } from '@/domain/actions';

import type { UserContext } from '../context';
import { getCollections } from '../firestore/collections';

const NO_PUSH_TOKEN = { pushToken: null, pushPlatform: null };

/** Takes the token from any other account, so that a shared phone alerts only its current user. */
export async function registerPushToken(
  { firestore, userId }: UserContext,
  { token, platform }: ActionInput<'registerPushToken'>,
): Promise<void> {
  const { users } = getCollections(firestore);
  const { docs: holders } = await users.where('pushToken', '==', token).get();
  for (const { id } of holders) {
    if (id !== userId) await unregisterPushToken({ firestore, userId: id }, { token });
  }
  await users.doc(userId).update({ pushToken: token, pushPlatform: platform });
}

/** Does nothing if another device has since replaced `token`. */
export async function unregisterPushToken(
  { firestore, userId }: { firestore: Firestore; userId: string },
  { token }: ActionInput<'unregisterPushToken'>,
): Promise<void> {
  const userReference = getCollections(firestore).users.doc(userId);
  await firestore.runTransaction(async (transaction) => {
    const user = (await transaction.get(userReference)).data();
    if (user?.pushToken === token) transaction.update(userReference, NO_PUSH_TOKEN);
  });
}
