import { useInfiniteQuery } from '@tanstack/react-query';

import { useServices } from '@/contexts/services';
import { queryKeys } from '@/services/account/queryKeys';
import { convertFirebaseError } from '@/services/firebase/convertFirebaseError';

/**
 * Lists the pending transfers, and then the due payouts. They are held in memory, and only while
 * the screen is open, because they contain bank accounts.
 */
export function useDuePayouts() {
  const { dispatchAction } = useServices().backend;
  const query = useInfiniteQuery({
    queryKey: queryKeys.duePayouts,
    queryFn: ({ pageParam }) => dispatchAction('listDuePayouts', { cursor: pageParam }),
    initialPageParam: null as string | null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    gcTime: 0,
  });

  return {
    data: query.data?.pages.flatMap(({ transfers, payouts }) => [...transfers, ...payouts]),
    error: query.error && convertFirebaseError(query.error),
    hasMore: query.hasNextPage,
    isRefreshing: query.isRefetching,
    isLoadingMore: query.isFetchingNextPage,
    retry: () => void query.refetch(),
    loadMore: () => {
      if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
    },
  };
}
