import { useServices } from '@/contexts/services';
import { useSession } from '@/contexts/session';
import type { Block } from '@/domain/block';
import type { Page } from '@/domain/page';
import { queryKeys } from '@/services/account/queryKeys';
import { applyBlockWrite } from '@/services/write-queue/applyWrites';

import { usePage } from '../page/usePage';
import { type LiveQuery, useLiveQuery } from '../queries/useLiveQuery';
import { useQueryWithWrites } from '../queries/useQueuedWrites';

function useBlocks() {
  const { pagesRepository } = useServices().backend;
  const { userId } = useSession();
  const query = useLiveQuery({
    queryKey: queryKeys.blocks,
    source: pagesRepository.watchBlocks(userId),
  });
  return useQueryWithWrites(query, applyBlockWrite);
}

/** The data is `null` for an account that has not claimed a handle. */
export function usePageWithBlocks(): LiveQuery<{ page: Page; blocks: Block[] } | null> {
  const pageQuery = usePage();
  const blocksQuery = useBlocks();
  const page = pageQuery.data;
  const blocks = blocksQuery.data;

  return {
    data: page && blocks && { page, blocks },
    error: pageQuery.error ?? blocksQuery.error,
    retry() {
      pageQuery.retry();
      blocksQuery.retry();
    },
  };
}
