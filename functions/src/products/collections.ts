import type { Firestore } from 'firebase-admin/firestore';

import { postBodySchema, postSchema } from '@/domain/post';
import { sellerDetailsSchema } from '@/domain/seller';
import { slotSchema } from '@/domain/slot';

import { getParsedCollection } from '../firestore/getParsedCollection';

export function getProductSubcollections(firestore: Firestore, productId: string) {
  return {
    slots: getParsedCollection(firestore, `products/${productId}/slots`, slotSchema),
    posts: getParsedCollection(firestore, `products/${productId}/posts`, postSchema),
    postBodies: getParsedCollection(firestore, `products/${productId}/postBodies`, postBodySchema),
  };
}

export function getSellerDetailsCollection(firestore: Firestore) {
  return getParsedCollection(firestore, 'sellerDetails', sellerDetailsSchema);
}
