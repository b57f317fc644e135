import * as z from 'zod';

import type { Order, OrderStatus } from './order';

/** The lists of orders that need the seller's action, most urgent first. */
export const orderQueueSchema = z.enum(['refund-requests', 'to-deliver', 'upcoming']);
export type OrderQueue = z.infer<typeof orderQueueSchema>;

export type OrderFilter = OrderStatus | OrderQueue;

/** Returns the time by which `queue` sorts `order`. Lists without a queue use `createdAt`. */
export function getSortTime(order: Order, queue?: OrderQueue): Date {
  if (queue === 'upcoming' && order.slotTime) return order.slotTime.startsAt;
  if (queue === 'refund-requests' && order.refundRequest) return order.refundRequest.requestedAt;
  return order.createdAt;
}
