import type { SalesOverview } from '@/domain/insights';

/** Whether there was a visit, a tap, an order or a refund. */
export function hasActivity({ totals }: SalesOverview): boolean {
  return Object.values(totals).some((total) => total !== 0);
}
