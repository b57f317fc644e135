import { useServices } from '@/contexts/services';
import { useSession } from '@/contexts/session';
import type { InquiryRole } from '@/domain/inquiry';
import { queryKeys } from '@/services/account/queryKeys';
import { applyReadWrite } from '@/services/write-queue/applyInquiryWrites';

import { type InquirySummary, listInquirySummaries } from './inquirySummaries';
import { useUnsentMessages } from './useUnsentMessages';
import { type PagedLiveQuery, usePagedLiveQuery } from '../queries/usePagedLiveQuery';
import { useQueryWithWrites } from '../queries/useQueuedWrites';

/** The threads in which the user has `role`, with the queued reads and messages applied. */
export function useInquiryList(role: InquiryRole): PagedLiveQuery<InquirySummary> {
  const { inquiriesRepository } = useServices().backend;
  const { userId } = useSession();
  const unsentMessages = useUnsentMessages();
  const query = usePagedLiveQuery(queryKeys.inquiryList(role), (itemCount) =>
    inquiriesRepository.watchInquiries(userId, role, itemCount),
  );
  const { data } = useQueryWithWrites(query, (list, write) => ({
    ...list,
    items: list.items.map((inquiry) => applyReadWrite(inquiry, write, role)),
  }));

  return {
    ...query,
    data: data && {
      ...data,
      items: listInquirySummaries(data.items, unsentMessages, { userId, role }),
    },
  };
}
