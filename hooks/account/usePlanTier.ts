import type { PlanTier } from '@/domain/plan';

import { usePlanStatus } from '../billing/usePlanStatus';

/** Returns `undefined` until the plan is known, so that no screen shows a wrong rate. */
export function usePlanTier(): PlanTier | undefined {
  return usePlanStatus().data?.tier;
}
