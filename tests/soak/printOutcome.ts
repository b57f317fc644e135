import type { Outcome } from './readOutcome';

function countByName(names: string[]): Record<string, number> {
  const counts: Record<string, number> = {};
  for (const name of names.sort()) counts[name] = (counts[name] ?? 0) + 1;
  return counts;
}

/** Shows which paths the run has covered. */
export function printOutcome(outcome: Outcome, faultCounts: Record<string, number>): void {
  const { checkouts, orders, ledgerBalanceKrw } = outcome;
  console.table({
    ...faultCounts,
    ...countByName(checkouts.map(({ failure, status }) => `checkouts: ${failure ?? status}`)),
    ...countByName(orders.map(({ productType }) => `orders: ${productType}`)),
    'orders with a code': orders.filter(({ redemption }) => redemption !== null).length,
    'refunded orders': orders.filter(({ refund }) => refund !== null).length,
    ledgerBalanceKrw,
  });
}
