import type { Firestore } from 'firebase-admin/firestore';

import { type Discount, discountSchema } from '@/domain/discount';

import { getParsedCollection } from '../firestore/getParsedCollection';

export function getDiscountCollection(firestore: Firestore) {
  return getParsedCollection(firestore, 'discounts', discountSchema);
}

export function queryOwnerDiscounts(firestore: Firestore, ownerId: string) {
  return getDiscountCollection(firestore).where('ownerId', '==', ownerId);
}

/** `code` must be normalized by `discountCodeSchema`. */
export async function findDiscountByCode(
  firestore: Firestore,
  ownerId: string,
  code: string,
): Promise<Discount | undefined> {
  const query = queryOwnerDiscounts(firestore, ownerId).where('code', '==', code);
  return (await query.limit(1).get()).docs[0]?.data();
}
