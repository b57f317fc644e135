import type { Firestore } from 'firebase-admin/firestore';
import { error as logError } from 'firebase-functions/logger';

import { MAX_UNREAD_COUNT } from '@/domain/notification';
import { getToggle, isToggleOn } from '@/domain/notificationCategories';

import { PermanentPushError } from '../adapters/PushGateway';
import type { ServerContext } from '../context';
import { getNotificationCollections } from './collections';
import { createPushMessage } from './createPushMessage';
import { unregisterPushToken } from './pushTokens';
import { getCollections } from '../firestore/collections';

/** Bounds the retries of a failure that needs an operator, such as a wrong APNs key. */
const MAX_NOTIFICATION_AGE_MS = 60 * 60_000;

async function countUnreadNotifications(firestore: Firestore, recipientId: string) {
  const snapshot = await getCollections(firestore)
    .notifications.where('recipientId', '==', recipientId)
    .where('isRead', '==', false)
    .limit(MAX_UNREAD_COUNT)
    .count()
    .get();
  return snapshot.data().count;
}

/** Rejects on a temporary failure of the gateway, so that the trigger is retried. */
export async function sendPushNotification(
  { clock, firestore, pushGateway }: ServerContext,
  notificationId: string,
): Promise<void> {
  const { notifications, users } = getCollections(firestore);
  const { notificationPrefs } = getNotificationCollections(firestore);
  const notification = (await notifications.doc(notificationId).get()).data();
  if (!notification || notification.isRead) return;
  const ageMs = clock.getCurrentTime().getTime() - notification.createdAt.getTime();
  if (ageMs > MAX_NOTIFICATION_AGE_MS) return;

  const recipient = (await users.doc(notification.recipientId).get()).data();
  if (!recipient?.pushToken || !recipient.pushPlatform || recipient.deletedAt) return;
  const prefs = (await notificationPrefs.doc(recipient.id).get()).data() ?? null;
  if (!isToggleOn(prefs, getToggle(notification.kind))) return;

  const device = { token: recipient.pushToken, platform: recipient.pushPlatform };
  const message = {
    ...createPushMessage(notification, recipient.language),
    badgeCount: await countUnreadNotifications(firestore, recipient.id),
  };
  try {
    if ((await pushGateway.sendMessage(device, message)) === 'invalid-token') {
      await unregisterPushToken({ firestore, userId: recipient.id }, device);
    }
  } catch (error) {
    if (!(error instanceof PermanentPushError)) throw error;
    logError('The push gateway refused a message.', error, { notificationId });
  }
}
