import { useServices } from '@/contexts/services';
import type { InsightDayCount } from '@/domain/insights';
import { queryKeys } from '@/services/account/queryKeys';

import { useLatestOrders } from '../orders/useOrders';
import { useFocusQuery } from '../queries/useFocusQuery';

/** Changes with each new order, and when one of the latest is refunded. */
function useOrderRevision(): string | undefined {
  return useLatestOrders()
    .data?.items.map(({ id, status }) => `${id}:${status}`)
    .join();
}

export function useSalesOverview() {
  const { dispatchAction } = useServices().backend;
  return useFocusQuery({
    queryKey: queryKeys.salesOverview,
    queryFn: () => dispatchAction('getSalesOverview', {}),
    revision: useOrderRevision(),
  });
}

/** Does not follow new orders, because each call reads all orders of today. */
export function useInsights(dayCount: InsightDayCount) {
  const { dispatchAction } = useServices().backend;
  return useFocusQuery({
    queryKey: queryKeys.insights(dayCount),
    queryFn: () => dispatchAction('getInsights', { dayCount }),
  });
}

export function useBlockTaps() {
  const { dispatchAction } = useServices().backend;
  return useFocusQuery({
    queryKey: queryKeys.blockTaps,
    queryFn: () => dispatchAction('getBlockTaps', {}),
  });
}
