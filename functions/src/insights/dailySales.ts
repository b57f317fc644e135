import { AggregateField, type Firestore } from 'firebase-admin/firestore';

import { getSeoulDayRange, getSeoulIsoDate } from '@/domain/dates';
import type { SalesOverview, SalesTotals } from '@/domain/insights';

import { getInsightCollections } from './collections';
import { type DateRange, getExpiryTime, isDayClosed, listIsoDates } from './isoDates';
import type { UserContext } from '../context';
import { getSettlementCollections } from '../settlements/collections';

const NO_SALES: SalesTotals = { netKrw: 0, orderCount: 0 };

async function sumSales(firestore: Firestore, sellerId: string, range: DateRange) {
  const entries = getSettlementCollections(firestore)
    .entries.where('sellerId', '==', sellerId)
    .where('createdAt', '>=', getSeoulDayRange(range.firstDate).start)
    .where('createdAt', '<', getSeoulDayRange(range.lastDate).end);
  const snapshot = await entries
    .aggregate({
      netKrw: AggregateField.sum('netKrw'),
      refundsKrw: AggregateField.sum('refundsKrw'),
      entryCount: AggregateField.count(),
    })
    .get();
  const { netKrw, refundsKrw, entryCount } = snapshot.data();
  if (refundsKrw === 0) return { netKrw, orderCount: entryCount };
  const sales = await entries.where('kind', '==', 'sale').count().get();
  return { netKrw, orderCount: sales.data().count };
}

/** Returns the totals of each of `isoDates`, which are in order, without reading an entry. */
async function sumEachDay({ firestore, userId }: UserContext, isoDates: string[]) {
  const [firstDate, lastDate] = [isoDates[0], isoDates.at(-1)];
  if (!firstDate || !lastDate) return [];
  // For a creator without sales, this one query replaces up to 180.
  const total = await sumSales(firestore, userId, { firstDate, lastDate });
  const isEmpty = total.orderCount === 0 && total.netKrw === 0;
  if (isEmpty || isoDates.length === 1) return isoDates.map((isoDate) => [isoDate, total] as const);

  return Promise.all(
    isoDates.map(async (isoDate) => {
      const day = { firstDate: isoDate, lastDate: isoDate };
      return [isoDate, await sumSales(firestore, userId, day)] as const;
    }),
  );
}

/**
 * Returns the caller's sales on each day of `range`. A closed day is summed once and stored. If
 * concurrent calls overwrite each other's days, a later call sums those days again.
 */
export async function loadDailySales(
  context: UserContext,
  range: DateRange,
): Promise<SalesOverview['days']> {
  const now = context.clock.getCurrentTime();
  const reference = getInsightCollections(context.firestore).salesRollups.doc(context.userId);
  const storedDays = (await reference.get()).data()?.days ?? {};
  const isoDates = listIsoDates(range);
  const missingDates = isoDates.filter((isoDate) => !storedDays[isoDate]);
  const days = { ...storedDays, ...Object.fromEntries(await sumEachDay(context, missingDates)) };

  if (missingDates.some((isoDate) => isDayClosed(isoDate, now))) {
    const retainedDays = Object.entries(days).filter(
      ([isoDate]) => isDayClosed(isoDate, now) && getExpiryTime(isoDate) > now,
    );
    const expiresAt = getExpiryTime(getSeoulIsoDate(now));
    await reference.set({ days: Object.fromEntries(retainedDays), expiresAt });
  }
  return isoDates.map((isoDate) => ({ isoDate, ...(days[isoDate] ?? NO_SALES) }));
}
