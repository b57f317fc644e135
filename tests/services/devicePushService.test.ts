import notifee, { EventType } from '@notifee/react-native';
import * as Notifications from 'expo-notifications';

import { devicePushService } from '@/services/device/devicePushService';

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('expo-linking', () => ({}));
jest.mock('expo-localization', () => ({}));
jest.mock('expo-notifications', () => ({
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: () => null,
  getPermissionsAsync: jest.fn(),
}));
jest.mock('@notifee/react-native', () => ({
  EventType: { PRESS: 1 },
  displayNotification: jest.fn(),
  getInitialNotification: () => Promise.resolve(null),
  onBackgroundEvent: jest.fn(),
  onForegroundEvent: jest.fn(),
}));

const data = { kind: 'payout-recorded', notificationId: 'payout', recipientId: 'mira' } as const;

test.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  // Android 13 before its first prompt.
  [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
])('the response %j means %s', async (response, expectedPermission) => {
  (Notifications.getPermissionsAsync as jest.Mock).mockResolvedValue(response);

  expect(await devicePushService.getPermission()).toBe(expectedPermission);
});

test("a user's text is not rendered as HTML on Android", async () => {
  await devicePushService.displayMessage({ title: 'R&B', body: '<b>Hi', data });

  expect(jest.mocked(notifee).displayNotification.mock.lastCall).toMatchObject([
    { title: 'R&amp;B', body: '&lt;b>Hi' },
  ]);
});

test('a tap that is reported twice reaches the listener once', () => {
  const [handleEvent] = jest.mocked(notifee).onForegroundEvent.mock.lastCall!;
  const event = { type: EventType.PRESS, detail: { notification: { data } } };
  const listener = jest.fn();
  handleEvent(event);
  devicePushService.onNotificationPress(listener);

  handleEvent(event);

  expect(listener.mock.calls).toEqual([[data]]);
});
