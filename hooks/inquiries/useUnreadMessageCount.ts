import { useServices } from '@/contexts/services';
import { useSession } from '@/contexts/session';
import { type InquiryRole, unreadFields } from '@/domain/inquiry';
import { queryKeys } from '@/services/account/queryKeys';
import { applyReadWrite } from '@/services/write-queue/applyInquiryWrites';

import { useLiveQuery } from '../queries/useLiveQuery';
import { useQueryWithWrites } from '../queries/useQueuedWrites';

/** Sums the unread messages of the threads in which the user has `role`. */
export function useUnreadMessageCount(role: InquiryRole): number {
  const { inquiriesRepository } = useServices().backend;
  const { userId } = useSession();
  const query = useLiveQuery({
    queryKey: queryKeys.unreadInquiries(role),
    source: inquiriesRepository.watchUnreadInquiries(userId, role),
  });
  const { data = [] } = useQueryWithWrites(query, (inquiries, write) =>
    inquiries.map((inquiry) => applyReadWrite(inquiry, write, role)),
  );
  return data.reduce((count, inquiry) => count + inquiry[unreadFields[role]], 0);
}
