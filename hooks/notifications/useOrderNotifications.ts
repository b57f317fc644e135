import { useMarkNotificationsRead, useUnreadNotificationsOfCategory } from './useNotificationState';

function useUnreadOrderNotifications() {
  return useUnreadNotificationsOfCategory('orders').filter(
    (notification) => 'orderId' in notification,
  );
}

/** Marks the notification of `orderId` as read, or without it those of all orders. */
export function useMarkOrderNotificationsRead(orderId?: string): void {
  useMarkNotificationsRead(
    useUnreadOrderNotifications().filter(
      (notification) => orderId === undefined || notification.orderId === orderId,
    ),
  );
}
