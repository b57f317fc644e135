import { OVERVIEW_DAY_COUNT, type SalesOverview } from '@/domain/insights';

import { sumNumbers } from './counts';
import { loadDailySales } from './dailySales';
import { type DateRange, getDateRanges } from './isoDates';
import { sumTraffic } from './traffic';
import type { UserContext } from '../context';

function sumDays(days: SalesOverview['days']) {
  return {
    netKrw: sumNumbers(days.map(({ netKrw }) => netKrw)),
    orderCount: sumNumbers(days.map(({ orderCount }) => orderCount)),
  };
}

export async function loadOverview(
  context: UserContext,
  { range, previousRange }: { range: DateRange; previousRange: DateRange },
): Promise<SalesOverview> {
  const { firestore, userId } = context;
  const [allDays, traffic, previousTraffic] = await Promise.all([
    loadDailySales(context, { firstDate: previousRange.firstDate, lastDate: range.lastDate }),
    sumTraffic(firestore, userId, range),
    sumTraffic(firestore, userId, previousRange),
  ]);
  const days = allDays.filter(({ isoDate }) => isoDate >= range.firstDate);
  const previousDays = allDays.filter(({ isoDate }) => isoDate < range.firstDate);
  return {
    days,
    totals: { ...sumDays(days), ...traffic },
    previousTotals: { ...sumDays(previousDays), ...previousTraffic },
  };
}

export function getSalesOverview(context: UserContext): Promise<SalesOverview> {
  return loadOverview(context, getDateRanges(context.clock.getCurrentTime(), OVERVIEW_DAY_COUNT));
}
