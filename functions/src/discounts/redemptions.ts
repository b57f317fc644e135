import { FieldValue, type Firestore, type Transaction } from 'firebase-admin/firestore';

import type { Redemption } from '@/domain/discount';
import { quoteDiscount } from '@/domain/discountRules';
import type { PublishedProduct } from '@/domain/product';

import { getDiscountCollection } from './collections';
import type { ServerContext } from '../context';

/** Locks only a discount with a use limit, so that the buyers of any other do not wait. */
async function readDiscount(firestore: Firestore, transaction: Transaction, discountId: string) {
  const reference = getDiscountCollection(firestore).doc(discountId);
  const discount = (await reference.get()).data();
  if (!discount || discount.maxUseCount === null) return discount;
  return (await transaction.get(reference)).data();
}

/** Returns why `redemption`, which the buyer was shown, is not valid for `product` now, or `null`. */
export async function checkRedemption(
  { firestore, clock }: ServerContext,
  transaction: Transaction,
  product: PublishedProduct,
  redemption: Redemption,
): Promise<'discount-unavailable' | 'price-changed' | null> {
  const discount = await readDiscount(firestore, transaction, redemption.discountId);
  if (discount?.ownerId !== product.ownerId) return 'discount-unavailable';
  const quote = quoteDiscount(discount, product, clock.getCurrentTime());
  if (quote.refusal) return 'discount-unavailable';
  return quote.redemption.discountKrw === redemption.discountKrw ? null : 'price-changed';
}

/** `checkRedemption` must precede it in `transaction`. */
export function reserveUse(
  firestore: Firestore,
  transaction: Transaction,
  { discountId }: Redemption,
): void {
  transaction.update(getDiscountCollection(firestore).doc(discountId), {
    useCount: FieldValue.increment(1),
  });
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
