import {
  collection,
  type Firestore,
  getAggregateFromServer,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  type QueryConstraint,
  sum,
  where,
} from 'firebase/firestore';

import {
  type Settlement,
  settlementEntrySchema,
  settlementTotalsSchema,
} from '@/domain/settlement';
import { type PeriodSummary, summarizeOpenPeriod } from '@/domain/settlementOverview';

/** The queries and sums over the entries and settlements of `sellerId`. */
export function createSettlementQueries(firestore: Firestore, sellerId: string) {
  const sellerFilter = where('sellerId', '==', sellerId);

  function querySettlements(...constraints: QueryConstraint[]) {
    return query(collection(firestore, 'settlements'), sellerFilter, ...constraints);
  }

  function queryEntries(...constraints: QueryConstraint[]) {
    return query(collection(firestore, 'settlementEntries'), sellerFilter, ...constraints);
  }

  function queryLatestEntry(...filters: QueryConstraint[]) {
    const ordering = [orderBy('period', 'desc'), orderBy('createdAt', 'desc')];
    return queryEntries(...filters, ...ordering, limit(1));
  }

  function queryPeriodEntries(period: string) {
    return queryEntries(where('period', '==', period), orderBy('createdAt', 'desc'));
  }

  async function sumOpenPeriod(period: string): Promise<PeriodSummary> {
    const snapshot = await getAggregateFromServer(queryEntries(where('period', '==', period)), {
      grossKrw: sum('grossKrw'),
      commissionKrw: sum('commissionKrw'),
      refundsKrw: sum('refundsKrw'),
      netKrw: sum('netKrw'),
    });
    return summarizeOpenPeriod(period, settlementTotalsSchema.parse(snapshot.data()));
  }

  /** Sums `period`, and each earlier period with entries that follows `lastClosedPeriod`. */
  async function sumOpenPeriods(
    period: string,
    lastClosedPeriod: string,
  ): Promise<PeriodSummary[]> {
    if (period <= lastClosedPeriod) return [];
    const [summary, { docs }] = await Promise.all([
      sumOpenPeriod(period),
      getDocsFromServer(queryLatestEntry(where('period', '<', period))),
    ]);
    if (!docs[0]) return [summary];
    const previousPeriod = settlementEntrySchema.parse(docs[0].data()).period;
    return [summary, ...(await sumOpenPeriods(previousPeriod, lastClosedPeriod))];
  }

  /** `lastClosedPeriod` excludes a period that closes meanwhile, which counts as open. */
  async function sumSettlements(status: Settlement['status'], lastClosedPeriod: string) {
    const source = querySettlements(
      where('status', '==', status),
      where('period', '<=', lastClosedPeriod),
    );
    return (await getAggregateFromServer(source, { netKrw: sum('netKrw') })).data().netKrw;
  }

  return {
    querySettlements,
    queryLatestEntry,
    queryPeriodEntries,
    sumOpenPeriod,
    sumOpenPeriods,
    sumSettlements,
  };
}
