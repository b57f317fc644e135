import { useEffect } from 'react';

import type { Entitlement } from '@/domain/order';

import { useMarkNotificationsRead, useUnreadNotificationsOfCategory } from './useNotificationState';
import { usePushPermissionRequest } from './usePushPermission';

export function useMarkPurchaseNotificationsRead(entitlementId: string): void {
  useMarkNotificationsRead(
    useUnreadNotificationsOfCategory('library').filter(
      (notification) =>
        'entitlementId' in notification && notification.entitlementId === entitlementId,
    ),
  );
}

/** For the screen of a purchase: marks its notifications as read, and asks to send later ones. */
export function usePurchaseNotifications({ id, productType }: Entitlement): void {
  const requestPermission = usePushPermissionRequest();
  const hasLaterEvents = ['booking', 'commission', 'membership'].includes(productType);

  useMarkPurchaseNotificationsRead(id);
  useEffect(() => {
    if (hasLaterEvents) requestPermission();
  }, [hasLaterEvents, requestPermission]);
}
