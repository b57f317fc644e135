import { sumTotals } from '@/domain/settlement';
import { callAction } from '@/tests/support/server/callAction';
import { createTestContext } from '@/tests/support/server/createTestContext';
import { addTraffic } from '@/tests/support/server/insightFactories';
import {
  addReleasedSale,
  addSales,
  closePeriods,
  listSettlements,
} from '@/tests/support/server/settlementFactories';
import { createUser, type TestUser } from '@/tests/support/server/userFactories';

const context = createTestContext();
let seller: TestUser;

function createTime(seoulTime: string): Date {
  return new Date(`${seoulTime}+09:00`);
}

/** By default the range is 1 to 30 April, and the previous range 2 to 31 March. */
function getOverview(seoulTime = '2027-04-30T12:00') {
  context.clock.setCurrentTime(createTime(seoulTime));
  return callAction(context, seller, 'getSalesOverview', {});
}

async function listActiveDays(seoulTime?: string) {
  return (await getOverview(seoulTime)).days.filter(({ netKrw }) => netKrw !== 0);
}

function addSalesAt(...seoulTimes: string[]) {
  const sales = seoulTimes.map((seoulTime) => ({ createdAt: createTime(seoulTime) }));
  return addSales(context, seller.userId, sales);
}

beforeEach(async () => {
  seller = await createUser(context);
});

test('a new creator has 30 days of zeros that end today', async () => {
  const { days, totals } = await getOverview();

  expect(days).toHaveLength(30);
  expect(days.at(-1)).toEqual({ isoDate: '2027-04-30', netKrw: 0, orderCount: 0 });
  expect(totals).toEqual({ netKrw: 0, orderCount: 0, visitCount: 0, tapCount: 0 });
});

test('a sale counts on its day in Seoul', async () => {
  await addSalesAt('2027-04-10T23:59:59.999', '2027-04-11T00:00', '2027-04-11T08:59');

  expect(await listActiveDays()).toEqual([
    { isoDate: '2027-04-10', netKrw: 18_000, orderCount: 1 },
    { isoDate: '2027-04-11', netKrw: 36_000, orderCount: 2 },
  ]);
});

test('a refund is subtracted on its own day, and is no order', async () => {
  await addSales(context, seller.userId, [
    { createdAt: createTime('2027-04-10T10:00'), refundedAt: createTime('2027-04-12T10:00') },
  ]);

  expect(await listActiveDays()).toEqual([
    { isoDate: '2027-04-10', netKrw: 18_000, orderCount: 1 },
    { isoDate: '2027-04-12', netKrw: -18_000, orderCount: 0 },
  ]);
});

test('net sales over a month equal its settlement, with an order of version 0.2.0', async () => {
  await addReleasedSale(context, seller.userId, { createdAt: createTime('2027-04-01T00:00') });
  await addSales(context, seller.userId, [
    { createdAt: createTime('2027-03-20T10:00'), refundedAt: createTime('2027-04-02T10:00') },
    { createdAt: createTime('2027-04-02T11:00'), amountKrw: 1_005 },
    { createdAt: createTime('2027-04-30T11:00'), amountKrw: 33_333, tier: 'basic' },
  ]);
  await closePeriods(context, seller.userId, ['2027-04']);

  const { totals } = await getOverview();

  expect(totals).toMatchObject({ netKrw: 31_904, orderCount: 3 });
  expect(sumTotals(await listSettlements(context, seller.userId)).netKrw).toBe(31_904);
});

test('the previous totals cover the 30 days before the range', async () => {
  await addSalesAt('2027-03-01T23:59', '2027-03-02T00:00', '2027-03-31T23:59', '2027-04-01T00:00');
  for (const isoDate of ['2027-03-01', '2027-03-02', '2027-03-31', '2027-04-01']) {
    await addTraffic(context, seller.userId, { isoDate, visitsBySource: { direct: 5 } });
  }

  expect((await getOverview()).previousTotals).toEqual({
    netKrw: 36_000,
    orderCount: 2,
    visitCount: 10,
    tapCount: 0,
  });
});

test('taps are those of the blocks and of the social icons', async () => {
  const taps = { tapsByBlock: { shop: 3 }, tapsBySocialLink: { x: 2 } };
  await addTraffic(context, seller.userId, { isoDate: '2027-04-30', ...taps });

  expect((await getOverview()).totals.tapCount).toBe(5);
});

test('another creator’s sales and visits are left out', async () => {
  await addSales(context, 'other', [{ createdAt: createTime('2027-04-30T10:00') }]);
  await addTraffic(context, 'other', { isoDate: '2027-04-30', visitsBySource: { direct: 1 } });

  expect((await getOverview()).totals).toMatchObject({ netKrw: 0, visitCount: 0 });
});

test('a sale after an earlier call of the same day appears', async () => {
  await getOverview();
  await addSalesAt('2027-04-30T13:00');

  expect((await getOverview('2027-04-30T14:00')).totals.netKrw).toBe(18_000);
});

test('a sale that commits just after midnight still counts for its day', async () => {
  await getOverview('2027-04-30T00:00:01');
  await addSalesAt('2027-04-29T23:59:59');

  expect(await listActiveDays()).toMatchObject([{ isoDate: '2027-04-29' }]);
});

test('a closed day is not summed again', async () => {
  const [orderId] = await addSalesAt('2027-04-10T10:00');
  await getOverview();
  await context.firestore.doc(`settlementEntries/${orderId}_sale`).delete();

  expect((await getOverview()).totals.netKrw).toBe(18_000);
});

test('the rollup drops the days that no range includes', async () => {
  await getOverview();

  await getOverview('2028-04-30T12:00');

  const rollup = await context.firestore.doc(`salesRollups/${seller.userId}`).get();
  expect(Object.keys(rollup.get('days') as object)).toHaveLength(59);
});
