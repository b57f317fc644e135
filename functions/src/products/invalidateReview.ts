import type { Firestore, Transaction } from 'firebase-admin/firestore';

import type { Product } from '@/domain/product';
import { isProductUnderReview } from '@/domain/productStatus';

import { getCollections } from '../firestore/collections';

/** Makes stale any decision that rests on the slots or posts of `product` as they were. */
export function invalidateReview(firestore: Firestore, transaction: Transaction, product: Product) {
  if (!isProductUnderReview(product)) return;
  const productReference = getCollections(firestore).products.doc(product.id);
  transaction.update(productReference, { revision: product.revision + 1 });
}
