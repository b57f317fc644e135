import { randomUUID } from 'node:crypto';

import { notificationSchema } from '@/domain/notification';
import { getCollections } from '@/functions/src/firestore/collections';
import { createSeller, createUser } from '@/tests/support/server/userFactories';

import { METRO_URL } from '../../addresses';
import type { Scene, SceneTools } from '../Scene';
import { createSceneContext, signInToSell } from '../sceneAccounts';

const HOUR_MS = 60 * 60_000;

/** Each is the age in hours and the fields of a notification. Those of the last day are unread. */
const NOTIFICATIONS: [number, object][] = [
  [0.1, { kind: 'order-paid', productTitle: 'Autumn waltz', amountKrw: 20_000 }],
  [1, { kind: 'inquiry-message', senderName: 'Jiwoo', preview: 'Is bar 12 really a tenth?' }],
  [2, { kind: 'refund-requested', productTitle: 'Jazz piano from zero' }],
  [26, { kind: 'order-upcoming', productTitle: '1:1 online lesson', startsAt: new Date() }],
  [27, { kind: 'product-rejected', productTitle: 'Ten études', reason: 'Page 4 is missing.' }],
  [75, { kind: 'payout-recorded', amountKrw: 10_000_000 }],
  [76, { kind: 'settlement-closed', period: '2026-12', netKrw: 1_017_330 }],
];

async function openNotificationList(tools: SceneTools, language: Scene['language']) {
  const context = createSceneContext();
  const user = await createUser(context);
  const ids = { orderId: 'order', productId: 'product', inquiryId: 'inquiry' };
  for (const [ageHours, fields] of NOTIFICATIONS) {
    const notification = notificationSchema.parse({
      ...ids,
      ...fields,
      id: randomUUID(),
      recipientId: user.userId,
      buyerName: 'Jiwoo',
      isRead: ageHours > 24,
      createdAt: new Date(Date.now() - ageHours * HOUR_MS),
    });
    await getCollections(context.firestore).notifications.doc(notification.id).set(notification);
  }
  await signInToSell(tools, user, language);
  await tools.page.goto(`${METRO_URL}/notifications`);
  await tools.waitForText('₩20,000');
}

async function openSellerSettings(tools: SceneTools, language: Scene['language'], query = '') {
  const email = `mira.${randomUUID().slice(0, 4)}@example.com`;
  await signInToSell(tools, await createSeller(createSceneContext(), { email }), language);
  await tools.page.goto(`${METRO_URL}/settings${query}`);
  await tools.page.getByRole('switch').first().waitFor();
}

export const notificationScenes: Scene[] = [
  {
    name: 'notifications-list',
    async run(tools) {
      await openNotificationList(tools, 'en');
      await tools.capture('notifications');
      await tools.page.context().setOffline(true);
      await tools.press('Mark all as read');
      await tools.capture('notifications-read-offline');
    },
  },
  {
    name: 'notifications-korean',
    language: 'ko',
    colorScheme: 'dark',
    width: 320,
    async run(tools) {
      await openNotificationList(tools, 'ko');
      await tools.capture('notifications-korean-dark-320');
    },
  },
  {
    name: 'notifications-empty',
    login: 'new',
    async run({ page, capture, waitForText }) {
      await page.goto(`${METRO_URL}/notifications`);
      await waitForText('No notifications yet');
      await capture('notifications-empty');
    },
  },
  {
    name: 'notifications-settings',
    async run(tools) {
      const { page, capture, fill, press } = tools;
      await openSellerSettings(tools, 'en', '?push=denied');
      await capture('settings-denied');
      await page.getByText(/^Madang \d/).scrollIntoViewIfNeeded();
      await capture('settings-end');
      await press(/Unsent changes/);
      await capture('unsent-empty');
      await press('Done');
      await page.context().setOffline(true);
      await fill('Display name', 'Mira Piano');
      await press('Save');
      await page.getByRole('switch', { name: 'Settlements' }).click();
      await press(/Unsent changes/);
      await capture('unsent');
      await press('Discard');
      await capture('unsent-discard');
    },
  },
  {
    name: 'notifications-settings-korean',
    language: 'ko',
    width: 320,
    async run(tools) {
      await openSellerSettings(tools, 'ko', '?push=undetermined');
      await tools.capture('settings-korean-320');
      await tools.page.getByRole('radio', { name: '다크' }).click();
      await tools.capture('settings-korean-dark-320');
    },
  },
];
