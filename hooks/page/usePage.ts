import { useServices } from '@/contexts/services';
import { useSession } from '@/contexts/session';
import { queryKeys } from '@/services/account/queryKeys';
import { applyPageWrite } from '@/services/write-queue/applyWrites';

import { useLiveQuery } from '../queries/useLiveQuery';
import { useQueryWithWrites } from '../queries/useQueuedWrites';

/** The data is `null` for an account that has not claimed a handle. */
export function usePage() {
  const { pagesRepository } = useServices().backend;
  const { userId } = useSession();
  const query = useLiveQuery({
    queryKey: queryKeys.page,
    source: pagesRepository.watchPage(userId),
  });
  return useQueryWithWrites(query, applyPageWrite);
}
