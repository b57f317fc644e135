import type { Transaction } from 'firebase-admin/firestore';

import type { User } from '@/domain/account';
import type { Redemption } from '@/domain/discount';
import { getAmountDueKrw } from '@/domain/discountRules';
import { getEntitlementId, isEntitlementActive, type Selection } from '@/domain/order';
import type { Page } from '@/domain/page';
import type { PublishedProduct } from '@/domain/product';

import type { CheckoutFailure } from './Checkout';
import { checkSlot } from './checkSlot';
import type { ServerContext } from '../context';
import { checkRedemption } from '../discounts/redemptions';
import { getCollections } from '../firestore/collections';

export interface Purchase extends Selection {
  buyerId: string;
  productId: string;
  /** The total that the buyer was shown, after the discount of `redemption`. */
  amountKrw: number;
  redemption: Redemption | null;
}

type PurchaseCheck =
  | { failure: CheckoutFailure }
  | { failure: null; product: PublishedProduct; buyer: User; sellerPage: Page };

/** Decides whether the product, the slot, the discount and both accounts allow `purchase` now. */
export async function checkPurchase(
  context: ServerContext,
  transaction: Transaction,
  purchase: Purchase,
): Promise<PurchaseCheck> {
  const { firestore, clock } = context;
  const { buyerId, productId, amountKrw, redemption } = purchase;
  const { publishedProducts, users, pages, entitlements } = getCollections(firestore);
  const [product, buyer, entitlement] = await Promise.all([
    transaction.get(publishedProducts.doc(productId)).then((snapshot) => snapshot.data()),
    transaction.get(users.doc(buyerId)).then((snapshot) => snapshot.data()),
    transaction
      .get(entitlements.doc(getEntitlementId(buyerId, productId)))
      .then((snapshot) => snapshot.data()),
  ]);
  if (!buyer || buyer.deletedAt) return { failure: 'account-unavailable' };
  if (entitlement && isEntitlementActive(entitlement, clock.getCurrentTime())) {
    return { failure: 'already-owned' };
  }
  if (!product?.isVisible) return { failure: 'not-for-sale' };
  if (product.ownerId === buyerId) return { failure: 'own-product' };

  const [seller, sellerPage] = await Promise.all([
    transaction.get(users.doc(product.ownerId)).then((snapshot) => snapshot.data()),
    transaction.get(pages.doc(product.ownerId)).then((snapshot) => snapshot.data()),
  ]);
  if (!seller || seller.deletedAt || !sellerPage) return { failure: 'not-for-sale' };
  if (sellerPage.takedownReason !== null) return { failure: 'not-for-sale' };
  if (product.type === 'booking') {
    const failure = await checkSlot(context, transaction, product, purchase);
    if (failure) return { failure };
  }
  if (redemption) {
    const failure = await checkRedemption(context, product, redemption);
    if (failure) return { failure };
  }
  if (getAmountDueKrw(product.priceKrw, redemption) !== amountKrw) {
    return { failure: 'price-changed' };
  }
  return { failure: null, product, buyer, sellerPage };
}

/** `checkPurchase` without locks, for use before a payment is authorized. */
export function previewPurchase(context: ServerContext, purchase: Purchase) {
  return context.firestore.runTransaction(
    (transaction) => checkPurchase(context, transaction, purchase),
    { readOnly: true },
  );
}
