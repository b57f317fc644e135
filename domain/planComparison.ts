import { PLAN_OPTIONS, type PlanProductId } from './billing';
import { calculatePlanSavings, getCommissionRate } from './commission';

export const COMPARISON_DAY_COUNT = 30;

const BREAK_EVEN_STEP_KRW = 1_000;

interface PricedOption {
  productId: PlanProductId;
  priceKrw: number | null;
}

/** The one fact that the Plan screen leads with. Each amount is positive or zero. */
export interface PlanAdvice {
  /** `no-sales` and `below-break-even` give the monthly sales from which the option pays off. */
  kind: 'saves' | 'costs' | 'no-sales' | 'below-break-even';
  productId: PlanProductId;
  amountKrw: number;
  salesKrw: number;
}

/** Refunds of earlier months' orders can exceed the sales. */
export function getUnrefundedSalesKrw(totals: { grossKrw: number; refundsKrw: number }): number {
  return Math.max(totals.grossKrw - totals.refundsKrw, 0);
}

function calculateBreakEvenKrw(productId: PlanProductId, monthlyPriceKrw: number): number {
  const savedRate = getCommissionRate('free') - getCommissionRate(PLAN_OPTIONS[productId].tier);
  const salesKrw = Math.round(monthlyPriceKrw / savedRate);
  return Math.ceil(salesKrw / BREAK_EVEN_STEP_KRW) * BREAK_EVEN_STEP_KRW;
}

/** Returns `null` for an option that is not priced in won. */
function compareWithFreePlan({ productId, priceKrw }: PricedOption, salesKrw: number) {
  if (priceKrw === null) return null;
  const { netSavingsKrw, monthlyPriceKrw } = calculatePlanSavings(salesKrw, productId, priceKrw);
  return {
    productId,
    netSavingsKrw,
    breakEvenKrw: calculateBreakEvenKrw(productId, monthlyPriceKrw),
  };
}

/**
 * What `option` would have saved against `currentOption`, or against Free without one. Negative if
 * it would have cost more. Returns `null` where there is nothing to compare.
 */
export function calculateSwitchSavingsKrw(
  option: PricedOption,
  currentOption: PricedOption | undefined,
  salesKrw: number,
): number | null {
  if (salesKrw === 0 || option.productId === currentOption?.productId) return null;
  const comparison = compareWithFreePlan(option, salesKrw);
  const baseline = currentOption && compareWithFreePlan(currentOption, salesKrw);
  return comparison && comparison.netSavingsKrw - (baseline?.netSavingsKrw ?? 0);
}

/**
 * Judges the current option, or on the Free plan the monthly ones, because one month's sales do
 * not justify a year's commitment.
 */
export function getPlanAdvice(
  options: PricedOption[],
  salesKrw: number,
  currentProductId: PlanProductId | null,
): PlanAdvice | null {
  const [best] = options
    .filter(({ productId }) =>
      currentProductId
        ? productId === currentProductId
        : PLAN_OPTIONS[productId].period === 'monthly',
    )
    .flatMap((option) => compareWithFreePlan(option, salesKrw) ?? [])
    .sort((first, second) => second.netSavingsKrw - first.netSavingsKrw);
  if (!best) return null;

  const { productId, netSavingsKrw, breakEvenKrw } = best;
  const basis = { productId, salesKrw };
  if (salesKrw === 0) return { ...basis, kind: 'no-sales', amountKrw: breakEvenKrw };
  if (netSavingsKrw >= 0) return { ...basis, kind: 'saves', amountKrw: netSavingsKrw };
  if (currentProductId) return { ...basis, kind: 'costs', amountKrw: -netSavingsKrw };
  return { ...basis, kind: 'below-break-even', amountKrw: breakEvenKrw };
}
