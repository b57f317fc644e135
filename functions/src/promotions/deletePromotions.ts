import { getPromotionCollection } from './collections';
import { stopRunningPromotions } from './stopPromotions';
import type { DeletionContext } from '../accounts/deletion/DeletionContext';
import { deleteDocuments } from '../accounts/deletion/forEachDocument';

/**
 * Returns the unused days to the ledger, and deletes the account's promotions. Call it after the
 * page is deleted, so that none can start, and before the balance is. Idempotent.
 */
export async function deletePromotions(context: DeletionContext): Promise<void> {
  const { firestore, userId: ownerId } = context;
  await firestore.runTransaction((transaction) =>
    stopRunningPromotions(context, transaction, { ownerId, productId: null }, 'account_deleted'),
  );
  await deleteDocuments(getPromotionCollection(firestore).where('ownerId', '==', ownerId));
}
