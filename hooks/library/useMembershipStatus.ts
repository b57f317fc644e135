import { getMembershipStatus, type MembershipStatus } from '@/domain/membership';
import type { Entitlement } from '@/domain/order';

import { useCurrentTime } from './useCurrentTime';

/** Changes to `ended` at `activeUntil`, without a connection too. */
export function useMembershipStatus(entitlement: Entitlement): MembershipStatus {
  return getMembershipStatus(entitlement, useCurrentTime(entitlement.activeUntil));
}
