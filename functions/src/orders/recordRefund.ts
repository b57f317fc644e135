import { FieldValue, type Firestore, type Transaction } from 'firebase-admin/firestore';

import type { Order } from '@/domain/order';
import { getRefundedStatus } from '@/domain/orderRules';

import { findOrderEntitlement } from './orderReads';
import { changeBookedCount } from '../checkout/changeBookedCount';
import type { ServerContext } from '../context';
import { getCollections } from '../firestore/collections';
import { getDocument } from '../firestore/getDocument';
import { getMembershipCollection } from '../memberships/collections';
import { deleteMembership } from '../memberships/membershipWrites';
import { appendRefundEntry } from '../settlements/appendEntry';

/** It also reads, so it must precede the other writes of `transaction`. */
async function revokeAccess(firestore: Firestore, transaction: Transaction, order: Order) {
  const entitlement = await findOrderEntitlement(firestore, transaction, order);
  if (!entitlement) return;
  if (entitlement.renewal) {
    const reference = getMembershipCollection(firestore).doc(entitlement.id);
    deleteMembership(firestore, transaction, await getDocument(transaction, reference));
  }
  transaction.delete(getCollections(firestore).entitlements.doc(entitlement.id));
}

/** The seller is notified only of a refund that she did not issue. */
function notifyRefund(firestore: Firestore, transaction: Transaction, order: Order, now: Date) {
  const { notifications } = getCollections(firestore);
  const { id: orderId, productTitle, amountKrw } = order;
  const content = { productTitle, amountKrw, isRead: false, createdAt: now };

  const buyerReference = notifications.doc(`${orderId}_purchase-refunded`);
  transaction.create(buyerReference, {
    ...content,
    id: buyerReference.id,
    kind: 'purchase-refunded',
    recipientId: order.buyerId,
  });
  if (order.refund?.issuedBy !== 'staff') return;

  const sellerReference = notifications.doc(`${orderId}_order-refunded`);
  transaction.create(sellerReference, {
    ...content,
    id: sellerReference.id,
    kind: 'order-refunded',
    recipientId: order.sellerId,
    orderId,
    buyerName: order.buyerName,
  });
}

/** Writes every record of a refunded payment in one transaction, unless they already exist. */
export async function recordRefund(
  { firestore, clock }: ServerContext,
  orderId: string,
): Promise<void> {
  const { orders, products } = getCollections(firestore);
  await firestore.runTransaction(async (transaction) => {
    const order = await getDocument(transaction, orders.doc(orderId));
    const { refund, refundRequest } = order;
    if (refund?.status !== 'pending') return;

    await revokeAccess(firestore, transaction, order);
    const completedAt = clock.getCurrentTime();
    transaction.update(orders.doc(orderId), {
      status: getRefundedStatus(order, refund.startedAt),
      refund: { ...refund, status: 'completed', completedAt },
      refundRequest: refundRequest && { ...refundRequest, status: 'accepted' },
    });
    appendRefundEntry(firestore, transaction, order, completedAt);
    changeBookedCount(firestore, transaction, order, -1);
    transaction.update(products.doc(order.productId), { salesCount: FieldValue.increment(-1) });
    notifyRefund(firestore, transaction, order, completedAt);
  });
}
