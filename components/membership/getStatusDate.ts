import type { MemberStatus } from '@/domain/library';
import type { Entitlement } from '@/domain/order';

/** Returns the date that a status names: the next charge, or the end of access. */
export function getStatusDate(entitlement: Entitlement, status: MemberStatus): Date {
  const { renewal, activeUntil, createdAt } = entitlement;
  return renewal && status === 'renewing' ? renewal.nextChargeAt : (activeUntil ?? createdAt);
}
