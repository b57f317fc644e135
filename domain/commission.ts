import { MONTHS_PER_PERIOD, PLAN_OPTIONS, type PlanProductId } from './billing';
import type { PlanTier } from './plan';

const BASIS_POINTS_PER_UNIT = 10_000;

const COMMISSION_BASIS_POINTS: Record<PlanTier, number> = { free: 1_000, basic: 700, premium: 0 };

export interface CommissionSplit {
  amountKrw: number;
  commissionRate: number;
  commissionKrw: number;
  netKrw: number;
}

export function getCommissionRate(tier: PlanTier): number {
  return COMMISSION_BASIS_POINTS[tier] / BASIS_POINTS_PER_UNIT;
}

/** Multiplies in basis points, because 0.07 has no exact binary representation. */
export function calculateCommission(amountKrw: number, tier: PlanTier): CommissionSplit {
  const commissionKrw = Math.round(
    (amountKrw * COMMISSION_BASIS_POINTS[tier]) / BASIS_POINTS_PER_UNIT,
  );
  return {
    amountKrw,
    commissionRate: getCommissionRate(tier),
    commissionKrw,
    netKrw: amountKrw - commissionKrw,
  };
}

export function formatCommissionRate(commissionRate: number): string {
  return `${Math.round(commissionRate * 100)}%`;
}

/**
 * Compares an option with the Free plan over one month's sales. `priceKrw` is the store's price
 * for the option's whole period. `netSavingsKrw` is negative if the option costs more than it saves.
 */
export function calculatePlanSavings(grossKrw: number, productId: PlanProductId, priceKrw: number) {
  const { tier, period } = PLAN_OPTIONS[productId];
  const commissionSavingsKrw =
    calculateCommission(grossKrw, 'free').commissionKrw -
    calculateCommission(grossKrw, tier).commissionKrw;
  const monthlyPriceKrw = Math.round(priceKrw / MONTHS_PER_PERIOD[period]);
  return {
    commissionSavingsKrw,
    monthlyPriceKrw,
    netSavingsKrw: commissionSavingsKrw - monthlyPriceKrw,
  };
}
