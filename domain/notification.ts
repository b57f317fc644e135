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

const membershipNotificationSchema = notificationBaseSchema.extend({
  entitlementId: z.string(),
  productTitle: z.string(),
});

/** `notifications/{id}`. Creating one sends a push message to the recipient's device. */
export const notificationSchema = z.discriminatedUnion('kind', [
  notificationBaseSchema.extend({
    kind: z.literal('order-paid'),
    orderId: z.string(),
    productTitle: z.string(),
    buyerName: z.string(),
    amountKrw: z.int(),
  }),
  reviewNotificationSchema.extend({ kind: z.literal('product-approved') }),
  reviewNotificationSchema.extend({ kind: z.literal('product-rejected'), reason: z.string() }),
  membershipNotificationSchema.extend({
    kind: z.literal('renewal-failed'),
    amountKrw: z.int(),
    activeUntil: timestampSchema,
  }),
  membershipNotificationSchema.extend({ kind: z.literal('membership-ended') }),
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
