// Badges run behind every screen, so they hold a few unread documents and only count the others.
import * as z from 'zod';

import { type Inquiry, type InquiryRole, inquirySchema, unreadFields } from './inquiry';
import { notificationSchema, type UserNotification } from './notification';

export const LISTED_NOTIFICATION_COUNT = 4;
export const LISTED_INQUIRY_COUNT = 2;

export const badgeNameSchema = z.enum(['all', 'orders', 'newOrders', 'reviews', 'settlements']);
export type BadgeName = z.infer<typeof badgeNameSchema>;

/** `null` is every kind. */
export const kindsByBadge: Record<BadgeName, UserNotification['kind'][] | null> = {
  all: null,
  orders: ['order-paid', 'refund-requested', 'order-refunded', 'order-upcoming'],
  newOrders: ['order-paid'],
  reviews: ['product-approved', 'product-rejected', 'product-taken-down'],
  settlements: ['settlement-closed', 'payout-recorded'],
};

export const notificationSummarySchema = z.object({
  /** Newest first. */
  notifications: z.array(notificationSchema),
  unlistedCounts: z.partialRecord(badgeNameSchema, z.int()),
});
export type NotificationSummary = z.infer<typeof notificationSummarySchema>;

export const unreadInquirySummarySchema = z.object({
  inquiries: z.array(inquirySchema),
  /** The unread messages of the other threads. */
  unlistedCount: z.int(),
});
export type UnreadInquirySummary = z.infer<typeof unreadInquirySummarySchema>;

export function filterByBadge(notifications: UserNotification[], badge: BadgeName) {
  return notifications.filter(({ kind }) => kindsByBadge[badge]?.includes(kind) ?? true);
}

export function sumUnreadMessages(inquiries: Inquiry[], role: InquiryRole): number {
  return inquiries.reduce((count, inquiry) => count + inquiry[unreadFields[role]], 0);
}
