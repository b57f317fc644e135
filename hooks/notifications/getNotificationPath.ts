import type { PushData } from '@/domain/notification';

/** Returns the path of the screen that a tap on the notification opens. */
export function getNotificationPath(data: PushData) {
  if ('orderId' in data) return `/orders/${data.orderId}` as const;
  if ('productId' in data) return `/products/${data.productId}` as const;
  if ('entitlementId' in data) return `/purchases/${data.entitlementId}` as const;

  switch (data.kind) {
    case 'inquiry-message':
      return `/inquiries/${data.inquiryId}` as const;
    case 'settlement-closed':
      return `/settlements/${data.period}` as const;
    case 'payout-recorded':
      return '/settlements';
    case 'purchase-refunded':
      return '/library';
    case 'page-taken-down':
      return '/editor';
    case 'unknown':
      return '/notifications';
  }
}
