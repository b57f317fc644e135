import { useServices } from '@/contexts/services';
import { useSession } from '@/contexts/session';
import type { InquiryRole } from '@/domain/inquiry';
import { queryKeys } from '@/services/account/queryKeys';
import type { QueuedWrite } from '@/services/write-queue/queuedWrites';

import { useLiveQuery } from '../queries/useLiveQuery';
import { useQueueEntries } from '../queries/useQueuedWrites';

function useQueuedWriteCount(...types: QueuedWrite['type'][]): number {
  return useQueueEntries().filter(({ write }) => types.includes(write.type)).length;
}

function useInquiryListener(role: InquiryRole, newestMessageId: string | undefined): void {
  const { inquiriesRepository } = useServices().backend;
  const { userId } = useSession();
  const readCount = useQueuedWriteCount('markInquiryRead');
  useLiveQuery({
    queryKey: queryKeys.unreadInquiries(role),
    source: inquiriesRepository.watchUnreadSummary(userId, role),
    sourceVersion: `${readCount}/${newestMessageId}`,
  });
}

/**
 * Runs the listeners of all badges, once for the account. A listener does not see a change to an
 * unlisted document, so it restarts, and counts again, after a read is sent or a message arrives.
 */
export function useBadgeListeners(): void {
  const { notificationsRepository } = useServices().backend;
  const { userId } = useSession();
  const { data } = useLiveQuery({
    queryKey: queryKeys.notificationSummary,
    source: notificationsRepository.watchUnreadSummary(userId),
    // Reading a thread also marks its notifications.
    sourceVersion: useQueuedWriteCount(
      'markNotificationsRead',
      'markAllNotificationsRead',
      'markInquiryRead',
    ),
  });
  // A refund request adds a message without a notification of that kind.
  const newestMessageId = data?.notifications.find(
    ({ kind }) => kind === 'inquiry-message' || kind === 'refund-requested',
  )?.id;

  useInquiryListener('seller', newestMessageId);
  useInquiryListener('buyer', newestMessageId);
}
