import dayjs from 'dayjs';

import { getSeoulIsoDate } from '@/domain/dates';
import { addTraffic } from '@/tests/support/server/insightFactories';
import { createProduct } from '@/tests/support/server/productFactories';
import { addSales, type Sale } from '@/tests/support/server/settlementFactories';
import { addBlocks, listBlocks } from '@/tests/support/server/storedDocuments';
import { createSeller } from '@/tests/support/server/userFactories';

import { backdateContext } from '../../seed/seedContext';
import { createSceneContext } from '../sceneAccounts';

const HISTORY_DAY_COUNT = 64;

export const getPastTime = (daysAgo: number) => dayjs().subtract(daysAgo, 'day').toDate();

/** Varies by day, and grows towards today. */
const getDemand = (daysAgo: number) => 12 + ((daysAgo * 37) % 11) - Math.floor(daysAgo / 8);

/** A seller with two months of visits and sales, and taps on a block that no longer exists. */
export async function createVisitedShop(extraSales: Sale[] = []) {
  const context = createSceneContext();
  const seller = await createSeller(context);
  // A recent approval would show its banner over the screen.
  const pastContext = backdateContext(context, HISTORY_DAY_COUNT);
  const [score, guide] = await Promise.all([
    createProduct(pastContext, seller, { title: 'Autumn waltz' }),
    createProduct(pastContext, seller, {
      title: '밤에 배우는 코드 반주, 처음부터 끝까지 함께하는 교재',
    }),
  ]);
  await addBlocks(context, seller.userId, [
    { label: 'New video every Friday', url: 'https://youtube.com/@mira' },
    { label: 'Shop', url: 'https://smartstore.naver.com/mira' },
  ]);
  const blocks = await listBlocks(context, seller.userId);

  const pastDays = Array.from({ length: HISTORY_DAY_COUNT }, (_, daysAgo) => daysAgo);
  const sales = pastDays.map((daysAgo) => ({
    createdAt: getPastTime(daysAgo),
    amountKrw: getDemand(daysAgo) * 3_000,
    productId: daysAgo % 4 === 0 ? guide.id : score.id,
  }));
  await addSales(context, seller.userId, [...sales, ...extraSales]);
  for (const daysAgo of pastDays) {
    const demand = getDemand(daysAgo);
    await addTraffic(context, seller.userId, {
      isoDate: getSeoulIsoDate(getPastTime(daysAgo)),
      visitsBySource: {
        instagram: demand * 5,
        youtube: demand * 2,
        direct: demand,
        kakaotalk: 9,
        naver: 5,
        threads: 3,
        other: 1,
      },
      tapsByBlock: {
        ...Object.fromEntries(
          blocks.map(({ id }, index) => [id, Math.round((demand * 2) / (index + 1))]),
        ),
        deleted: 2,
      },
      tapsBySocialLink: { instagram: 4 },
      viewsByProduct: { [score.id]: demand, [guide.id]: 3 },
    });
  }
  return seller;
}
