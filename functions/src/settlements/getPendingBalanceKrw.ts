import { AggregateField, type Query } from 'firebase-admin/firestore';

import { getSettlementCollections } from './collections';
import type { ServerContext } from '../context';

async function sumNetKrw(query: Query): Promise<number> {
  const snapshot = await query.aggregate({ netKrw: AggregateField.sum('netKrw') }).get();
  return snapshot.data().netKrw;
}

/**
 * Returns the unpaid settlements plus the periods that are not closed. It is computed as earned
 * less paid, which does not change while a period closes. Call it outside a transaction.
 */
export async function getPendingBalanceKrw(
  { firestore }: Pick<ServerContext, 'firestore'>,
  sellerId: string,
): Promise<number> {
  const { entries, settlements } = getSettlementCollections(firestore);
  const [earnedKrw, paidKrw] = await Promise.all([
    sumNetKrw(entries.where('sellerId', '==', sellerId)),
    sumNetKrw(settlements.where('sellerId', '==', sellerId).where('status', '==', 'paid')),
  ]);
  return earnedKrw - paidKrw;
}
