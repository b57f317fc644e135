import { useInfiniteQuery, useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useServices } from '@/contexts/services';
import { useSession } from '@/contexts/session';
import type { DuePayout } from '@/domain/settlementPayout';
import { queryKeys } from '@/services/account/queryKeys';
import { convertFirebaseError } from '@/services/firebase/convertFirebaseError';

/** Held in memory, and only while the screen is open, because it contains bank accounts. */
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
    data: query.data?.pages.flatMap(({ payouts }) => payouts),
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

/** Every attempt sends the same `payoutId`, so a retry after a lost response succeeds. */
export function usePayoutRecording({ sellerId, settlements, amountKrw }: DuePayout) {
  const { dispatchAction } = useServices().backend;
  const { queryClient } = useSession();
  const [payoutId] = useState(() => randomUUID());
  const settlementIds = settlements.map(({ id }) => id);

  return useMutation({
    mutationFn: () =>
      dispatchAction('recordPayout', { payoutId, sellerId, settlementIds, amountKrw }),
    onSettled: () => queryClient.invalidateQueries({ queryKey: queryKeys.duePayouts }),
  });
}
