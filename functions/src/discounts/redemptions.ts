import { FieldValue, type Firestore, GrpcStatus, type Transaction } from 'firebase-admin/firestore';

import type { Redemption } from '@/domain/discount';
import { isUsedUp, quoteDiscount } from '@/domain/discountRules';
import type { PublishedProduct } from '@/domain/product';

import { getDiscountCollection } from './collections';
import type { ServerContext } from '../context';

const MAX_RESERVATION_ATTEMPT_COUNT = 50;

/** Returns why `redemption`, which the buyer saw, is not valid for `product` now, or `null`. */
export async function checkRedemption(
  { firestore, clock }: ServerContext,
  product: PublishedProduct,
  redemption: Redemption,
): Promise<'discount-unavailable' | 'price-changed' | null> {
  const discount = (await getDiscountCollection(firestore).doc(redemption.discountId).get()).data();
  if (discount?.ownerId !== product.ownerId) return 'discount-unavailable';
  const quote = quoteDiscount(discount, product, clock.getCurrentTime());
  if (quote.refusal) return 'discount-unavailable';
  return quote.redemption.discountKrw === redemption.discountKrw ? null : 'price-changed';
}

/**
 * Returns `false`, and writes nothing, if no use is left. It takes no read lock, on which concurrent
 * buyers would deadlock. With a use limit, the commit instead requires an unchanged discount, so
 * run `transaction` through `retryOnUseConflict`.
 */
export async function reserveUse(
  firestore: Firestore,
  transaction: Transaction,
  { discountId }: Redemption,
): Promise<boolean> {
  const snapshot = await getDiscountCollection(firestore).doc(discountId).get();
  const discount = snapshot.data();
  if (!discount || isUsedUp(discount)) return false;

  const precondition =
    discount.maxUseCount === null ? { exists: true } : { lastUpdateTime: snapshot.updateTime };
  transaction.update(snapshot.ref, { useCount: FieldValue.increment(1) }, precondition);
  return true;
}

/** Needs no delay: each conflict means that another write to the discount has committed. */
export async function retryOnUseConflict<Result>(
  runTransaction: () => Promise<Result>,
): Promise<Result> {
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      return await runTransaction();
    } catch (error) {
      const isConflict =
        error instanceof Error && 'code' in error && error.code === GrpcStatus.FAILED_PRECONDITION;
      if (!isConflict || attemptCount === MAX_RESERVATION_ATTEMPT_COUNT) throw error;
    }
  }
}

/** Does nothing for a deleted discount. It also reads, so it must precede other writes. */
export async function releaseUse(
  firestore: Firestore,
  transaction: Transaction,
  { discountId }: Redemption,
): Promise<void> {
  const reference = getDiscountCollection(firestore).doc(discountId);
  if ((await transaction.get(reference)).exists) {
    transaction.update(reference, { useCount: FieldValue.increment(-1) });
  }
}
