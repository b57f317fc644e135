import { addSeoulMonths } from './dates';

/** A failed renewal is retried for this long, and the member keeps access meanwhile. */
const GRACE_PERIOD_MS = 3 * 24 * 60 * 60_000;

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
