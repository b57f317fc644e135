import { collection, doc, type Firestore, limit, query, where } from 'firebase/firestore';

import { notificationSchema } from '@/domain/notification';

import { commitWrites } from './commitWrites';
import { watchQuery } from './watchSnapshots';

/** A badge shows "99+" above 99, so more would never be counted. */
const MAX_UNREAD_COUNT = 100;

export function createNotificationsRepository(firestore: Firestore) {
  const notifications = collection(firestore, 'notifications');

  return {
    watchUnreadNotifications(recipientId: string) {
      const source = query(
        notifications,
        where('recipientId', '==', recipientId),
        where('isRead', '==', false),
        limit(MAX_UNREAD_COUNT),
      );
      return watchQuery(source, notificationSchema);
    },

    markNotificationsRead: (notificationIds: string[]) =>
      commitWrites(firestore, (transaction) => {
        for (const id of notificationIds) {
          transaction.update(doc(notifications, id), { isRead: true });
        }
      }),
  };
}
