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
  purchaseNotificationSchema.extend({
    kind: z.literal('renewal-stopped'),
    activeUntil: timestampSchema,
  }),
  purchaseNotificationSchema.extend({ kind: z.literal('membership-ended') }),
  // Never stored in Firestore. It is the app's substitute for a kind that a later server added.
  notificationBaseSchema.extend({ kind: z.literal('unknown') }),
]);
export type UserNotification = z.infer<typeof notificationSchema>;

function setUnknownKind<Fields>(fields: Fields) {
  return { ...fields, kind: 'unknown' as const };
}

/** For the app, which can be older than the server. */
export const receivedNotificationSchema = notificationSchema.or(
  notificationBaseSchema.transform(setUnknownKind),
);

export interface NotificationText {
  title: string;
  body: string;
}

/** Unread notifications are counted up to this number. A badge shows "99+" above 99. */
export const MAX_UNREAD_COUNT = 100;

const pushDataBaseSchema = z.object({ notificationId: z.string(), recipientId: z.string() });

/** What a tap needs to open its screen. FCM accepts only strings as values. */
const pushDataSchema = z.discriminatedUnion('kind', [
  pushDataBaseSchema.extend({
    kind: z.literal(['order-paid', 'refund-requested', 'order-refunded', 'order-upcoming']),
    orderId: z.string(),
  }),
  pushDataBaseSchema.extend({
    kind: z.literal(['product-approved', 'product-rejected', 'product-taken-down']),
    productId: z.string(),
  }),
  pushDataBaseSchema.extend({
    kind: z.literal([
      'commission-delivered',
      'booking-moved',
      'booking-upcoming',
      'post-published',
      'renewal-failed',
      'renewal-stopped',
      'membership-ended',
    ]),
    entitlementId: z.string(),
  }),
  pushDataBaseSchema.extend({ kind: z.literal('settlement-closed'), period: z.string() }),
  pushDataBaseSchema.extend({ kind: z.literal('inquiry-message'), inquiryId: z.string() }),
  pushDataBaseSchema.extend({
    kind: z.literal(['purchase-refunded', 'payout-recorded', 'page-taken-down', 'unknown']),
  }),
]);
export type PushData = z.infer<typeof pushDataSchema>;

export const receivedPushDataSchema = pushDataSchema.or(
  pushDataBaseSchema.transform(setUnknownKind),
);

export function getPushData(notification: UserNotification): PushData {
  return pushDataSchema.parse({ ...notification, notificationId: notification.id });
}

export const pushMessageSchema = z.object({
  title: z.string(),
  body: z.string(),
  data: receivedPushDataSchema,
});
export type PushMessage = z.infer<typeof pushMessageSchema>;
