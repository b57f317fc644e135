import { useServices } from '@/contexts/services';
import { useSession } from '@/contexts/session';
import type { Inquiry, InquiryRole } from '@/domain/inquiry';
import { queryKeys } from '@/services/account/queryKeys';
import { applyReadWrite } from '@/services/write-queue/applyInquiryWrites';

import { useLiveQuery } from '../queries/useLiveQuery';
import { findCachedItem } from '../queries/usePagedLiveQuery';
import { useQueryWithWrites } from '../queries/useQueuedWrites';

/** Returns `null` until the thread exists and has been read from the server or the cache. */
export function useInquiry(inquiryId: string, role: InquiryRole): Inquiry | null {
  const { inquiriesRepository } = useServices().backend;
  const { queryClient } = useSession();
  const query = useLiveQuery<Inquiry | null>({
    queryKey: queryKeys.inquiry(inquiryId),
    source: inquiriesRepository.watchInquiry(inquiryId, role),
    getCachedData: () => findCachedItem<Inquiry>(queryClient, queryKeys.inquiryLists, inquiryId),
  });
  const { data } = useQueryWithWrites(
    query,
    (inquiry, write) => inquiry && applyReadWrite(inquiry, write, role),
  );
  return data ?? null;
}
