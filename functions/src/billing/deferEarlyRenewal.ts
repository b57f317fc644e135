import type { PlanProductId } from '@/domain/billing';
import type { Plan } from '@/domain/plan';

import { isSameSubscription, isSubscribedPlan, type SubscribedPlan } from './planUpdates';

/**
 * The App Store charges a renewal up to a day early, and dates it at the start of its period. If
 * `next` is such a renewal into another tier, returns `current` with `nextProductId` pending.
 */
export function deferEarlyRenewal(
  current: Plan | undefined,
  next: SubscribedPlan,
  nextProductId: PlanProductId,
): SubscribedPlan {
  if (!isSubscribedPlan(current) || !isSameSubscription(current, next)) return next;
  const { purchasedAt, verifiedAt } = next.subscription;
  const isEarly = verifiedAt < current.renewsAt && current.renewsAt <= purchasedAt;
  if (!isEarly || next.tier === current.tier) return next;
  return {
    ...current,
    willRenew: true,
    pendingProductId: nextProductId,
    subscription: { ...current.subscription, verifiedAt, nextCheckAt: current.renewsAt },
  };
}
