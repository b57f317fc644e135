import { collection, doc, type Firestore, orderBy, query, where } from 'firebase/firestore';

import { entitlementSchema } from '@/domain/order';
import { publishedProductSchema } from '@/domain/product';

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

    watchPublishedProduct: (productId: string) =>
      watchDocument(doc(firestore, 'publishedProducts', productId), publishedProductSchema),
  };
}
