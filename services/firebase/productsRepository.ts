import {
  collection,
  doc,
  type Firestore,
  getCountFromServer,
  orderBy,
  query,
  where,
} from 'firebase/firestore';

import { productSchema, type ProductStatus } from '@/domain/product';

import { throwActionError } from './convertFirebaseError';
import { watchDocument, watchFirstResult, watchPagedQuery } from './watchSnapshots';

export function createProductsRepository(firestore: Firestore) {
  const products = collection(firestore, 'products');

  function queryOwnProducts(ownerId: string, status: ProductStatus | null) {
    const statusFilters = status ? [where('status', '==', status)] : [];
    return query(products, where('ownerId', '==', ownerId), ...statusFilters);
  }

  return {
    watchProduct: (productId: string) => watchDocument(doc(products, productId), productSchema),

    watchOwnProduct(ownerId: string, productId: string) {
      const source = query(queryOwnProducts(ownerId, null), where('id', '==', productId));
      return watchFirstResult(source, productSchema);
    },

    watchOwnProducts: (ownerId: string, status: ProductStatus | null, itemCount: number) =>
      watchPagedQuery(
        query(queryOwnProducts(ownerId, status), orderBy('createdAt', 'desc')),
        productSchema,
        itemCount,
      ),

    async countOwnProducts(ownerId: string, status: ProductStatus | null): Promise<number> {
      const source = queryOwnProducts(ownerId, status);
      const snapshot = await getCountFromServer(source).catch(throwActionError);
      return snapshot.data().count;
    },

    watchReviewQueue: (itemCount: number) =>
      watchPagedQuery(
        query(products, where('status', '==', 'in_review'), orderBy('submittedAt')),
        productSchema,
        itemCount,
      ),
  };
}
