import dayjs from 'dayjs';

import { PLAN_OPTIONS, type Receipt } from '@/domain/billing';
import type { Plan } from '@/domain/plan';

import type { VerifiedSubscription } from '../adapters/PurchaseVerifier';

/** A daily check finds the refunds and cancellations that happen in the store. */
export const CHECK_INTERVAL_HOURS = 24;
/** An expired subscription can return after a billing retry (60 days) or a pause (3 months). */
const CHECKED_DAYS_AFTER_EXPIRY = 120;

export type SubscribedPlan = Plan & {
  renewsAt: Date;
  subscription: NonNullable<Plan['subscription']>;
};

/** `verifiedAt` is the time before the request, so that a slow answer never looks newer. */
export interface StoreRequest {
  userId: string;
  receipt: Receipt;
  verifiedAt: Date;
}

export function isSubscribedPlan(plan: Plan | undefined): plan is SubscribedPlan {
  return Boolean(plan?.subscription && plan.renewsAt);
}

function getNextCheckTime(renewsAt: Date, verifiedAt: Date): Date | null {
  const checkedAt = dayjs(verifiedAt);
  if (verifiedAt < renewsAt) {
    const dailyCheckAt = checkedAt.add(CHECK_INTERVAL_HOURS, 'hour').toDate();
    return dailyCheckAt < renewsAt ? dailyCheckAt : renewsAt;
  }
  if (checkedAt.diff(renewsAt, 'day') >= CHECKED_DAYS_AFTER_EXPIRY) return null;
  // A late renewal is most likely soon after the expiry, so the interval doubles from one hour.
  const intervalHours = Math.min(checkedAt.diff(renewsAt, 'hour') + 1, CHECK_INTERVAL_HOURS);
  return checkedAt.add(intervalHours, 'hour').toDate();
}

export function createPlan(
  { userId, receipt, verifiedAt }: StoreRequest,
  subscription: VerifiedSubscription,
): SubscribedPlan {
  const { id, productId, purchasedAt, expiresAt, hasEnded, willRenew, hasPaymentIssue } =
    subscription;
  const renewsAt = hasEnded && expiresAt > verifiedAt ? verifiedAt : expiresAt;
  return {
    userId,
    ...PLAN_OPTIONS[productId],
    renewsAt,
    source: receipt.store,
    willRenew,
    pendingProductId: willRenew ? subscription.pendingProductId : null,
    hasPaymentIssue,
    subscription: {
      id,
      receipt,
      purchasedAt,
      verifiedAt,
      nextCheckAt: getNextCheckTime(renewsAt, verifiedAt),
    },
  };
}

/** Returns a copy of `plan` that does not renew, and ends at `endsAt` at the latest. */
export function endPlan(plan: SubscribedPlan, endsAt: Date, verifiedAt: Date): SubscribedPlan {
  const renewsAt = endsAt < plan.renewsAt ? endsAt : plan.renewsAt;
  return {
    ...plan,
    renewsAt,
    willRenew: false,
    pendingProductId: null,
    hasPaymentIssue: false,
    subscription: {
      ...plan.subscription,
      verifiedAt,
      nextCheckAt: getNextCheckTime(renewsAt, verifiedAt),
    },
  };
}

export function isSameSubscription(first: SubscribedPlan, second: SubscribedPlan): boolean {
  return first.source === second.source && first.subscription.id === second.subscription.id;
}

/**
 * Of two answers about one subscription, the later counts. Of two subscriptions, an active one
 * counts before an ended one, and then the one that was bought later.
 */
export function shouldReplacePlan(current: Plan | undefined, next: SubscribedPlan): boolean {
  const { verifiedAt, purchasedAt } = next.subscription;
  const isNextActive = next.renewsAt > verifiedAt;
  const isCurrentActive = Boolean(current?.renewsAt && current.renewsAt > verifiedAt);

  if (!isSubscribedPlan(current)) return isNextActive || !isCurrentActive;
  if (isSameSubscription(current, next)) return verifiedAt >= current.subscription.verifiedAt;
  if (isNextActive !== isCurrentActive) return isNextActive;
  return purchasedAt >= current.subscription.purchasedAt;
}
