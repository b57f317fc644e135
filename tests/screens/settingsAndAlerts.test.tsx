import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import type { PushMessage } from '@/domain/notification';
import { LISTED_NOTIFICATION_COUNT } from '@/domain/unreadSummary';

import { createTestPhone } from '../support/app/createTestPhone';
import { fillField, pressControl } from '../support/app/interactions';
import { server } from '../support/app/nodeBridge';
import type { TestUser } from '../support/server/userFactories';

const DENIED_BANNER = /Alerts are off for Madang/;

async function launchSettings(phone = createTestPhone()) {
  const user = await server.createUser({ displayName: 'Jun Park' });
  await phone.launchApp({ user, url: '/settings' });
  await screen.findByText(user.email);
  return { phone, user };
}

function createMessage({ userId }: TestUser, inquiryId: string): PushMessage {
  const data = { notificationId: inquiryId, recipientId: userId, inquiryId };
  return { title: 'Mira', body: `In ${inquiryId}`, data: { kind: 'inquiry-message', ...data } };
}

/** Bypasses the schema, as a later server can. */
async function addNotification(recipientId: string, fields: object) {
  const reference = server.context.firestore.collection('notifications').doc();
  await reference.set({
    id: reference.id,
    recipientId,
    isRead: false,
    createdAt: server.context.clock.getCurrentTime(),
    ...fields,
  });
}

function createPress(recipientId: string) {
  return { kind: 'payout-recorded', notificationId: 'payout', recipientId } as const;
}

test('the tap that launches the app opens its screen', async () => {
  const seller = await server.createSeller();
  const phone = createTestPhone();
  phone.pushService.pressNotification(createPress(seller.userId));

  await phone.launchApp({ user: seller });

  await waitFor(() => expect(screen).toHavePathnameWithParams('/settlements'));
});

test.each(['/sell', '/settings'])('a tap on a refund leads from %s to the Library', async (url) => {
  const user = await server.createUser();
  const phone = createTestPhone();
  await phone.launchApp({ user, url });
  await screen.findByRole('heading', { name: /^(Sell|Settings)$/ });

  act(() => {
    phone.pushService.pressNotification({ ...createPress(user.userId), kind: 'purchase-refunded' });
  });

  await waitFor(() => expect(screen).toHavePathnameWithParams('/library'));
});

test("a tap on another account's notification opens nothing", async () => {
  const phone = createTestPhone();
  phone.pushService.pressNotification(createPress('earlier-account'));

  await launchSettings(phone);

  expect(screen).toHavePathnameWithParams('/settings');
});

test('a message is displayed unless its thread is open', async () => {
  const user = await server.createUser();
  const phone = createTestPhone();
  const onMessage = jest.spyOn(phone.pushService, 'onMessage');
  const displayMessage = jest.spyOn(phone.pushService, 'displayMessage').mockResolvedValue();
  const [openId, otherId] = [`${user.userId}_mira_etudes`, `${user.userId}_hana_zine`];
  await phone.launchApp({ user, url: `/inquiries/${openId}` });
  await waitFor(() => expect(onMessage).toHaveBeenCalled());
  const [deliverMessage] = onMessage.mock.lastCall!;

  deliverMessage(createMessage(user, openId));
  deliverMessage(createMessage(user, otherId));

  expect(displayMessage.mock.calls).toEqual([[createMessage(user, otherId)]]);
});

test('"Mark all as read" clears the icon badge', async () => {
  const seller = await server.createSeller();
  await server.createProduct(seller);
  const phone = createTestPhone();
  await phone.launchApp({ user: seller, url: '/notifications' });
  await waitFor(() => expect(phone.pushService.getBadgeCount()).toBe(1));

  await pressControl('Mark all as read');

  await waitFor(() => expect(phone.pushService.getBadgeCount()).toBe(0));
});

test('a notification of a later kind is listed and counted', async () => {
  const user = await server.createUser();
  await addNotification(user.userId, { kind: 'tip-received' });
  const phone = createTestPhone();

  await phone.launchApp({ user, url: '/notifications' });

  expect(await screen.findByText('Update Madang to see it')).toBeOnTheScreen();
  await waitFor(() => expect(phone.pushService.getBadgeCount()).toBe(1));
});

test('reading a thread lowers the icon badge, also behind newer notifications', async () => {
  const { buyer, seller, inquiryId } = await server.createInquiryParties({ isPurchased: false });
  await server.sendMessage(buyer, inquiryId);
  for (let index = 0; index < LISTED_NOTIFICATION_COUNT; index++) {
    await addNotification(seller.userId, { kind: 'payout-recorded', amountKrw: 1_000 });
  }
  // The message and the product's approval are the two older notifications.
  const unreadCount = LISTED_NOTIFICATION_COUNT + 2;
  const phone = createTestPhone();
  await phone.launchApp({ user: seller, url: '/inquiries' });
  await waitFor(() => expect(phone.pushService.getBadgeCount()).toBe(unreadCount));

  await pressControl('Autumn waltz');

  await waitFor(() => expect(phone.pushService.getBadgeCount()).toBe(unreadCount - 1));
});

test('a toggle that is switched off reaches the server', async () => {
  const { user } = await launchSettings();

  fireEvent(await screen.findByRole('switch', { name: 'Settlements' }), 'valueChange', false);

  const prefs = server.context.firestore.doc(`notificationPrefs/${user.userId}`);
  await waitFor(async () => expect((await prefs.get()).get('settlements')).toBe(false));
});

test('the permission is not requested at launch', async () => {
  await launchSettings();

  expect(await screen.findByRole('button', { name: 'Turn on alerts' })).toBeOnTheScreen();
});

test('the denied banner goes when the user returns with alerts allowed', async () => {
  const phone = createTestPhone();
  phone.pushService.setPermission('denied');
  const addEventListener = jest.spyOn(AppState, 'addEventListener').mockClear();
  await launchSettings(phone);
  await screen.findByText(DENIED_BANNER);

  await pressControl('Open phone settings');
  act(() => addEventListener.mock.calls.forEach(([, listener]) => listener('active')));

  await waitFor(() => expect(screen.queryByText(DENIED_BANNER)).not.toBeOnTheScreen());
});

test('the chosen language survives a restart', async () => {
  const { phone } = await launchSettings();
  fireEvent.press(screen.getByRole('radio', { name: '한국어' }));

  await phone.launchApp({ url: '/settings' });

  expect(await screen.findByRole('heading', { name: '설정' })).toBeOnTheScreen();
});

test('an unsent change can be discarded from its list', async () => {
  const { phone } = await launchSettings();
  phone.setOnline(false);
  await fillField('Display name', 'Jun');
  await pressControl('Save');
  await pressControl(/1 change waiting/);

  await pressControl('Discard');
  await pressControl('Discard change');

  expect(await screen.findByRole('heading', { name: 'Everything is sent' })).toBeOnTheScreen();
});

test('leaving with an unsaved name asks first', async () => {
  await launchSettings();
  await fillField('Display name', 'Jun');

  await pressControl('Back');

  expect(await screen.findByText('The name that you typed will be lost.')).toBeOnTheScreen();
});
