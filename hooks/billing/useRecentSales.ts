import { useQuery } from '@tanstack/react-query';
import dayjs from 'dayjs';

import { useIsOnline } from '@/contexts/connectivity';
import { useServices } from '@/contexts/services';
import { useSession } from '@/contexts/session';
import { COMPARISON_DAY_COUNT, getUnrefundedSalesKrw } from '@/domain/planComparison';
import { queryKeys } from '@/services/account/queryKeys';

/** The sales after refunds on which plans are compared. They are summed again at each opening. */
export function useRecentSales() {
  const { billingRepository } = useServices().backend;
  const { userId } = useSession();
  const isOnline = useIsOnline();
  const { data, error, refetch } = useQuery({
    queryKey: queryKeys.recentSales,
    enabled: isOnline,
    gcTime: 0,
    queryFn: async () => {
      const startsAt = dayjs().subtract(COMPARISON_DAY_COUNT, 'day').toDate();
      return getUnrefundedSalesKrw(await billingRepository.sumSales(userId, startsAt));
    },
  });

  return { salesKrw: data, hasFailed: isOnline && error !== null, retry: () => void refetch() };
}
