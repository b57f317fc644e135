import type { ActionInput } from '@/domain/actions';
import { ActionError } from '@/domain/errors';
import { getOrderEntitlementId } from '@/domain/order';
import { canMoveBooking } from '@/domain/orderRules';
import { getSlotAvailability } from '@/domain/slot';

import { createOrderNotOpenError, getSellerOrder } from './orderReads';
import { changeBookedCount } from '../checkout/changeBookedCount';
import { getSlotReference } from '../checkout/collections';
import { readMeetingDetails } from '../checkout/grantAccess';
import type { UserContext } from '../context';
import { getCollections } from '../firestore/collections';

/** The minimum notice protects the seller, so it does not limit her own moves. */
const SELLER_NOTICE_MINUTES = 0;

export async function moveBooking(
  context: UserContext,
  { orderId, slotId }: ActionInput<'moveBooking'>,
): Promise<void> {
  const { firestore, clock } = context;
  const { orders, entitlements, notifications } = getCollections(firestore);

  await firestore.runTransaction(async (transaction) => {
    const order = await getSellerOrder(context, transaction, orderId);
    if (!canMoveBooking(order)) throw createOrderNotOpenError(order);
    if (order.slotId === slotId) return;

    const entitlementId = getOrderEntitlementId(order);
    // The buyer of a past booking can have deleted her account.
    if (!(await transaction.get(entitlements.doc(entitlementId))).exists) {
      throw createOrderNotOpenError(order);
    }

    const { productId } = order;
    const now = clock.getCurrentTime();
    const slot = (await transaction.get(getSlotReference(firestore, productId, slotId))).data();
    if (!slot || getSlotAvailability(slot, SELLER_NOTICE_MINUTES, now) !== 'open') {
      throw new ActionError('slot-unavailable', `Slot ${slotId} is absent, full or past.`);
    }
    // `syncMeetingDetails` skips a booking while it is past.
    const meetingDetails = await readMeetingDetails(firestore, transaction, order);

    const { startsAt, minutes } = slot;
    const changes = { slotId, slotTime: { startsAt, minutes }, previousSlotTime: order.slotTime };
    transaction.update(orders.doc(orderId), { ...changes, remindedAt: now });
    transaction.update(entitlements.doc(entitlementId), { ...changes, meetingDetails });
    changeBookedCount(firestore, transaction, order, -1);
    changeBookedCount(firestore, transaction, { productId, slotId }, 1);

    const notificationId = `${orderId}_booking-moved_${slotId}_${now.getTime()}`;
    transaction.set(notifications.doc(notificationId), {
      id: notificationId,
      kind: 'booking-moved',
      recipientId: order.buyerId,
      entitlementId,
      productTitle: order.productTitle,
      startsAt,
      isRead: false,
      createdAt: now,
    });
  });
}
