import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { getGracePeriodEnd, getNextRenewalDate } from '@/domain/membership';
import { getOrderEntitlementId, purchasedItemSchema } from '@/domain/order';

import type { Checkout } from './Checkout';
import { getMembershipCollection } from './collections';
import { getCollections } from '../firestore/collections';

interface AccessDetails {
  createdAt: Date;
  meetingDetails: string;
  billingKey: string | null;
}

/** Returns the meeting details of a booking as they are now, and `''` for any other type. */
export async function readMeetingDetails(
  firestore: Firestore,
  transaction: Transaction,
  { productId, productType }: Checkout,
): Promise<string> {
  if (productType !== 'booking') return '';
  const product = await transaction.get(getCollections(firestore).publishedProducts.doc(productId));
  return product.data()?.meetingDetails ?? '';
}

/** Writes the entitlement of a sale, and with a `billingKey` its membership. Both replace expired ones. */
export function grantAccess(
  firestore: Firestore,
  transaction: Transaction,
  checkout: Checkout,
  { createdAt, meetingDetails, billingKey }: AccessDetails,
): void {
  const id = getOrderEntitlementId(checkout);
  const nextChargeAt = getNextRenewalDate(createdAt, createdAt);

  transaction.set(getCollections(firestore).entitlements.doc(id), {
    ...purchasedItemSchema.parse({ ...checkout, createdAt }),
    id,
    orderId: checkout.id,
    sellerName: checkout.sellerName,
    activeUntil: billingKey === null ? null : getGracePeriodEnd(nextChargeAt),
    meetingDetails,
    progress: {},
  });
  if (billingKey === null) return;

  transaction.set(getMembershipCollection(firestore).doc(id), {
    id,
    buyerId: checkout.buyerId,
    sellerId: checkout.sellerId,
    productId: checkout.productId,
    priceKrw: checkout.amountKrw,
    billingKey,
    joinedAt: createdAt,
    nextChargeAt,
  });
}
