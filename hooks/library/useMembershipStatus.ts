import { getMemberStatus } from '@/domain/library';
import { type Entitlement, isEntitlementActive } from '@/domain/order';

import { useCurrentTime } from './useCurrentTime';

/** Locks at `activeUntil`, without a connection too. */
export function useMembershipStatus(entitlement: Entitlement) {
  const now = useCurrentTime(entitlement.activeUntil);
  return {
    status: getMemberStatus(entitlement, now),
    isLocked: !isEntitlementActive(entitlement, now),
  };
}
