// Each function returns server data as it will be after one write. Other writes change nothing.
import type { UserNotification } from '@/domain/notification';
import type { NotificationPrefs } from '@/domain/notificationCategories';

import type { PagedList } from '../LiveSource';
import type { QueuedWrite } from './queuedWrites';

function isMarkedRead({ id, createdAt }: UserNotification, write: QueuedWrite): boolean {
  if (write.type === 'markAllNotificationsRead') return createdAt <= write.readUntil;
  return write.type === 'markNotificationsRead' && write.notificationIds.includes(id);
}

export function applyUnreadWrite(unread: UserNotification[], write: QueuedWrite) {
  return unread.filter((notification) => !isMarkedRead(notification, write));
}

export function applyNotificationListWrite(
  list: PagedList<UserNotification>,
  write: QueuedWrite,
): PagedList<UserNotification> {
  const items = list.items.map((notification) =>
    isMarkedRead(notification, write) ? { ...notification, isRead: true } : notification,
  );
  return { ...list, items };
}

export function applyNotificationPrefsWrite(prefs: NotificationPrefs | null, write: QueuedWrite) {
  return write.type === 'updateNotificationPrefs' ? { ...prefs, ...write.changes } : prefs;
}
