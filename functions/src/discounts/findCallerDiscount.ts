import type { Transaction } from 'firebase-admin/firestore';

import type { Discount } from '@/domain/discount';
import { ActionError } from '@/domain/errors';

import { getDiscountCollection } from './collections';
import type { UserContext } from '../context';

/** Returns `undefined` for a discount that does not exist, and throws for another user's. */
export async function findCallerDiscount(
  { firestore, userId }: UserContext,
  transaction: Transaction,
  discountId: string,
): Promise<Discount | undefined> {
  const discount = (await transaction.get(getDiscountCollection(firestore).doc(discountId))).data();
  if (discount && discount.ownerId !== userId) {
    throw new ActionError('forbidden', `User ${userId} does not own discount ${discountId}.`);
  }
  return discount;
}
