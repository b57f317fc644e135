import { useState } from 'react';

import { useServices } from '@/contexts/services';
import { useSession } from '@/contexts/session';
import type { SettlementOverview } from '@/domain/settlementOverview';
import { queryKeys } from '@/services/account/queryKeys';

import { useLiveQuery } from '../queries/useLiveQuery';
import { usePagedLiveQuery } from '../queries/usePagedLiveQuery';

const SETTLEMENT_PAGE_SIZE = 12;

/** The overview with only the latest settlement, which is the cheapest that has the balances. */
export function useSettlementBalance() {
  const { settlementsRepository } = useServices().backend;
  const { userId } = useSession();
  return useLiveQuery({
    queryKey: queryKeys.settlementBalance,
    source: settlementsRepository.watchOverview(userId, 1),
  });
}

export function useSettlementOverview() {
  const { settlementsRepository } = useServices().backend;
  const { userId, queryClient } = useSession();
  const [settlementCount, setSettlementCount] = useState(SETTLEMENT_PAGE_SIZE);
  const query = useLiveQuery({
    queryKey: queryKeys.settlementOverview,
    source: settlementsRepository.watchOverview(userId, settlementCount),
    sourceVersion: settlementCount,
    getCachedData: () => queryClient.getQueryData<SettlementOverview>(queryKeys.settlementBalance),
  });

  function loadMore() {
    if (query.data?.hasMore) setSettlementCount(query.data.periods.length + SETTLEMENT_PAGE_SIZE);
  }

  return { ...query, loadMore };
}

export function usePeriodSummary(period: string) {
  const { settlementsRepository } = useServices().backend;
  const { userId, queryClient } = useSession();
  return useLiveQuery({
    queryKey: queryKeys.settlementPeriod(period),
    source: settlementsRepository.watchPeriod(userId, period),
    getCachedData: () =>
      queryClient
        .getQueryData<SettlementOverview>(queryKeys.settlementOverview)
        ?.periods.find((summary) => summary.period === period),
  });
}

export function usePeriodEntries(period: string) {
  const { settlementsRepository } = useServices().backend;
  const { userId } = useSession();
  return usePagedLiveQuery(queryKeys.settlementEntries(period), (itemCount) =>
    settlementsRepository.watchEntries(userId, period, itemCount),
  );
}
