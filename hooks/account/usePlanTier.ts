import { useServices } from '@/contexts/services';
import { useSession } from '@/contexts/session';
import { getActiveTier, type PlanTier } from '@/domain/plan';
import { queryKeys } from '@/services/account/queryKeys';

import { useLiveQuery } from '../queries/useLiveQuery';

/** Returns `undefined` until the plan is known, so that no screen shows a wrong rate. */
export function usePlanTier(): PlanTier | undefined {
  const { usersRepository } = useServices().backend;
  const { userId } = useSession();
  const { data: plan } = useLiveQuery({
    queryKey: queryKeys.plan,
    source: usersRepository.watchPlan(userId),
  });
  return plan === undefined ? undefined : getActiveTier(plan, new Date());
}
