import type { TrafficSource } from '@/domain/insights';
import type { PublishedPage } from '@/domain/publishedPage';
import type { ServerContext } from '@/functions/src/context';
import { getCollections } from '@/functions/src/firestore/collections';
import type { Traffic } from '@/functions/src/insights/collections';
import {
  getDateRanges,
  listIsoDates,
  RETENTION_DAY_COUNT,
} from '@/functions/src/insights/isoDates';
import { incrementTraffic } from '@/functions/src/insights/traffic';

type Shares = [key: string, share: number][];

const SOURCE_SHARES: [TrafficSource, number][] = [
  ['instagram', 0.41],
  ['youtube', 0.27],
  ['kakaotalk', 0.11],
  ['direct', 0.09],
  ['naver', 0.05],
  ['tiktok', 0.03],
  ['google', 0.02],
  ['other', 0.01],
];

/** From Sunday. A new video appears every Friday. */
const WEEKDAY_FACTORS = [1.15, 0.85, 0.8, 0.85, 0.9, 1.5, 1.35];

/** Varies each share by up to a third, in the same way on every run. */
function distributeCount(total: number, shares: Shares, dayIndex: number) {
  const counts = shares.map(([key, share], index) => {
    const variation = 1 + Math.sin(dayIndex * 2.4 + index * 1.7) / 3;
    return [key, Math.round(total * share * variation)] as const;
  });
  return Object.fromEntries(counts.filter(([, count]) => count > 0));
}

/** The first key has `firstShare`, and each later key has less. */
function getDecreasingShares(keys: string[], firstShare: number): Shares {
  return keys.map((key, index) => [key, firstShare / (1 + index * 0.6)]);
}

function createDayTraffic(page: PublishedPage, isoDate: string, dayIndex: number): Traffic {
  const visitCount = (40 + dayIndex * 0.5) * (WEEKDAY_FACTORS[new Date(isoDate).getUTCDay()] ?? 1);
  const distribute = (shares: Shares) => distributeCount(visitCount, shares, dayIndex);
  const tappedBlocks = page.blocks.filter(
    ({ kind, startsAt }) => (kind === 'link' || kind === 'product') && !startsAt,
  );
  const blockIds = tappedBlocks.map(({ id }) => id);
  const productIds = page.blocks.flatMap((block) =>
    block.kind === 'product' ? block.productId : [],
  );
  return {
    visitsBySource: distribute(SOURCE_SHARES),
    tapsByBlock: distribute(getDecreasingShares(blockIds, 0.05)),
    tapsBySocialLink: distribute(getDecreasingShares(Object.keys(page.socialLinks), 0.016)),
    viewsByProduct: distribute(getDecreasingShares(productIds, 0.055)),
  };
}

/** One write a day, for the longest range and the range before it. The page must be published. */
export async function seedTraffic({ firestore, clock }: ServerContext, handle: string) {
  const page = (await getCollections(firestore).publishedPages.doc(handle).get()).data();
  if (!page) throw new Error(`The page with handle ${handle} is not published.`);
  const { range } = getDateRanges(clock.getCurrentTime(), RETENTION_DAY_COUNT);
  await Promise.all(
    listIsoDates(range).map((isoDate, dayIndex) =>
      incrementTraffic(firestore, { ownerId: page.ownerId, isoDate }, [
        createDayTraffic(page, isoDate, dayIndex),
      ]),
    ),
  );
}
