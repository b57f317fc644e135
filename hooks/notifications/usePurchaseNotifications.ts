import { useMarkNotificationsRead, useUnreadNotificationsOfCategory } from './useNotificationState';

export function useMarkPurchaseNotificationsRead(entitlementId: string): void {
  useMarkNotificationsRead(
    useUnreadNotificationsOfCategory('library').filter(
      (notification) =>
        'entitlementId' in notification && notification.entitlementId === entitlementId,
    ),
  );
}
