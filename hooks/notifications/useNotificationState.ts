import { useEffect } from 'react';

import { useServices } from '@/contexts/services';
import { useSession } from '@/contexts/session';
import type { UserNotification } from '@/domain/notification';
import { categoriesByKind, type NotificationCategory } from '@/domain/notificationCategories';
import { queryKeys } from '@/services/account/queryKeys';
import { applyUnreadWrite } from '@/services/write-queue/applyNotificationWrites';

import { useLiveQuery } from '../queries/useLiveQuery';
import { useQueryWithWrites } from '../queries/useQueuedWrites';

/** The newest unread notifications, up to `MAX_UNREAD_COUNT`. A badge uses `useBadge` instead. */
export function useUnreadNotificationQuery() {
  const { notificationsRepository } = useServices().backend;
  const { userId } = useSession();
  const query = useLiveQuery({
    queryKey: queryKeys.unreadNotifications,
    source: notificationsRepository.watchUnreadNotifications(userId),
  });
  return useQueryWithWrites(query, applyUnreadWrite);
}

export function useUnreadNotificationsOfCategory(
  category: NotificationCategory,
): UserNotification[] {
  const notifications = useUnreadNotificationQuery().data ?? [];
  return notifications.filter(({ kind }) => categoriesByKind[kind] === category);
}

export function useMarkNotificationsRead(notifications: UserNotification[]): void {
  const { writeQueue } = useSession();
  useEffect(() => {
    if (notifications.length === 0) return;
    const notificationIds = notifications.map(({ id }) => id);
    writeQueue.enqueue({ type: 'markNotificationsRead', notificationIds });
  }, [writeQueue, notifications]);
}
