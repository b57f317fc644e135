import * as z from 'zod';

import { timestampSchema } from './documents';

/** `notifications/{id}`. Creating one sends a push message to the recipient's device. */
export const notificationSchema = z.object({
  id: z.string(),
  recipientId: z.string(),
  kind: z.literal('order-paid'),
  orderId: z.string(),
  productTitle: z.string(),
  buyerName: z.string(),
  amountKrw: z.int(),
  isRead: z.boolean(),
  createdAt: timestampSchema,
});
export type UserNotification = z.infer<typeof notificationSchema>;

export const pushMessageSchema = z.object({
  title: z.string(),
  body: z.string(),
  data: notificationSchema
    .pick({ kind: true, orderId: true, recipientId: true })
    .extend({ notificationId: z.string() }),
});
export type PushMessage = z.infer<typeof pushMessageSchema>;

/** The Android notification channel, which the app creates and each FCM message names. */
export const ORDERS_CHANNEL_ID = 'orders';
