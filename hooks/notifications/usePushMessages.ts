import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/contexts/services';
import { useSession } from '@/contexts/session';
import type { PushData, PushMessage } from '@/domain/notification';

import { getNotificationPath } from './getNotificationPath';
import { useNotificationOpener } from './useNotificationOpener';

/**
 * Displays the messages that arrive in the foreground, and handles taps. Both ignore a message for
 * an account that used this device earlier.
 */
export function usePushMessages(): void {
  const { crashReporter, pushService } = useServices();
  const { userId } = useSession();
  const currentPath = usePathname();
  const openNotification = useNotificationOpener();

  const handleMessage = useEffectEvent((message: PushMessage) => {
    const { data } = message;
    const isThreadOpen =
      data.kind === 'inquiry-message' && getNotificationPath(data) === currentPath;
    if (data.recipientId !== userId || isThreadOpen) return;
    pushService.displayMessage(message).catch(crashReporter.reportError);
  });
  useEffect(() => pushService.onMessage((message) => handleMessage(message)), [pushService]);

  const handlePress = useEffectEvent((data: PushData) => {
    if (data.recipientId === userId) openNotification(data);
  });
  useEffect(() => pushService.onNotificationPress((data) => handlePress(data)), [pushService]);
}
