import {
  collection,
  doc,
  type Firestore,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  where,
} from 'firebase/firestore';

import { MAX_UNREAD_COUNT, receivedNotificationSchema } from '@/domain/notification';
import { type NotificationPrefs, notificationPrefsSchema } from '@/domain/notificationCategories';

import { commitWrites } from './commitWrites';
import { throwActionError } from './convertFirebaseError';
import { watchDocument, watchPagedQuery, watchQuery } from './watchSnapshots';
import { watchNotificationSummary } from './watchUnreadSummaries';

export function createNotificationsRepository(firestore: Firestore) {
  const notifications = collection(firestore, 'notifications');
  const notificationPrefs = collection(firestore, 'notificationPrefs');

  const createListQuery = (recipientId: string) =>
    query(notifications, where('recipientId', '==', recipientId), orderBy('createdAt', 'desc'));

  const createUnreadQuery = (recipientId: string) =>
    query(createListQuery(recipientId), where('isRead', '==', false), limit(MAX_UNREAD_COUNT));

  const markNotificationsRead = (notificationIds: string[]) =>
    commitWrites(firestore, (transaction) => {
      for (const id of notificationIds) {
        transaction.update(doc(notifications, id), { isRead: true });
      }
    });

  return {
    watchNotifications: (recipientId: string, itemCount: number) =>
      watchPagedQuery(createListQuery(recipientId), receivedNotificationSchema, itemCount),

    watchUnreadNotifications: (recipientId: string) =>
      watchQuery(createUnreadQuery(recipientId), receivedNotificationSchema),

    watchUnreadSummary: (recipientId: string) =>
      watchNotificationSummary(
        query(notifications, where('recipientId', '==', recipientId), where('isRead', '==', false)),
      ),

    markNotificationsRead,

    /** A notification that was created after `readUntil` stays unread. */
    async markAllNotificationsRead(recipientId: string, readUntil: Date): Promise<void> {
      const source = query(createUnreadQuery(recipientId), where('createdAt', '<=', readUntil));
      async function listUnreadIds() {
        const { docs } = await getDocsFromServer(source).catch(throwActionError);
        return docs.map(({ id }) => id);
      }

      for (let ids = await listUnreadIds(); ids.length > 0; ids = await listUnreadIds()) {
        await markNotificationsRead(ids);
      }
    },

    watchPrefs: (userId: string) =>
      watchDocument(doc(notificationPrefs, userId), notificationPrefsSchema),

    updatePrefs: (userId: string, changes: NotificationPrefs) =>
      commitWrites(firestore, (transaction) => {
        transaction.set(doc(notificationPrefs, userId), { userId, ...changes }, { merge: true });
      }),
  };
}
