import { addSeoulMonths } from './dates';
import { type Entitlement, isEntitlementActive } from './order';

const RETRY_INTERVAL_MS = 24 * 60 * 60_000;
/** A failed renewal is retried for this long, and the member keeps access meanwhile. */
const GRACE_PERIOD_MS = 3 * RETRY_INTERVAL_MS;

/** `retrying` follows a declined charge. A `cancelled` membership still has paid time left. */
export type MembershipStatus = 'renewing' | 'retrying' | 'cancelled' | 'ended';

/**
 * Returns the first renewal after `time`. It falls on the joining day in Korea, or on the last day
 * of a shorter month.
 */
export function getNextRenewalDate(joinedAt: Date, time: Date): Date {
  let monthCount = 1;
  while (addSeoulMonths(joinedAt, monthCount) <= time) monthCount += 1;
  return addSeoulMonths(joinedAt, monthCount);
}

/** Returns the `activeUntil` of a membership that renews at `nextChargeAt`. */
export function getGracePeriodEnd(nextChargeAt: Date): Date {
  return new Date(nextChargeAt.getTime() + GRACE_PERIOD_MS);
}

/** Returns the first time after `declinedAt` that is a whole number of days after `nextChargeAt`. */
export function getRetryDate(nextChargeAt: Date, declinedAt: Date): Date {
  const dayCount = Math.floor((declinedAt.getTime() - nextChargeAt.getTime()) / RETRY_INTERVAL_MS);
  return new Date(nextChargeAt.getTime() + (dayCount + 1) * RETRY_INTERVAL_MS);
}

export function getMembershipStatus(entitlement: Entitlement, now: Date): MembershipStatus {
  if (!isEntitlementActive(entitlement, now)) return 'ended';
  if (!entitlement.renewal) return 'cancelled';
  return entitlement.renewal.hasFailed ? 'retrying' : 'renewing';
}
