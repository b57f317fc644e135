import { PLAN_OPTIONS, type PlanProductId, type Store } from './billing';
import { getActiveTier, type Plan, type PlanTier } from './plan';

interface PaidPlanStatus {
  /** `verifying`: the renewal date has passed, and the store has not answered yet. */
  phase: 'renewing' | 'changing' | 'ending' | 'payment-issue' | 'verifying';
  tier: PlanTier;
  productId: PlanProductId;
  /** The option that the next renewal buys. `null` if the plan ends. */
  nextProductId: PlanProductId | null;
  periodEndsAt: Date;
}

type PlanPhase =
  | { phase: 'free'; tier: 'free'; productId: null }
  | { phase: 'lapsed'; tier: 'free'; productId: null; lapsedTier: PlanTier; periodEndsAt: Date }
  | PaidPlanStatus;

/** `store` bills the plan. It can still retry a failed renewal after the plan has lapsed. */
export type PlanStatus = PlanPhase & { store: Store | null; hasPaymentIssue: boolean };

/** What buying an option would do. `current` and `scheduled` leave nothing to buy. */
type PlanChange = 'subscribe' | 'upgrade' | 'switch' | 'keep' | 'current' | 'scheduled';

function getPaidPhase(plan: Plan, isPeriodOver: boolean): PaidPlanStatus['phase'] {
  if (plan.hasPaymentIssue) return 'payment-issue';
  if (isPeriodOver) return 'verifying';
  if (!plan.willRenew) return 'ending';
  return plan.pendingProductId ? 'changing' : 'renewing';
}

function getPlanPhase(plan: Plan | null, now: Date): PlanPhase {
  if (!plan?.renewsAt || !plan.period || plan.tier === 'free') {
    return { phase: 'free', tier: 'free', productId: null };
  }
  const { tier, period, renewsAt: periodEndsAt } = plan;
  if (getActiveTier(plan, now) === 'free') {
    return { phase: 'lapsed', tier: 'free', productId: null, lapsedTier: tier, periodEndsAt };
  }

  const productId = `${tier}_${period}` as const;
  return {
    phase: getPaidPhase(plan, periodEndsAt <= now),
    tier,
    productId,
    nextProductId: plan.willRenew ? (plan.pendingProductId ?? productId) : null,
    periodEndsAt,
  };
}

export function getPlanStatus(plan: Plan | null, now: Date): PlanStatus {
  return {
    ...getPlanPhase(plan, now),
    store: plan?.subscription?.receipt.store ?? null,
    hasPaymentIssue: plan?.hasPaymentIssue ?? false,
  };
}

export function isBilledByOtherStore(status: PlanStatus, deviceStore: Store): boolean {
  return status.productId !== null && status.store !== null && status.store !== deviceStore;
}

export function canManagePlan(status: PlanStatus, deviceStore: Store): boolean {
  return status.store === deviceStore && (status.productId !== null || status.hasPaymentIssue);
}

/** As in the stores, a higher tier starts at once, and any other option at the renewal. */
export function getPlanChange(status: PlanStatus, productId: PlanProductId): PlanChange {
  if (status.productId === null) return 'subscribe';
  const isNext = productId === status.nextProductId;
  if (productId === status.productId) return isNext ? 'current' : 'keep';
  if (isNext) return 'scheduled';
  const isUpgrade = status.tier === 'basic' && PLAN_OPTIONS[productId].tier === 'premium';
  return isUpgrade ? 'upgrade' : 'switch';
}
