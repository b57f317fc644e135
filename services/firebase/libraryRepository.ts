import {
  collection,
  doc,
  type Firestore,
  getDocFromServer,
  orderBy,
  query,
  where,
} from 'firebase/firestore';

import { type Entitlement, entitlementSchema } from '@/domain/order';
import { publishedProductSchema } from '@/domain/product';

import { commitWrites } from './commitWrites';
import { throwActionError } from './convertFirebaseError';
import { watchDocument, watchQuery } from './watchSnapshots';

export function createLibraryRepository(firestore: Firestore) {
  return {
    watchEntitlements(buyerId: string) {
      const source = query(
        collection(firestore, 'entitlements'),
        where('buyerId', '==', buyerId),
        orderBy('createdAt', 'desc'),
      );
      return watchQuery(source, entitlementSchema);
    },

    /** Keeps the positions of other assets. Does nothing if a refund has removed the entitlement. */
    saveProgress: (entitlementId: string, progress: Entitlement['progress']) =>
      commitWrites(firestore, async (transaction) => {
        const reference = doc(firestore, 'entitlements', entitlementId);
        if (!(await transaction.get(reference)).exists()) return;
        transaction.set(reference, { progress }, { merge: true });
      }),

    async getPublishedProduct(productId: string) {
      const reference = doc(firestore, 'publishedProducts', productId);
      const snapshot = await getDocFromServer(reference).catch(throwActionError);
      return publishedProductSchema.parse(snapshot.data());
    },

    watchPublishedProduct: (productId: string) =>
      watchDocument(doc(firestore, 'publishedProducts', productId), publishedProductSchema),
  };
}
