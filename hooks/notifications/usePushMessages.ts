import { router } from 'expo-router';
import { useEffect } from 'react';
import { toast } from 'sonner-native';

import { useIsOnline } from '@/contexts/connectivity';
import { useServices } from '@/contexts/services';
import { useSession } from '@/contexts/session';
import type { PushMessage } from '@/domain/notification';

import { useUnreadNotificationsOfCategory } from './useNotificationState';
import { usePushRegistration } from './usePushRegistration';

const TOAST_VARIANTS: Record<PushMessage['data']['kind'], 'success' | 'warning'> = {
  'order-paid': 'success',
  'product-approved': 'success',
  'product-rejected': 'warning',
  'renewal-failed': 'warning',
  'membership-ended': 'warning',
};

function openNotification(data: PushMessage['data']): void {
  toast.dismiss(data.notificationId);
  if (data.kind === 'order-paid') {
    router.push({ pathname: '/orders/[orderId]', params: { orderId: data.orderId } });
  } else if ('entitlementId' in data) {
    const { entitlementId } = data;
    router.push({ pathname: '/purchases/[entitlementId]', params: { entitlementId } });
  } else {
    router.push({ pathname: '/products/[productId]', params: { productId: data.productId } });
  }
}

/** Registers the device, shows messages that arrive in the foreground, and handles taps. */
export function usePushMessages(): void {
  const { crashReporter, pushService } = useServices();
  const { userId } = useSession();
  const isOnline = useIsOnline();
  const registerDevice = usePushRegistration();
  const unreadCount = useUnreadNotificationsOfCategory('orders').length;

  useEffect(() => {
    if (isOnline) registerDevice({ shouldPrompt: false });
  }, [isOnline, registerDevice]);

  useEffect(() => {
    pushService.setBadgeCount(unreadCount).catch(crashReporter.reportError);
  }, [crashReporter, pushService, unreadCount]);

  // A message can be for an account that used this device earlier.
  useEffect(
    () =>
      pushService.onMessage(({ title, body, data }) => {
        if (data.recipientId !== userId) return;
        toast[TOAST_VARIANTS[data.kind]](title, {
          id: data.notificationId,
          description: body,
          onPress: () => openNotification(data),
        });
      }),
    [pushService, userId],
  );

  useEffect(
    () =>
      pushService.onNotificationPress((data) => {
        if (data.recipientId === userId) openNotification(data);
      }),
    [pushService, userId],
  );
}
