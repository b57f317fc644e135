import notifee, { type Event, EventType } from '@notifee/react-native';
import * as Notifications from 'expo-notifications';

import { type PushData, receivedPushDataSchema } from '@/domain/notification';

/**
 * expo-notifications reports taps on the alerts that the system displayed, and notifee those on its
 * own. Call it once at launch, because notifee drops an event that has no listener.
 */
export function watchNotificationPresses(onPress: (data: PushData) => void): void {
  let lastNotificationId: string | undefined;

  function handlePress(payload: unknown) {
    // Android also reports a launch intent that did not come from a push message.
    const data = receivedPushDataSchema.safeParse(payload).data;
    // The tap that launched the app can arrive both as the initial notification and as an event.
    if (!data || data.notificationId === lastNotificationId) return;
    lastNotificationId = data.notificationId;
    onPress(data);
  }

  function handleResponse(response: Notifications.NotificationResponse | null) {
    Notifications.clearLastNotificationResponse();
    handlePress(response?.notification.request.content.data);
  }

  function handleEvent({ type, detail }: Event) {
    if (type === EventType.PRESS) handlePress(detail.notification?.data);
  }

  handleResponse(Notifications.getLastNotificationResponse());
  Notifications.addNotificationResponseReceivedListener(handleResponse);

  void notifee.getInitialNotification().then((initial) => handlePress(initial?.notification.data));
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent((event) => {
    handleEvent(event);
    return Promise.resolve();
  });
}
