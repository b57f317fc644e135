import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { getListPriceKrw } from '@/domain/discountRules';
import { getNextRenewalDate } from '@/domain/membership';
import {
  EMPTY_FULFILLMENT,
  type Entitlement,
  getOrderEntitlementId,
  purchasedItemSchema,
} from '@/domain/order';

import type { Checkout } from './Checkout';
import { getCollections } from '../firestore/collections';
import { getMembershipCollection, type Membership } from '../memberships/collections';
import { getMembershipAccess, queueBillingKeyDeletion } from '../memberships/membershipWrites';

interface Sale {
  checkout: Checkout;
  createdAt: Date;
  billingKey: string | null;
}

export function createEntitlement(checkout: Checkout, createdAt: Date): Entitlement {
  return {
    ...purchasedItemSchema.parse({ ...checkout, createdAt }),
    ...EMPTY_FULFILLMENT,
    id: getOrderEntitlementId(checkout),
    orderId: checkout.id,
    sellerName: checkout.sellerName,
    activeUntil: null,
    renewal: null,
    meetingDetails: '',
    progress: {},
  };
}

/** Returns the meeting details of a booking as they are now, and `''` for any other type. */
export async function readMeetingDetails(
  firestore: Firestore,
  transaction: Transaction,
  { productId, productType }: Pick<Checkout, 'productId' | 'productType'>,
): Promise<string> {
  if (productType !== 'booking') return '';
  const product = await transaction.get(getCollections(firestore).publishedProducts.doc(productId));
  return product.data()?.meetingDetails ?? '';
}

/** Replaces an expired membership that `renewMemberships` has not ended yet. */
async function startMembership(
  firestore: Firestore,
  transaction: Transaction,
  { checkout, createdAt, billingKey }: Sale,
): Promise<Pick<Entitlement, 'activeUntil' | 'renewal'>> {
  if (billingKey === null) return { activeUntil: null, renewal: null };

  const reference = getMembershipCollection(firestore).doc(getOrderEntitlementId(checkout));
  const expiredMembership = (await transaction.get(reference)).data();
  if (expiredMembership) queueBillingKeyDeletion(firestore, transaction, expiredMembership);

  const membership: Membership = {
    id: reference.id,
    buyerId: checkout.buyerId,
    sellerId: checkout.sellerId,
    productId: checkout.productId,
    priceKrw: getListPriceKrw(checkout),
    billingKey,
    joinedAt: createdAt,
    nextChargeAt: getNextRenewalDate(createdAt, createdAt),
    failureCount: 0,
    retryAt: null,
  };
  transaction.set(reference, membership);
  return getMembershipAccess(membership);
}

/**
 * Writes the entitlement of a sale, and with a `billingKey` its membership. It also reads, so it
 * must precede the other writes of `transaction`.
 */
export async function grantAccess(
  firestore: Firestore,
  transaction: Transaction,
  sale: Sale,
): Promise<void> {
  const meetingDetails = await readMeetingDetails(firestore, transaction, sale.checkout);
  const access = await startMembership(firestore, transaction, sale);

  const entitlement = createEntitlement(sale.checkout, sale.createdAt);
  const reference = getCollections(firestore).entitlements.doc(entitlement.id);
  transaction.set(reference, { ...entitlement, ...access, meetingDetails });
}
