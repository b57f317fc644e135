import { type BlockTaps, OVERVIEW_DAY_COUNT } from '@/domain/insights';

import type { Traffic } from './collections';
import { mergeCounts } from './counts';
import { loadDayRollups } from './dayRollups';
import { getDateRanges, isDayClosed, listIsoDates } from './isoDates';
import { readTraffic } from './traffic';
import type { UserContext } from '../context';

export function rankBlocks(days: Traffic[]): BlockTaps {
  return [...mergeCounts(days.map(({ tapsByBlock }) => tapsByBlock))]
    .map(([blockId, tapCount]) => ({ blockId, tapCount }))
    .sort((a, b) => b.tapCount - a.tapCount);
}

export async function getBlockTaps(context: UserContext): Promise<BlockTaps> {
  const { firestore, clock, userId: ownerId } = context;
  const now = clock.getCurrentTime();
  const isoDates = listIsoDates(getDateRanges(now, OVERVIEW_DAY_COUNT).range);
  const closedDates = isoDates.filter((isoDate) => isDayClosed(isoDate, now));
  const openDates = isoDates.filter((isoDate) => !isDayClosed(isoDate, now));
  const [closedDays, openDays] = await Promise.all([
    loadDayRollups(context, closedDates),
    // The rollup of an open day would also read its orders.
    Promise.all(openDates.map((isoDate) => readTraffic(firestore, { ownerId, isoDate }))),
  ]);
  return rankBlocks([...closedDays, ...openDays]);
}
