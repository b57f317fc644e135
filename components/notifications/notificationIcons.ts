import type { UserNotification } from '@/domain/notification';
import type { Tone } from '@/theme/tokens';

import type { IconName } from '../ui/Icon';

export const notificationIcons: Record<UserNotification['kind'], { icon: IconName; tone: Tone }> = {
  'order-paid': { icon: 'receipt-outline', tone: 'accent' },
  'refund-requested': { icon: 'arrow-undo-outline', tone: 'warning' },
  'order-refunded': { icon: 'arrow-undo-outline', tone: 'neutral' },
  'order-upcoming': { icon: 'alarm-outline', tone: 'info' },
  'product-approved': { icon: 'checkmark-circle-outline', tone: 'accent' },
  'product-rejected': { icon: 'close-circle-outline', tone: 'danger' },
  'product-taken-down': { icon: 'ban-outline', tone: 'danger' },
  'page-taken-down': { icon: 'ban-outline', tone: 'danger' },
  'commission-delivered': { icon: 'gift-outline', tone: 'accent' },
  'booking-moved': { icon: 'calendar-outline', tone: 'warning' },
  'booking-upcoming': { icon: 'alarm-outline', tone: 'info' },
  'post-published': { icon: 'newspaper-outline', tone: 'info' },
  'purchase-refunded': { icon: 'arrow-undo-outline', tone: 'neutral' },
  'renewal-failed': { icon: 'card-outline', tone: 'danger' },
  'renewal-stopped': { icon: 'people-outline', tone: 'warning' },
  'membership-ended': { icon: 'people-outline', tone: 'warning' },
  'settlement-closed': { icon: 'wallet-outline', tone: 'accent' },
  'payout-recorded': { icon: 'cash-outline', tone: 'accent' },
  'inquiry-message': { icon: 'chatbubble-outline', tone: 'info' },
  unknown: { icon: 'notifications-outline', tone: 'neutral' },
};
