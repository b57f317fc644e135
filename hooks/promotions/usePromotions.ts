import { useServices } from '@/contexts/services';
import { useSession } from '@/contexts/session';
import { isPromotionRunning, type Promotion } from '@/domain/promotion';
import { queryKeys } from '@/services/account/queryKeys';

import { useCurrentTime } from '../library/useCurrentTime';
import { useFocusQuery } from '../queries/useFocusQuery';
import { usePagedLiveQuery } from '../queries/usePagedLiveQuery';

export function usePromotionList() {
  const { promotionsRepository } = useServices().backend;
  const { userId } = useSession();
  return usePagedLiveQuery(queryKeys.promotionList, (itemCount) =>
    promotionsRepository.watchPromotions(userId, itemCount),
  );
}

/** Covers the first page of the list. The server refuses a second promotion in any case. */
export function useRunningPromotions(): Promotion[] {
  const now = useCurrentTime();
  const promotions = usePromotionList().data?.items ?? [];
  return promotions.filter((promotion) => isPromotionRunning(promotion, now));
}

export function usePromotionResults(promotionId: string) {
  const { dispatchAction } = useServices().backend;
  return useFocusQuery({
    queryKey: queryKeys.promotionResults(promotionId),
    queryFn: () => dispatchAction('getPromotionResults', { promotionId }),
  });
}
