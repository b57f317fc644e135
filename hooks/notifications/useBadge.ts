import { skipToken, useQuery } from '@tanstack/react-query';

import { type BadgeName, filterByBadge, type NotificationSummary } from '@/domain/unreadSummary';
import { queryKeys } from '@/services/account/queryKeys';
import { applyNotificationSummaryWrite } from '@/services/write-queue/applySummaryWrites';

import { useQueueEntries } from '../queries/useQueuedWrites';

/** The unread notifications of `badge`, from the cache that `useBadgeListeners` keeps current. */
export function useBadge(badge: BadgeName): { count?: number; newestId?: string } {
  const writes = useQueueEntries().map(({ write }) => write);
  const { data } = useQuery<NotificationSummary>({
    queryKey: queryKeys.notificationSummary,
    queryFn: skipToken,
  });
  if (!data) return {};

  const { notifications, unlistedCounts } = writes.reduce(applyNotificationSummaryWrite, data);
  const listed = filterByBadge(notifications, badge);
  return { count: listed.length + (unlistedCounts[badge] ?? 0), newestId: listed[0]?.id };
}
