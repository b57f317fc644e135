import notifee from '@notifee/react-native';
import * as Notifications from 'expo-notifications';

import { pushPlatformSchema } from '@/domain/account';
import { pushMessageSchema } from '@/domain/notification';

import type { PushService } from '../PushService';

export const devicePushService: PushService = {
  async requestPermission() {
    const { granted } = await Notifications.requestPermissionsAsync();
    return granted;
  },

  async getToken() {
    const { granted } = await Notifications.getPermissionsAsync();
    if (!granted) return null;
    const deviceToken = await Notifications.getDevicePushTokenAsync();
    return {
      token: String(deviceToken.data),
      platform: pushPlatformSchema.parse(deviceToken.type),
    };
  },

  onMessage(listener) {
    const subscription = Notifications.addNotificationReceivedListener(({ request }) => {
      // A newer server can send kinds of message that this version does not know.
      const message = pushMessageSchema.safeParse(request.content).data;
      if (message) listener(message);
    });
    return () => subscription.remove();
  },

  onNotificationPress(listener) {
    function handleResponse(response: Notifications.NotificationResponse | null) {
      const content = response?.notification.request.content;
      const data = pushMessageSchema.shape.data.safeParse(content?.data).data;
      Notifications.clearLastNotificationResponse();
      if (data) listener(data);
    }

    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },

  setBadgeCount: (count) => notifee.setBadgeCount(count),
};
