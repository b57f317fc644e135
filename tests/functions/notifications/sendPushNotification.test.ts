import { randomUUID } from 'node:crypto';

import { PermanentPushError } from '@/functions/src/adapters/PushGateway';
import { getCollections } from '@/functions/src/firestore/collections';
import { sendPushNotification } from '@/functions/src/notifications/sendPushNotification';
import { callAction } from '@/tests/support/server/callAction';
import { createTestContext } from '@/tests/support/server/createTestContext';
import { getUser } from '@/tests/support/server/storedDocuments';
import { createUser } from '@/tests/support/server/userFactories';

jest.mock('firebase-functions/logger');

const sendMessage = jest.fn();
const context = createTestContext({ pushGateway: { sendMessage } });

beforeEach(() => {
  sendMessage.mockReset().mockResolvedValue('sent');
});

/** Creates a seller with a registered phone and an unread notification. */
async function createNotification(language: 'en' | 'ko' = 'en') {
  const seller = await createUser(context, { language });
  const device = { token: randomUUID(), platform: 'android' } as const;
  await callAction(context, seller, 'registerPushToken', device);
  const id = randomUUID();
  await getCollections(context.firestore).notifications.doc(id).create({
    id,
    recipientId: seller.userId,
    kind: 'order-paid',
    orderId: 'order',
    productTitle: 'Spring Etudes',
    buyerName: 'Jun',
    amountKrw: 20_000,
    isRead: false,
    createdAt: new Date(),
  });
  return { id, seller, device };
}

test.each([
  ['en', 'New order · ₩20,000', 'Jun bought Spring Etudes'],
  ['ko', '새 주문 · ₩20,000', 'Jun 님이 Spring Etudes 상품을 구매했어요'],
] as const)("the message is in the recipient's language, %s", async (language, title, body) => {
  const { id, seller, device } = await createNotification(language);

  await sendPushNotification(context, id);

  const data = {
    notificationId: id,
    kind: 'order-paid',
    orderId: 'order',
    recipientId: seller.userId,
  };
  expect(sendMessage.mock.calls).toEqual([[device, { title, body, data, badgeCount: 1 }]]);
});

test.each([{ pushToken: null }, { deletedAt: new Date(0) }])(
  'a recipient with %j gets no message',
  async (fields) => {
    const { id, seller } = await createNotification();
    await context.firestore.doc(`users/${seller.userId}`).update(fields);

    await sendPushNotification(context, id);

    expect(sendMessage).not.toHaveBeenCalled();
  },
);

test('a notification that was read before a retry is not sent', async () => {
  const { id } = await createNotification();
  await context.firestore.doc(`notifications/${id}`).update({ isRead: true });

  await sendPushNotification(context, id);

  expect(sendMessage).not.toHaveBeenCalled();
});

test('retries end when the notification is over an hour old', async () => {
  const { id } = await createNotification();
  const createdAt = new Date(Date.now() - 61 * 60_000);
  await context.firestore.doc(`notifications/${id}`).update({ createdAt });

  await sendPushNotification(context, id);

  expect(sendMessage).not.toHaveBeenCalled();
});

test.each([
  [{ orders: false }, 0],
  [{ settlements: false, inquiries: false }, 1],
])('with the toggles %j an order sends %i message(s)', async (prefs, messageCount) => {
  const { id, seller } = await createNotification();
  await context.firestore.doc(`notificationPrefs/${seller.userId}`).set(prefs);

  await sendPushNotification(context, id);

  expect(sendMessage).toHaveBeenCalledTimes(messageCount);
});

test("the badge counts the recipient's unread notifications", async () => {
  const { id, seller } = await createNotification();
  const notifications = context.firestore.collection('notifications');
  await notifications.add({ recipientId: seller.userId, isRead: false });
  await notifications.add({ recipientId: seller.userId, isRead: true });

  await sendPushNotification(context, id);

  expect(sendMessage.mock.calls).toMatchObject([[{}, { badgeCount: 2 }]]);
});

test('a permanent failure resolves, so that the trigger is not retried', async () => {
  const { id } = await createNotification();
  sendMessage.mockRejectedValue(new PermanentPushError('PayloadTooLarge'));

  await expect(sendPushNotification(context, id)).resolves.toBeUndefined();
});

test('an invalid token is removed', async () => {
  const { id, seller } = await createNotification();
  sendMessage.mockResolvedValue('invalid-token');

  await sendPushNotification(context, id);

  expect((await getUser(context, seller.userId)).pushToken).toBeNull();
});

test('a temporary failure rejects, so that the trigger is retried', async () => {
  const { id } = await createNotification();
  sendMessage.mockRejectedValue(new Error('Service unavailable'));

  await expect(sendPushNotification(context, id)).rejects.toThrow('Service unavailable');
});
