import { getSlotEnd } from './library';
import type { Entitlement, Order } from './order';

/** Whether the order is `paid` or `delivered`, and no refund of it is in progress. */
export function canRefundOrder({ status, refund }: Order): boolean {
  return (status === 'paid' || status === 'delivered') && refund === null;
}

export function canDeliverOrder(order: Order): boolean {
  return order.productType === 'commission' && order.status === 'paid' && order.refund === null;
}

/** A past booking can be moved too, so that the seller can offer another time for a missed one. */
export function canMoveBooking(order: Order): boolean {
  return order.productType === 'booking' && canRefundOrder(order);
}

export function canCloseRefundRequest(order: Order): boolean {
  return order.refundRequest?.status === 'open' && canRefundOrder(order);
}

/** A buyer can ask again after a request is closed. */
export function canRequestRefund({ refundRequest }: Entitlement | Order): boolean {
  return refundRequest?.status !== 'open';
}

/** Whether the seller has yet to deliver the commission, or to hold the booking. */
export function isOrderOpen({ status, productType, slotTime }: Order, time: Date): boolean {
  if (status !== 'paid') return false;
  return productType === 'commission' || (slotTime !== null && getSlotEnd(slotTime) > time);
}

/** Returns the status that a refund started at `time` gives `order`. */
export function getRefundedStatus(order: Order, time: Date): 'cancelled' | 'refunded' {
  return isOrderOpen(order, time) ? 'cancelled' : 'refunded';
}

/** Returns `null` for an order without content: a booking, or a commission without files. */
export function getOpeningStatus(order: Order): 'opened' | 'unopened' | 'unknown' | null {
  if (order.productType === 'booking') return null;
  if (order.productType === 'commission' && order.deliveryKeys.length === 0) return null;
  if (order.openedAt) return 'opened';
  return order.isOpeningTracked ? 'unopened' : 'unknown';
}

/** An hour and a day, shortest first. */
export const REMINDER_LEAD_TIMES_MS = [60 * 60_000, 24 * 60 * 60_000];

/**
 * Returns the scheduled time of the booking reminder to send at `now`, or `null`. A reminder that
 * was due before the purchase or the last move is skipped, as is all but the last of missed ones.
 */
export function getDueReminderTime(order: Order, now: Date): Date | null {
  const { slotTime, remindedAt, createdAt } = order;
  if (!slotTime || slotTime.startsAt <= now || !canRefundOrder(order)) return null;
  const dueTime = REMINDER_LEAD_TIMES_MS.map(
    (leadTimeMs) => new Date(slotTime.startsAt.getTime() - leadTimeMs),
  ).find((time) => time <= now);
  return dueTime && dueTime > (remindedAt ?? createdAt) ? dueTime : null;
}
