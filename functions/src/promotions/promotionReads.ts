import type { Transaction } from 'firebase-admin/firestore';

import { ActionError } from '@/domain/errors';
import { isPromotionRunning, type Promotion } from '@/domain/promotion';

import { getPromotionCollection } from './collections';
import { getBillingCollections } from '../billing/collections';
import type { ServerContext } from '../context';
import { findDocuments } from '../firestore/findDocuments';

/** One product of `ownerId`, or all of them if `productId` is `null`. */
export interface PromotionScope {
  ownerId: string;
  productId: string | null;
}

export function assertPromotionOwner(promotion: Promotion, userId: string): void {
  if (promotion.ownerId !== userId) {
    throw new ActionError('forbidden', `User ${userId} does not own promotion ${promotion.id}.`);
  }
}

/** Until `transaction` ends, no promotion in the scope can start or stop. */
export async function lockRunningPromotions(
  { firestore, clock }: ServerContext,
  transaction: Transaction,
  { ownerId, productId }: PromotionScope,
): Promise<Promotion[]> {
  // Every start writes the balance, so reading it keeps the result of the query complete.
  await transaction.get(getBillingCollections(firestore).adCreditBalances.doc(ownerId));

  const now = clock.getCurrentTime();
  const promotions = getPromotionCollection(firestore);
  const scopedPromotions =
    productId === null
      ? promotions.where('ownerId', '==', ownerId)
      : promotions.where('productId', '==', productId);
  const { docs } = await scopedPromotions.where('endsAt', '>', now).orderBy('endsAt', 'desc').get();
  const references = docs.map(({ ref }) => ref);
  const lockedPromotions = await findDocuments(transaction, references);
  return lockedPromotions.filter((promotion) => isPromotionRunning(promotion, now));
}
