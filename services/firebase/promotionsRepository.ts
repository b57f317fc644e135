import { collection, type Firestore, orderBy, query, where } from 'firebase/firestore';

import { publishedProductSchema } from '@/domain/product';
import { promotionSchema } from '@/domain/promotion';

import { watchPagedQuery } from './watchSnapshots';

export function createPromotionsRepository(firestore: Firestore) {
  return {
    /** The running promotions come first, because only their `endsAt` is in the future. */
    watchPromotions(ownerId: string, itemCount: number) {
      const source = query(
        collection(firestore, 'promotions'),
        where('ownerId', '==', ownerId),
        orderBy('endsAt', 'desc'),
      );
      return watchPagedQuery(source, promotionSchema, itemCount);
    },

    watchPublicProducts(ownerId: string, itemCount: number) {
      const source = query(
        collection(firestore, 'publishedProducts'),
        where('ownerId', '==', ownerId),
        where('isVisible', '==', true),
        orderBy('approvedAt', 'desc'),
      );
      return watchPagedQuery(source, publishedProductSchema, itemCount);
    },
  };
}
