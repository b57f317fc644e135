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
import { omitStalePositions } from '@/domain/progress';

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
    saveProgress: (entitlementId: string, changes: Entitlement['progress']) =>
      commitWrites(firestore, async (transaction) => {
        const reference = doc(firestore, 'entitlements', entitlementId);
        const snapshot = await transaction.get(reference);
        if (!snapshot.exists()) return;
        const stored = entitlementSchema.pick({ progress: true }).parse(snapshot.data());
        const progress = omitStalePositions(changes, stored.progress);
        // Merging an empty map would erase the stored one.
        if (Object.keys(progress).length === 0) return;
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
