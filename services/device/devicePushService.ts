import notifee, { AndroidImportance } from '@notifee/react-native';
import { getLocales } from 'expo-localization';
import * as Notifications from 'expo-notifications';

import { pushPlatformSchema } from '@/domain/account';
import { selectLanguage } from '@/domain/language';
import { NOTIFICATION_CATEGORIES, pushDataSchema, pushMessageSchema } from '@/domain/notification';
import { createTranslator } from '@/i18n/createTranslator';

import type { PushService } from '../PushService';

/** Android shows its permission prompt only for an app with a channel. On iOS this does nothing. */
async function createChannels(): Promise<void> {
  const translate = createTranslator(selectLanguage(getLocales()));
  await notifee.createChannels(
    NOTIFICATION_CATEGORIES.map((id) => ({
      id,
      name: translate(`${id}.title`),
      importance: AndroidImportance.HIGH,
    })),
  );
}

export const devicePushService: PushService = {
  async requestPermission() {
    await createChannels();
    const { granted } = await Notifications.requestPermissionsAsync();
    return granted;
  },

  async getToken() {
    const { granted } = await Notifications.getPermissionsAsync();
    if (!granted) return null;
    // An update can add a channel after the permission was granted.
    await createChannels();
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
      const data = pushDataSchema.safeParse(content?.data).data;
      Notifications.clearLastNotificationResponse();
      if (data) listener(data);
    }

    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },

  setBadgeCount: (count) => notifee.setBadgeCount(count),

  async clearNotifications() {
    await Notifications.dismissAllNotificationsAsync();
    await notifee.setBadgeCount(0);
  },
};
