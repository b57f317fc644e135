import { useServices } from '@/contexts/services';
import { useSession } from '@/contexts/session';
import { getPlanStatus, type PlanStatus } from '@/domain/planStatus';
import { queryKeys } from '@/services/account/queryKeys';

import { useCurrentTime } from '../library/useCurrentTime';
import { type LiveQuery, useLiveQuery } from '../queries/useLiveQuery';

/** Also changes at the end of the paid period, which no write announces. */
export function usePlanStatus(): LiveQuery<PlanStatus> {
  const { billingRepository } = useServices().backend;
  const { userId } = useSession();
  const query = useLiveQuery({
    queryKey: queryKeys.plan,
    source: billingRepository.watchPlan(userId),
  });
  const now = useCurrentTime(query.data?.renewsAt);

  return { ...query, data: query.data === undefined ? undefined : getPlanStatus(query.data, now) };
}
