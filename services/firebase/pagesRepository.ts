import {
  collection,
  doc,
  type Firestore,
  getDocFromServer,
  limit,
  orderBy,
  query,
  serverTimestamp,
  type Transaction,
  where,
} from 'firebase/firestore';

import { type Block, type BlockChanges, blockSchema } from '@/domain/block';
import { canTakeHandle, handleClaimSchema } from '@/domain/handle';
import { type PageProfile, pageSchema } from '@/domain/page';

import { commitWrites } from './commitWrites';
import { throwActionError } from './convertFirebaseError';
import { watchFirstResult, watchQuery } from './watchSnapshots';

export function createPagesRepository(firestore: Firestore) {
  const getPageReference = (pageId: string) => doc(firestore, 'pages', pageId);
  const getBlockCollection = (pageId: string) => collection(getPageReference(pageId), 'blocks');

  /** Each write sets `updatedAt`, which triggers the rebuild of the public page. */
  function touchPage(transaction: Transaction, pageId: string, changes?: Partial<PageProfile>) {
    const fields = { ...changes, updatedAt: serverTimestamp() };
    // Unlike `update`, a merge keeps the social links that `changes` does not name.
    transaction.set(getPageReference(pageId), fields, { merge: true });
  }

  return {
    watchPage(ownerId: string) {
      const source = query(collection(firestore, 'pages'), where('ownerId', '==', ownerId));
      return watchFirstResult(source, pageSchema);
    },

    watchBlocks: (pageId: string) =>
      watchQuery(query(getBlockCollection(pageId), orderBy('position')), blockSchema),

    watchOneLinkBlock: (pageId: string) =>
      watchQuery(
        query(getBlockCollection(pageId), where('kind', '==', 'link'), limit(1)),
        blockSchema,
      ),

    async isHandleAvailable(handle: string, userId: string): Promise<boolean> {
      const reference = doc(firestore, 'handles', handle);
      const snapshot = await getDocFromServer(reference).catch(throwActionError);
      const claim = handleClaimSchema.optional().parse(snapshot.data());
      return canTakeHandle(claim, userId, new Date());
    },

    updatePage: (pageId: string, changes: Partial<PageProfile>) =>
      commitWrites(firestore, (transaction) => touchPage(transaction, pageId, changes)),

    saveBlock: (block: Block) =>
      commitWrites(firestore, (transaction) => {
        transaction.set(doc(getBlockCollection(block.pageId), block.id), block);
        touchPage(transaction, block.pageId);
      }),

    /** Does nothing if another device has deleted the block. */
    updateBlock: (pageId: string, blockId: string, changes: BlockChanges) =>
      commitWrites(firestore, async (transaction) => {
        const reference = doc(getBlockCollection(pageId), blockId);
        if (!(await transaction.get(reference)).exists()) return;
        transaction.update(reference, changes);
        touchPage(transaction, pageId);
      }),

    deleteBlock: (pageId: string, blockId: string) =>
      commitWrites(firestore, (transaction) => {
        transaction.delete(doc(getBlockCollection(pageId), blockId));
        touchPage(transaction, pageId);
      }),
  };
}
