import { randomUUID } from 'node:crypto';

import { purchaseProduct } from '@/dev/fakes/payment/purchaseProduct';
import { INSIGHT_DAY_COUNTS, type InsightDayCount } from '@/domain/insights';
import { getInsightCollections } from '@/functions/src/insights/collections';
import { MAX_CONCURRENT_DAY_COUNT } from '@/functions/src/insights/dayRollups';
import { callAction } from '@/tests/support/server/callAction';
import { createTestContext } from '@/tests/support/server/createTestContext';
import { addTraffic } from '@/tests/support/server/insightFactories';
import { createProduct } from '@/tests/support/server/productFactories';
import { createSeller, createUser, type TestSeller } from '@/tests/support/server/userFactories';

import { createMember } from '../memberships/createMember';

const TODAY = '2027-04-30';
const context = createTestContext();
let seller: TestSeller;

function setDay(isoDate: string): void {
  context.clock.setCurrentTime(new Date(`${isoDate}T12:00+09:00`));
}

function getInsights(dayCount: InsightDayCount = 7) {
  return callAction(context, seller, 'getInsights', { dayCount });
}

function addCounts(isoDate: string, traffic: Parameters<typeof addTraffic>[2]) {
  return addTraffic(context, seller.userId, { isoDate, ...traffic });
}

async function buyProduct(productId: string, isoDate: string): Promise<void> {
  setDay(isoDate);
  await purchaseProduct(context, { buyerId: (await createUser(context)).userId, productId });
  setDay(TODAY);
}

beforeEach(async () => {
  setDay(TODAY);
  seller = await createSeller(context);
});

test.each(INSIGHT_DAY_COUNTS)('the range of %i days has each day', async (dayCount) => {
  expect((await getInsights(dayCount)).days).toHaveLength(dayCount);
});

test('each day has its own visits and taps', async () => {
  await addCounts('2027-04-24', { visitsBySource: { x: 2, direct: 1 }, tapsByBlock: { shop: 4 } });
  await addCounts(TODAY, { visitsBySource: { x: 5 } });

  const { days } = await getInsights();

  expect(days.map(({ visitCount }) => visitCount)).toEqual([3, 0, 0, 0, 0, 0, 5]);
  expect(days.map(({ tapCount }) => tapCount)).toEqual([4, 0, 0, 0, 0, 0, 0]);
});

test('sources are summed over the range, most visits first', async () => {
  await addCounts('2027-04-23', { visitsBySource: { google: 50 } });
  await addCounts('2027-04-24', { visitsBySource: { instagram: 3, youtube: 2 } });
  await addCounts(TODAY, { visitsBySource: { youtube: 2 } });

  expect((await getInsights()).sources).toEqual([
    { source: 'youtube', visitCount: 4 },
    { source: 'instagram', visitCount: 3 },
  ]);
});

test('blocks and social icons are listed with their taps', async () => {
  await addCounts(TODAY, { tapsByBlock: { shop: 1, video: 2 }, tapsBySocialLink: { email: 3 } });

  expect(await getInsights()).toMatchObject({
    blocks: [
      { blockId: 'video', tapCount: 2 },
      { blockId: 'shop', tapCount: 1 },
    ],
    socialLinks: [{ platform: 'email', tapCount: 3 }],
  });
});

test('the editor gets the taps of 30 days', async () => {
  for (const isoDate of ['2027-03-31', '2027-04-01', TODAY]) {
    await addCounts(isoDate, { tapsByBlock: { shop: 2 } });
  }

  expect(await callAction(context, seller, 'getBlockTaps', {})).toEqual([
    { blockId: 'shop', tapCount: 4 },
  ]);
});

test('a day that was open at an earlier call gets its later counts', async () => {
  await getInsights();
  await addCounts(TODAY, { visitsBySource: { x: 5 } });
  setDay('2027-05-01');

  expect((await getInsights()).totals.visitCount).toBe(5);
});

test('a call that fails on its last day keeps the earlier days', async () => {
  const createdAt = context.clock.getCurrentTime();
  await context.firestore.collection('orders').add({ sellerId: seller.userId, createdAt });

  await expect(getInsights(30)).rejects.toThrow('productId');

  const { dayRollups } = getInsightCollections(context.firestore);
  const { size } = await dayRollups.where('ownerId', '==', seller.userId).get();
  expect(size).toBeGreaterThanOrEqual(30 - MAX_CONCURRENT_DAY_COUNT);
});

test('a product’s conversion rate is its orders per view', async () => {
  const { id, title } = await createProduct(context, seller);
  await addCounts('2027-04-28', { viewsByProduct: { [id]: 8 } });
  await buyProduct(id, '2027-04-28');
  await buyProduct(id, TODAY);

  expect((await getInsights()).products).toMatchObject([
    { productId: id, title, viewCount: 8, orderCount: 2, conversionRate: 0.25 },
  ]);
});

test('an order from before the first counted visit is no conversion', async () => {
  const { id } = await createProduct(context, seller);
  await buyProduct(id, '2027-04-28');
  await addCounts(TODAY, { viewsByProduct: { [id]: 1 } });

  expect((await getInsights()).products).toMatchObject([{ orderCount: 1, conversionRate: 0 }]);
});

test('a conversion rate is at most 1', async () => {
  const { id } = await createProduct(context, seller);
  await addCounts(TODAY, { viewsByProduct: { [id]: 1 } });
  await buyProduct(id, TODAY);
  await buyProduct(id, TODAY);

  expect((await getInsights()).products).toMatchObject([{ conversionRate: 1 }]);
});

test('a product without views has no conversion rate', async () => {
  await buyProduct((await createProduct(context, seller)).id, TODAY);

  expect((await getInsights()).products).toMatchObject([{ orderCount: 1, conversionRate: null }]);
});

test('a renewal is an order and no conversion', async () => {
  const member = await createMember();
  await member.runJobOn('2027-02-28');
  const viewsByProduct = { [member.product.id]: 4 };
  await addTraffic(member.context, member.seller.userId, { viewsByProduct });

  const { products } = await callAction(member.context, member.seller, 'getInsights', {
    dayCount: 7,
  });

  expect(products).toMatchObject([{ orderCount: 1, renewalCount: 1, conversionRate: 0 }]);
});

test('a day with 200 blocks and 1,000 products takes under a tenth of a document', async () => {
  const createCounts = (length: number) =>
    Object.fromEntries(Array.from({ length }, () => [randomUUID(), 1_000_000]));
  await addCounts('2027-04-29', {
    tapsByBlock: createCounts(200),
    viewsByProduct: createCounts(1_000),
  });

  await getInsights();

  const rollup = await context.firestore.doc(`dayRollups/${seller.userId}_2027-04-29`).get();
  expect(Object.keys(rollup.get('viewsByProduct') as object)).toHaveLength(1_000);
  expect(JSON.stringify(rollup.data()).length).toBeLessThan(100_000);
});

test('products beyond the first 100 are only counted', async () => {
  const productIds = Array.from({ length: 103 }, (_, index) => `product-${index}`);
  await addCounts(TODAY, { viewsByProduct: Object.fromEntries(productIds.map((id) => [id, 1])) });

  expect((await getInsights()).omittedProductCount).toBe(3);
});
