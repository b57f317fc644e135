import notifee, { AndroidImportance } from '@notifee/react-native';
import { openSettings } from 'expo-linking';
import { getLocales } from 'expo-localization';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { pushPlatformSchema } from '@/domain/account';
import { selectLanguage } from '@/domain/language';
import { pushMessageSchema } from '@/domain/notification';
import { categoriesByKind, NOTIFICATION_CATEGORIES } from '@/domain/notificationCategories';
import { createTranslator } from '@/i18n/createTranslator';
import { palettes } from '@/theme/tokens';

import { createPressEmitter } from '../createPressEmitter';
import type { PushService } from '../PushService';
import { watchNotificationPresses } from './watchNotificationPresses';

/** The drawable that the expo-notifications config plugin generates. */
const ANDROID_ICON_NAME = 'notification_icon';

/** Android shows its permission prompt only for an app with a channel. On iOS this does nothing. */
async function createChannels(): Promise<void> {
  const translate = createTranslator(selectLanguage(getLocales()));
  await notifee.createChannels(
    NOTIFICATION_CATEGORIES.map((id) => ({
      id,
      name: translate(`notifications.${id}Channel`),
      importance: AndroidImportance.HIGH,
    })),
  );
}

/** On Android, notifee renders the title and the body as HTML. */
function escapeAlertText(text: string): string {
  if (Platform.OS !== 'android') return text;
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
}

const pressEmitter = createPressEmitter();
watchNotificationPresses(pressEmitter.emitPress);

export const devicePushService: PushService = {
  async getPermission() {
    // `status` is unusable: Android 13 reports `denied` before its first prompt.
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'undetermined' : 'denied';
  },

  async requestPermission() {
    await createChannels();
    const { granted } = await Notifications.requestPermissionsAsync();
    return granted;
  },

  openSystemSettings: openSettings,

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

  deleteToken: Notifications.unregisterForNotificationsAsync,

  onMessage(listener) {
    const subscription = Notifications.addNotificationReceivedListener(({ request }) => {
      // A message from elsewhere, such as the Firebase console, names no notification.
      const message = pushMessageSchema.safeParse(request.content).data;
      if (message) listener(message);
    });
    return () => subscription.remove();
  },

  async displayMessage({ title, body, data }) {
    const category = categoriesByKind[data.kind];
    await notifee.displayNotification({
      id: data.notificationId,
      title: escapeAlertText(title),
      body: escapeAlertText(body),
      data,
      ios: { sound: 'default', threadId: category },
      android: {
        channelId: category,
        smallIcon: ANDROID_ICON_NAME,
        color: palettes.light.accent,
        pressAction: { id: 'default' },
      },
    });
  },

  onNotificationPress: pressEmitter.subscribe,

  setBadgeCount: (count) => notifee.setBadgeCount(count),

  async clearNotifications() {
    await Notifications.dismissAllNotificationsAsync();
    await notifee.setBadgeCount(0);
  },
};
