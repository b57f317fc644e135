import * as z from 'zod';

import type { UserNotification } from './notification';

/**
 * Each is the id of an Android notification channel, which the app creates and an FCM message
 * names. Android keeps the user's settings by id, so an id never changes.
 */
export const NOTIFICATION_CATEGORIES = [
  'orders',
  'products',
  'library',
  'settlements',
  'inquiries',
] as const;
export type NotificationCategory = (typeof NOTIFICATION_CATEGORIES)[number];

export const categoriesByKind: Record<UserNotification['kind'], NotificationCategory> = {
  'order-paid': 'orders',
  'refund-requested': 'orders',
  'order-refunded': 'orders',
  'order-upcoming': 'orders',
  'product-approved': 'products',
  'product-rejected': 'products',
  'product-taken-down': 'products',
  'page-taken-down': 'products',
  'commission-delivered': 'library',
  'booking-moved': 'library',
  'booking-upcoming': 'library',
  'post-published': 'library',
  'purchase-refunded': 'library',
  'renewal-failed': 'library',
  'renewal-stopped': 'library',
  'membership-ended': 'library',
  'settlement-closed': 'settlements',
  'payout-recorded': 'settlements',
  'inquiry-message': 'inquiries',
  unknown: 'orders',
};

export const NOTIFICATION_TOGGLES = ['orders', 'settlements', 'inquiries'] as const;
export type NotificationToggle = (typeof NOTIFICATION_TOGGLES)[number];

const togglesByCategory: Record<NotificationCategory, NotificationToggle> = {
  orders: 'orders',
  products: 'orders',
  library: 'orders',
  settlements: 'settlements',
  inquiries: 'inquiries',
};

/** `notificationPrefs/{userId}`, which holds only the toggles that the user has changed. */
export const notificationPrefsSchema = z
  .object({ orders: z.boolean(), settlements: z.boolean(), inquiries: z.boolean() })
  .partial();
export type NotificationPrefs = z.infer<typeof notificationPrefsSchema>;

export function isToggleOn(prefs: NotificationPrefs | null, toggle: NotificationToggle): boolean {
  return prefs?.[toggle] ?? true;
}

export function getToggle(kind: UserNotification['kind']): NotificationToggle {
  return togglesByCategory[categoriesByKind[kind]];
}
