import * as z from 'zod';

import { timestampSchema } from './documents';

const notificationBaseSchema = z.object({
  id: z.string(),
  recipientId: z.string(),
  isRead: z.boolean(),
  createdAt: timestampSchema,
});

const reviewNotificationSchema = notificationBaseSchema.extend({
  productId: z.string(),
  productTitle: z.string(),
});

const orderNotificationSchema = notificationBaseSchema.extend({
  orderId: z.string(),
  productTitle: z.string(),
  buyerName: z.string(),
});

const purchaseNotificationSchema = notificationBaseSchema.extend({
  entitlementId: z.string(),
  productTitle: z.string(),
});

/** `notifications/{id}`. Creating one sends a push message to the recipient's device. */
export const notificationSchema = z.discriminatedUnion('kind', [
  orderNotificationSchema.extend({ kind: z.literal('order-paid'), amountKrw: z.int() }),
  orderNotificationSchema.extend({ kind: z.literal('refund-requested') }),
  orderNotificationSchema.extend({ kind: z.literal('order-refunded'), amountKrw: z.int() }),
  orderNotificationSchema.extend({ kind: z.literal('order-upcoming'), startsAt: timestampSchema }),
  purchaseNotificationSchema.extend({ kind: z.literal('commission-delivered') }),
  purchaseNotificationSchema.extend({
    kind: z.literal('booking-moved'),
    startsAt: timestampSchema,
  }),
  purchaseNotificationSchema.extend({
    kind: z.literal('booking-upcoming'),
    startsAt: timestampSchema,
  }),
  purchaseNotificationSchema.extend({ kind: z.literal('post-published'), postTitle: z.string() }),
  notificationBaseSchema.extend({
    kind: z.literal('purchase-refunded'),
    productTitle: z.string(),
    amountKrw: z.int(),
  }),
  notificationBaseSchema.extend({
    kind: z.literal('settlement-closed'),
    period: z.string(),
    netKrw: z.int(),
  }),
  notificationBaseSchema.extend({ kind: z.literal('payout-recorded'), amountKrw: z.int() }),
  notificationBaseSchema.extend({
    kind: z.literal('inquiry-message'),
    inquiryId: z.string(),
    senderName: z.string(),
    /** Empty for a message that has only an image. */
    preview: z.string(),
  }),
  reviewNotificationSchema.extend({ kind: z.literal('product-taken-down'), reason: z.string() }),
  notificationBaseSchema.extend({ kind: z.literal('page-taken-down'), reason: z.string() }),
  reviewNotificationSchema.extend({ kind: z.literal('product-approved') }),
  reviewNotificationSchema.extend({ kind: z.literal('product-rejected'), reason: z.string() }),
  purchaseNotificationSchema.extend({
    kind: z.literal('renewal-failed'),
    amountKrw: z.int(),
    activeUntil: timestampSchema,
  }),
  purchaseNotificationSchema.extend({ kind: z.literal('membership-ended') }),
]);
export type UserNotification = z.infer<typeof notificationSchema>;

const pushDataBaseSchema = z.object({ notificationId: z.string(), recipientId: z.string() });

/** What a tap needs to open its screen. FCM accepts only strings as values. */
export const pushDataSchema = z.discriminatedUnion('kind', [
  pushDataBaseSchema.extend({ kind: z.literal('order-paid'), orderId: z.string() }),
  pushDataBaseSchema.extend({
    kind: z.literal(['product-approved', 'product-rejected']),
    productId: z.string(),
  }),
  pushDataBaseSchema.extend({
    kind: z.literal(['renewal-failed', 'membership-ended']),
    entitlementId: z.string(),
  }),
]);

export const pushMessageSchema = z.object({
  title: z.string(),
  body: z.string(),
  data: pushDataSchema,
});
export type PushMessage = z.infer<typeof pushMessageSchema>;

/** Each is an Android notification channel, which the app creates and an FCM message names. */
export const NOTIFICATION_CATEGORIES = ['orders', 'products', 'library'] as const;
export type NotificationCategory = (typeof NOTIFICATION_CATEGORIES)[number];

export const categoriesByKind: Record<UserNotification['kind'], NotificationCategory> = {
  'order-paid': 'orders',
  'product-approved': 'products',
  'product-rejected': 'products',
  'renewal-failed': 'library',
  'membership-ended': 'library',
};
