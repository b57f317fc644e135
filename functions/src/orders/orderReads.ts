import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { ActionError } from '@/domain/errors';
import { getGracePeriodEnd, getNextRenewalDate } from '@/domain/membership';
import { type Entitlement, getOrderEntitlementId, type Order } from '@/domain/order';

import { getCheckoutCollection } from '../checkout/collections';
import type { UserContext } from '../context';
import { getCollections } from '../firestore/collections';
import { getDocument } from '../firestore/getDocument';

/** Throws `forbidden` unless the caller is the seller, or is staff and `allowsStaff` is set. */
export async function getSellerOrder(
  { firestore, userId, isStaff }: UserContext,
  transaction: Transaction,
  orderId: string,
  { allowsStaff = false } = {},
): Promise<Order> {
  const order = await getDocument(transaction, getCollections(firestore).orders.doc(orderId));
  // A staff member who is the buyer must not decide on her own refund.
  const actsAsStaff = allowsStaff && isStaff && order.buyerId !== userId;
  if (order.sellerId !== userId && !actsAsStaff) {
    throw new ActionError('forbidden', `User ${userId} may not change order ${orderId}.`);
  }
  return order;
}

export function createOrderNotOpenError({ id, productType, status, refund }: Order): ActionError {
  return new ActionError(
    'order-not-open',
    `Order ${id} has productType ${productType}, status ${status} and refund status ${refund?.status ?? 'none'}.`,
  );
}

export async function getBuyerEntitlement(
  { firestore, userId }: UserContext,
  entitlementId: string,
): Promise<Entitlement> {
  const { entitlements } = getCollections(firestore);
  const entitlement = (await entitlements.doc(entitlementId).get()).data();
  if (entitlement?.buyerId !== userId) {
    throw new ActionError('not-found', `User ${userId} has no entitlement ${entitlementId}.`);
  }
  return entitlement;
}

/**
 * Returns the entitlement whose current order is `order`. Returns `null` if it is deleted, or if a
 * later purchase or a later month of the membership has been paid for.
 */
export async function findOrderEntitlement(
  firestore: Firestore,
  transaction: Transaction,
  order: Order,
): Promise<Entitlement | null> {
  const reference = getCollections(firestore).entitlements.doc(getOrderEntitlementId(order));
  const entitlement = (await transaction.get(reference)).data();
  if (!entitlement) return null;
  if (entitlement.activeUntil === null)
    return entitlement.orderId === order.id ? entitlement : null;

  const checkout = (await transaction.get(getCheckoutCollection(firestore).doc(order.id))).data();
  const paidUntil =
    checkout?.renewedPeriod?.end ?? getNextRenewalDate(order.createdAt, order.createdAt);
  return entitlement.activeUntil <= getGracePeriodEnd(paidUntil) ? entitlement : null;
}

/** For a membership, the order of its last paid month. Call it outside a transaction. */
export async function getCurrentOrderId(
  firestore: Firestore,
  { orderId, buyerId, productId, productType }: Entitlement,
): Promise<string> {
  if (productType !== 'membership') return orderId;
  const { docs } = await getCollections(firestore)
    .orders.where('buyerId', '==', buyerId)
    .where('productId', '==', productId)
    .orderBy('createdAt', 'desc')
    .limit(1)
    .get();
  return docs[0]?.id ?? orderId;
}
