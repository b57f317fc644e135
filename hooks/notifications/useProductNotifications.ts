import { useMarkNotificationsRead, useUnreadNotificationsOfCategory } from './useNotificationState';

/** The review decisions that the creator has not seen. */
function useUnreadProductNotifications() {
  return useUnreadNotificationsOfCategory('products').filter(
    (notification) => 'productId' in notification,
  );
}

/** Marks the notifications of `productId` as read, or without it those of all products. */
export function useMarkProductNotificationsRead(productId?: string): void {
  useMarkNotificationsRead(
    useUnreadProductNotifications().filter(
      (notification) => productId === undefined || notification.productId === productId,
    ),
  );
}
