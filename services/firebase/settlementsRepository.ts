import {
  type Firestore,
  getCountFromServer,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  type QueryDocumentSnapshot,
  startAfter,
  where,
} from 'firebase/firestore';

import {
  type SettlementEntry,
  settlementEntrySchema,
  settlementSchema,
  sumTotals,
} from '@/domain/settlement';
import type { PeriodSummary, SettlementOverview } from '@/domain/settlementOverview';

import type { LiveSource } from '../LiveSource';
import { addOrderDetails } from './addOrderDetails';
import { throwActionError } from './convertFirebaseError';
import { combineSources, mapSource } from './deriveSources';
import { createSettlementQueries } from './settlementQueries';
import { watchPagedQuery, watchQuery } from './watchSnapshots';

const EXPORT_PAGE_SIZE = 1_000;

/** Firestore has no listener for sums, so they are repeated after each new entry or settlement. */
export function createSettlementsRepository(firestore: Firestore) {
  return {
    watchOverview(sellerId: string, settlementCount: number): LiveSource<SettlementOverview> {
      const queries = createSettlementQueries(firestore, sellerId);
      const settlementsQuery = queries.querySettlements(orderBy('period', 'desc'));
      const changes = combineSources(
        watchPagedQuery(settlementsQuery, settlementSchema, settlementCount),
        watchQuery(queries.queryLatestEntry(), settlementEntrySchema),
      );

      return mapSource(changes, async ([{ items: settlements, hasMore }, [latestEntry]]) => {
        // The empty string sorts before every period.
        const lastClosedPeriod = settlements[0]?.period ?? '';
        const [openPeriods, unpaidKrw, paidKrw] = await Promise.all([
          queries.sumOpenPeriods(latestEntry?.period ?? '', lastClosedPeriod),
          queries.sumSettlements('pending', lastClosedPeriod),
          queries.sumSettlements('paid', lastClosedPeriod),
        ]);
        const pendingKrw = unpaidKrw + sumTotals(openPeriods).netKrw;
        return { pendingKrw, paidKrw, periods: [...openPeriods, ...settlements], hasMore };
      });
    },

    watchPeriod(sellerId: string, period: string): LiveSource<PeriodSummary> {
      const queries = createSettlementQueries(firestore, sellerId);
      const changes = combineSources(
        watchQuery(queries.querySettlements(where('period', '==', period)), settlementSchema),
        watchQuery(query(queries.queryPeriodEntries(period), limit(1)), settlementEntrySchema),
      );
      return mapSource(
        changes,
        async ([[settlement]]) => settlement ?? queries.sumOpenPeriod(period),
      );
    },

    watchEntries(sellerId: string, period: string, itemCount: number) {
      const source = createSettlementQueries(firestore, sellerId).queryPeriodEntries(period);
      return mapSource(watchPagedQuery(source, settlementEntrySchema, itemCount), async (list) => ({
        ...list,
        items: await addOrderDetails(firestore, sellerId, list.items),
      }));
    },

    async countEntries(sellerId: string, period: string): Promise<number> {
      const source = createSettlementQueries(firestore, sellerId).queryPeriodEntries(period);
      return (await getCountFromServer(source).catch(throwActionError)).data().count;
    },

    /** Passes every entry of `period` to `onPage`, newest first, until `signal` aborts. */
    async readAllEntries(
      sellerId: string,
      period: string,
      { onPage, signal }: { onPage: (entries: SettlementEntry[]) => void; signal: AbortSignal },
    ): Promise<void> {
      const source = createSettlementQueries(firestore, sellerId).queryPeriodEntries(period);
      let cursor: QueryDocumentSnapshot | undefined;
      do {
        const pageQuery = query(
          cursor ? query(source, startAfter(cursor)) : source,
          limit(EXPORT_PAGE_SIZE),
        );
        const { docs } = await getDocsFromServer(pageQuery).catch(throwActionError);
        const entries = docs.map((document) => settlementEntrySchema.parse(document.data()));
        onPage(await addOrderDetails(firestore, sellerId, entries).catch(throwActionError));
        cursor = docs[EXPORT_PAGE_SIZE - 1];
      } while (cursor && !signal.aborted);
    },
  };
}

export type SettlementsRepository = ReturnType<typeof createSettlementsRepository>;
