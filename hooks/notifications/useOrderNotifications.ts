import { useEffect } from 'react';

import { useServices } from '@/contexts/services';
import { useSession } from '@/contexts/session';
import type { UserNotification } from '@/domain/notification';
import { queryKeys } from '@/services/account/queryKeys';
import { applyNotificationWrite } from '@/services/write-queue/applyWrites';

import { useLiveQuery } from '../queries/useLiveQuery';
import { useQueryWithWrites } from '../queries/useQueuedWrites';

export function useUnreadOrderNotifications(): UserNotification[] {
  const { notificationsRepository } = useServices().backend;
  const { userId } = useSession();
  const query = useLiveQuery({
    queryKey: queryKeys.unreadNotifications,
    source: notificationsRepository.watchUnreadNotifications(userId),
  });
  return useQueryWithWrites(query, applyNotificationWrite).data ?? [];
}

/** Marks the notification of `orderId` as read, or without it those of all orders. */
export function useMarkOrderNotificationsRead(orderId?: string): void {
  const { writeQueue } = useSession();
  const notificationIds = useUnreadOrderNotifications()
    .filter((notification) => orderId === undefined || notification.orderId === orderId)
    .map(({ id }) => id);

  useEffect(() => {
    if (notificationIds.length === 0) return;
    writeQueue.enqueue({ type: 'markNotificationsRead', notificationIds });
  }, [writeQueue, notificationIds]);
}
