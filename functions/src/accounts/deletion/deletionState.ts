import type { Transaction } from 'firebase-admin/firestore';

import type { User } from '@/domain/account';
import { isDeletionBlocked } from '@/domain/accountDeletion';

import { getDeletionCollection } from './collections';
import type { DeletionContext } from './DeletionContext';
import { findDeletionBlockers } from './findDeletionBlockers';
import { getCollections } from '../../firestore/collections';
import { getDocument } from '../../firestore/getDocument';
import { getModerationCollections } from '../../moderation/collections';

/** Sets `deletedAt`, after which no checkout of the account is reserved, and returns it. */
export function startDeletion({ firestore, clock, userId }: DeletionContext): Promise<Date> {
  const userReference = getCollections(firestore).users.doc(userId);
  return firestore.runTransaction(async (transaction) => {
    const { deletedAt } = await getDocument(transaction, userReference);
    if (deletedAt) return deletedAt;

    const startedAt = clock.getCurrentTime();
    transaction.update(userReference, { deletedAt: startedAt });
    transaction.set(getDeletionCollection(firestore).doc(userId), { startedAt, isFinal: false });
    return startedAt;
  });
}

function cancelDeletion({ firestore, userId }: DeletionContext, transaction: Transaction): void {
  transaction.update(getCollections(firestore).users.doc(userId), { deletedAt: null });
  transaction.delete(getDeletionCollection(firestore).doc(userId));
}

/** The emptied profile stays, so that an ID token that is still valid cannot create another. */
function eraseProfile(context: DeletionContext, transaction: Transaction, user: User): void {
  const { firestore, clock, userId } = context;
  const erasedAt = clock.getCurrentTime();
  transaction.update(getCollections(firestore).users.doc(userId), {
    email: '',
    displayName: '',
    roles: [],
    pushToken: null,
    pushPlatform: null,
    erasedAt,
  });
  transaction.update(getDeletionCollection(firestore).doc(userId), { isFinal: true });
  if (user.roles.includes('staff')) {
    const revocationReference = getModerationCollections(firestore).staffRevocations.doc(userId);
    transaction.set(revocationReference, { revokedBy: userId, revokedAt: erasedAt });
  }
}

/**
 * Makes the deletion that began at `startedAt` final, or cancels it if a sale was reserved before
 * `deletedAt` was set. Returns whether the account is erased. Safe to repeat and to run concurrently.
 */
export async function finalizeDeletion(
  context: DeletionContext,
  startedAt: Date,
): Promise<boolean> {
  const { firestore, userId } = context;
  const isBlocked = isDeletionBlocked(await findDeletionBlockers(context));
  return firestore.runTransaction(async (transaction) => {
    const user = await getDocument(transaction, getCollections(firestore).users.doc(userId));
    if (user.erasedAt) return true;
    // Another worker has cancelled this attempt, and `isBlocked` may predate a later one.
    if (user.deletedAt?.getTime() !== startedAt.getTime()) return false;

    if (isBlocked) cancelDeletion(context, transaction);
    else eraseProfile(context, transaction, user);
    return !isBlocked;
  });
}
