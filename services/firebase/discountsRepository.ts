import { collection, type Firestore, orderBy, query, where } from 'firebase/firestore';

import { discountSchema } from '@/domain/discount';

import { watchQuery } from './watchSnapshots';

export function createDiscountsRepository(firestore: Firestore) {
  const discounts = collection(firestore, 'discounts');

  return {
    /** Newest first. `limits.maxDiscountCount` bounds the result. */
    watchOwnDiscounts: (ownerId: string) =>
      watchQuery(
        query(discounts, where('ownerId', '==', ownerId), orderBy('createdAt', 'desc')),
        discountSchema,
      ),
  };
}
