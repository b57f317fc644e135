import type { ActionInput } from '@/domain/actions';
import { type Insights, trafficSourceSchema } from '@/domain/insights';
import { socialPlatformSchema } from '@/domain/socialLinks';

import type { Counts } from './collections';
import { getTrafficTotals, mergeTraffic } from './counts';
import { loadDayRollups } from './dayRollups';
import { rankBlocks } from './getBlockTaps';
import { loadOverview } from './getSalesOverview';
import { getDateRanges, listIsoDates } from './isoDates';
import { rankProducts } from './rankProducts';
import type { UserContext } from '../context';

/** Highest count first, without the keys whose count is zero. */
function rankKeys<Key extends string>(keys: Key[], counts: Counts) {
  return keys
    .map((key) => ({ key, count: counts[key] ?? 0 }))
    .filter(({ count }) => count > 0)
    .sort((a, b) => b.count - a.count);
}

export async function getInsights(
  context: UserContext,
  { dayCount }: ActionInput<'getInsights'>,
): Promise<Insights> {
  const ranges = getDateRanges(context.clock.getCurrentTime(), dayCount);
  const [overview, rollups] = await Promise.all([
    loadOverview(context, ranges),
    loadDayRollups(context, listIsoDates(ranges.range)),
  ]);
  const traffic = mergeTraffic(rollups);
  const sumDayTraffic = (isoDate: string) =>
    getTrafficTotals(mergeTraffic(rollups.filter((rollup) => rollup.isoDate === isoDate)));

  return {
    days: overview.days.map((day) => ({ ...day, ...sumDayTraffic(day.isoDate) })),
    // The overview's aggregate can include a beacon that arrived after the shards were read.
    totals: { ...overview.totals, ...getTrafficTotals(traffic) },
    previousTotals: overview.previousTotals,
    sources: rankKeys(trafficSourceSchema.options, traffic.visitsBySource).map(
      ({ key, count }) => ({ source: key, visitCount: count }),
    ),
    blocks: rankBlocks(rollups),
    socialLinks: rankKeys(socialPlatformSchema.options, traffic.tapsBySocialLink).map(
      ({ key, count }) => ({ platform: key, tapCount: count }),
    ),
    ...(await rankProducts(context.firestore, rollups)),
  };
}
