import type { ServerContext } from '../context';
import { createPushMessage } from './createPushMessage';
import { unregisterPushToken } from './pushTokens';
import { getCollections } from '../firestore/collections';

/** Bounds the retries of a failure that is permanent, such as a wrong APNs key. */
const MAX_NOTIFICATION_AGE_MS = 60 * 60_000;

/** Rejects on a temporary failure of the gateway, so that the trigger is retried. */
export async function sendPushNotification(
  { clock, firestore, pushGateway }: ServerContext,
  notificationId: string,
): Promise<void> {
  const { notifications, users } = getCollections(firestore);
  const notification = (await notifications.doc(notificationId).get()).data();
  if (!notification || notification.isRead) return;
  const ageMs = clock.getCurrentTime().getTime() - notification.createdAt.getTime();
  if (ageMs > MAX_NOTIFICATION_AGE_MS) return;

  const recipient = (await users.doc(notification.recipientId).get()).data();
  if (!recipient?.pushToken || !recipient.pushPlatform || recipient.deletedAt) return;

  const device = { token: recipient.pushToken, platform: recipient.pushPlatform };
  const message = createPushMessage(notification, recipient.language);
  if ((await pushGateway.sendMessage(device, message)) === 'invalid-token') {
    await unregisterPushToken({ firestore, userId: recipient.id }, device);
  }
}
