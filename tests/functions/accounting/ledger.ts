import { sumTotals } from '@/domain/settlement';
import type { Caller } from '@/functions/src/actions/runAction';
import type { ServerContext } from '@/functions/src/context';
import { getSettlementCollections } from '@/functions/src/settlements/collections';
import { getPendingBalanceKrw } from '@/functions/src/settlements/getPendingBalanceKrw';

export async function readLedger({ firestore }: ServerContext) {
  const collections = getSettlementCollections(firestore);
  const [entries, settlements, payouts] = await Promise.all([
    collections.entries.get(),
    collections.settlements.get(),
    collections.payouts.get(),
  ]);
  return {
    entries: entries.docs.map((snapshot) => snapshot.data()),
    settlements: settlements.docs.map((snapshot) => snapshot.data()),
    payouts: payouts.docs.map((snapshot) => snapshot.data()),
  };
}

/** What the sellers have been paid, what they are owed, and the commission. */
export async function getLedgerBalanceKrw(context: ServerContext, sellers: Caller[]) {
  const { entries, payouts } = await readLedger(context);
  const pendingBalances = await Promise.all(
    sellers.map(({ userId }) => getPendingBalanceKrw(context, userId)),
  );
  const amounts = [...payouts.map(({ amountKrw }) => amountKrw), ...pendingBalances];
  return amounts.reduce((sum, amountKrw) => sum + amountKrw, sumTotals(entries).commissionKrw);
}
