import { skipToken, useQuery } from '@tanstack/react-query';

import type { InquiryRole } from '@/domain/inquiry';
import { sumUnreadMessages, type UnreadInquirySummary } from '@/domain/unreadSummary';
import { queryKeys } from '@/services/account/queryKeys';
import { applyInquirySummaryWrite } from '@/services/write-queue/applySummaryWrites';

import { useQueueEntries } from '../queries/useQueuedWrites';

/** The unread messages of the user's threads as `role`, which `useBadgeListeners` keeps current. */
export function useUnreadMessageCount(role: InquiryRole): number {
  const entries = useQueueEntries();
  const { data } = useQuery<UnreadInquirySummary>({
    queryKey: queryKeys.unreadInquiries(role),
    queryFn: skipToken,
  });
  if (!data) return 0;

  const { inquiries, unlistedCount } = entries.reduce(
    (summary, { write }) => applyInquirySummaryWrite(summary, write, role),
    data,
  );
  return sumUnreadMessages(inquiries, role) + unlistedCount;
}
