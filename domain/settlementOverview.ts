import { getSettlementPeriod } from './dates';
import { type Settlement, type SettlementTotals, ZERO_TOTALS } from './settlement';

/** A settlement, or the running totals of a period that is not closed. */
export type PeriodSummary = SettlementTotals & Pick<Settlement, 'period' | 'paidAt'>;

export interface SettlementOverview {
  pendingKrw: number;
  paidKrw: number;
  /** Newest first. A month without entries is absent. */
  periods: PeriodSummary[];
  hasMore: boolean;
}

export function summarizeOpenPeriod(period: string, totals: SettlementTotals): PeriodSummary {
  return { ...totals, period, paidAt: null };
}

export function getPeriodStatus({ period, paidAt }: PeriodSummary, now: Date) {
  if (paidAt) return 'paid';
  return period >= getSettlementPeriod(now) ? 'inProgress' : 'pending';
}

/** Starts `periods` with the current month, also before its first sale. */
export function includeCurrentPeriod(periods: PeriodSummary[], now: Date): PeriodSummary[] {
  const currentPeriod = getSettlementPeriod(now);
  if (periods.some(({ period }) => period >= currentPeriod)) return periods;
  return [summarizeOpenPeriod(currentPeriod, ZERO_TOTALS), ...periods];
}
