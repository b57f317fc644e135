import { getOrderEntitlementId } from '@/domain/order';
import { getDueReminderTime, REMINDER_LEAD_TIMES_MS } from '@/domain/orderRules';

import type { ServerContext } from '../context';
import { getCollections } from '../firestore/collections';
import { getDocument } from '../firestore/getDocument';
import { processDocuments } from '../firestore/processDocuments';

async function sendReminder({ firestore, clock }: ServerContext, orderId: string): Promise<void> {
  const { orders, notifications } = getCollections(firestore);
  await firestore.runTransaction(async (transaction) => {
    const order = await getDocument(transaction, orders.doc(orderId));
    const now = clock.getCurrentTime();
    const dueTime = getDueReminderTime(order, now);
    if (dueTime === null || order.slotTime === null) return;

    const { productId, productTitle, slotId, slotTime } = order;
    const content = { productTitle, startsAt: slotTime.startsAt, isRead: false, createdAt: now };
    const buyerReference = notifications.doc(`${orderId}_booking-upcoming_${dueTime.getTime()}`);
    transaction.create(buyerReference, {
      ...content,
      id: buyerReference.id,
      kind: 'booking-upcoming',
      recipientId: order.buyerId,
      entitlementId: getOrderEntitlementId(order),
    });
    // The orders of one slot share this id, so the seller of a group class gets one reminder.
    const sellerReference = notifications.doc(
      `${productId}_${slotId}_order-upcoming_${dueTime.getTime()}`,
    );
    transaction.set(sellerReference, {
      ...content,
      id: sellerReference.id,
      kind: 'order-upcoming',
      recipientId: order.sellerId,
      orderId,
      buyerName: order.buyerName,
    });
    transaction.update(orders.doc(orderId), { remindedAt: now });
  });
}

/** Reminds both sides of each due booking. It is safe to repeat, and to run concurrently. */
export async function sendBookingReminders(context: ServerContext): Promise<void> {
  const now = context.clock.getCurrentTime();
  const latestStart = new Date(now.getTime() + Math.max(...REMINDER_LEAD_TIMES_MS));
  const query = getCollections(context.firestore)
    .orders.where('status', '==', 'paid')
    .where('slotTime.startsAt', '>', now)
    .where('slotTime.startsAt', '<=', latestStart)
    .orderBy('slotTime.startsAt');

  const errors = await processDocuments(query, async (snapshot) => {
    if (getDueReminderTime(snapshot.data(), now)) await sendReminder(context, snapshot.id);
  });
  if (errors.length > 0) {
    throw new AggregateError(errors, `sendBookingReminders failed for ${errors.length} orders.`);
  }
}
