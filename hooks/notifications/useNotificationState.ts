import { useEffect } from 'react';

import { useServices } from '@/contexts/services';
import { useSession } from '@/contexts/session';
import {
  categoriesByKind,
  type NotificationCategory,
  type UserNotification,
} from '@/domain/notification';
import { queryKeys } from '@/services/account/queryKeys';
import { applyNotificationWrite } from '@/services/write-queue/applyWrites';

import { useLiveQuery } from '../queries/useLiveQuery';
import { useQueryWithWrites } from '../queries/useQueuedWrites';

export function useUnreadNotificationsOfCategory(
  category: NotificationCategory,
): UserNotification[] {
  const { notificationsRepository } = useServices().backend;
  const { userId } = useSession();
  const query = useLiveQuery({
    queryKey: queryKeys.unreadNotifications,
    source: notificationsRepository.watchUnreadNotifications(userId),
  });
  const notifications = useQueryWithWrites(query, applyNotificationWrite).data ?? [];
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
