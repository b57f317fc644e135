import { createHash } from 'node:crypto';

import type { Firestore } from 'firebase-admin/firestore';

import type { ActionInput } from '@/domain/actions';

import type { UserContext } from '../context';
import { getCollections } from '../firestore/collections';
import { findDocuments } from '../firestore/findDocuments';

const NO_PUSH_TOKEN = { pushToken: null, pushPlatform: null };

/** Takes the token from any other account, so that a shared phone alerts only its current user. */
export async function registerPushToken(
  { clock, firestore, userId }: UserContext,
  { token, platform }: ActionInput<'registerPushToken'>,
): Promise<void> {
  const { users } = getCollections(firestore);
  // This document serializes the registrations of `token`, so that the query needs no lock.
  const lockReference = firestore.doc(
    `pushTokenLocks/${createHash('sha256').update(token).digest('hex')}`,
  );
  await firestore.runTransaction(async (transaction) => {
    await transaction.get(lockReference);
    const { docs } = await users.where('pushToken', '==', token).get();
    const holders = await findDocuments(
      transaction,
      docs.map(({ ref }) => ref),
    );
    for (const { id, pushToken } of holders) {
      if (id !== userId && pushToken === token) transaction.update(users.doc(id), NO_PUSH_TOKEN);
    }
    transaction.update(users.doc(userId), { pushToken: token, pushPlatform: platform });
    transaction.set(lockReference, { lockedAt: clock.getCurrentTime() });
  });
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
