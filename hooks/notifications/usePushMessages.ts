import { router } from 'expo-router';
import { useEffect } from 'react';
import { toast } from 'sonner-native';

import { useIsOnline } from '@/contexts/connectivity';
import { useServices } from '@/contexts/services';
import { useSession } from '@/contexts/session';
import type { PushMessage } from '@/domain/notification';

import { useUnreadOrderNotifications } from './useOrderNotifications';
import { usePushRegistration } from './usePushRegistration';

function openOrder({ notificationId, orderId }: PushMessage['data']): void {
  toast.dismiss(notificationId);
  router.push({ pathname: '/orders/[orderId]', params: { orderId } });
}

/** Registers the device, shows messages that arrive in the foreground, and handles taps. */
export function usePushMessages(): void {
  const { crashReporter, pushService } = useServices();
  const { userId } = useSession();
  const isOnline = useIsOnline();
  const registerDevice = usePushRegistration();
  const unreadCount = useUnreadOrderNotifications().length;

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
        toast.success(title, {
          id: data.notificationId,
          description: body,
          onPress: () => openOrder(data),
        });
      }),
    [pushService, userId],
  );

  useEffect(
    () =>
      pushService.onNotificationPress((data) => {
        if (data.recipientId === userId) openOrder(data);
      }),
    [pushService, userId],
  );
}
