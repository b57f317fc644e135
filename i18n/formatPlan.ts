import { PLAN_OPTIONS, type PlanProductId } from '@/domain/billing';
import { formatCommissionRate, getCommissionRate } from '@/domain/commission';
import { formatSeoulDate } from '@/domain/dates';
import type { Language } from '@/domain/language';
import type { PlanTier } from '@/domain/plan';
import type { PlanStatus } from '@/domain/planStatus';

import type { Translate } from './createTranslator';

/** "Premium monthly" */
export function formatPlanOption(translate: Translate, productId: PlanProductId): string {
  const { tier, period } = PLAN_OPTIONS[productId];
  return translate(`plan.${period}Option`, { tier: translate(`sell.${tier}`) });
}

/** "7% commission" */
export function formatPlanRate(translate: Translate, tier: PlanTier): string {
  return translate('plan.rate', { rate: formatCommissionRate(getCommissionRate(tier)) });
}

/** "Renews 3 Feb 2027". Returns `null` for an account that never had a paid plan. */
export function formatPlanStatus(translate: Translate, language: Language, status: PlanStatus) {
  if (status.phase === 'free') return null;
  const date = formatSeoulDate(status.periodEndsAt, language);
  if (status.phase === 'lapsed') {
    return translate('plan.lapsed', { tier: translate(`sell.${status.lapsedTier}`), date });
  }
  const option = formatPlanOption(translate, status.nextProductId ?? status.productId);
  return translate(`plan.${status.phase}`, { option, date });
}
