import type { Transaction } from 'firebase-admin/firestore';

import { ActionError } from '@/domain/errors';
import { canTakeHandle } from '@/domain/handle';

import type { UserContext } from '../context';
import { getCollections } from '../firestore/collections';

/** Makes `handle` the caller's current handle. It must follow the transaction's other reads. */
export async function takeHandle(
  { clock, firestore, userId }: UserContext,
  transaction: Transaction,
  handle: string,
): Promise<void> {
  const now = clock.getCurrentTime();
  const claimReference = getCollections(firestore).handles.doc(handle);
  if (!canTakeHandle((await transaction.get(claimReference)).data(), userId, now)) {
    throw new ActionError('handle-unavailable', `Handle ${handle} belongs to another user.`);
  }
  transaction.set(claimReference, { ownerId: userId, createdAt: now, releasesAt: null });
}
