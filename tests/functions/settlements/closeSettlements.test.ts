import * as logger from 'firebase-functions/logger';

import { getCollections } from '@/functions/src/firestore/collections';
import { closeSettlements } from '@/functions/src/settlements/closeSettlements';
import { getPendingBalanceKrw } from '@/functions/src/settlements/getPendingBalanceKrw';

import { createEmptyTestContext } from '../../support/server/createEmptyTestContext';
import type { TestContext } from '../../support/server/createTestContext';
import {
  addReleasedSale,
  addSales,
  listSettlements,
  type Sale,
} from '../../support/server/settlementFactories';

jest.mock('firebase-functions/logger');

const JANUARY_SALE = { createdAt: '2027-01-15T00:00:00Z' };
const FEBRUARY_SALE = { createdAt: '2027-02-15T00:00:00Z' };
/** 01:00 on 1 February in Seoul. */
const JANUARY_CLOSING_TIME = '2027-01-31T16:00:00Z';
const FEBRUARY_CLOSING_TIME = '2027-02-28T16:00:00Z';

async function createSales(sales: Sale[]) {
  const context = await createEmptyTestContext();
  return { context, orderIds: await addSales(context, 'mira', sales) };
}

function runJobAt(context: TestContext, time: string) {
  context.clock.setCurrentTime(new Date(time));
  return closeSettlements(context);
}

async function listSettlementIdsOfOrders({ firestore }: TestContext) {
  const { docs } = await getCollections(firestore).orders.get();
  return docs.map((order) => order.data().settlementId);
}

async function listNotifications({ firestore }: TestContext) {
  const { docs } = await getCollections(firestore).notifications.get();
  return docs.map((notification) => notification.data());
}

test("a settlement is the sum of its month's entries", async () => {
  const { context } = await createSales([
    JANUARY_SALE,
    { ...JANUARY_SALE, amountKrw: 15_000, tier: 'basic' },
    { ...JANUARY_SALE, refundedAt: '2027-01-20T00:00:00Z' },
    FEBRUARY_SALE,
  ]);

  await runJobAt(context, JANUARY_CLOSING_TIME);

  expect(await listSettlements(context, 'mira')).toMatchObject([
    {
      periodStart: '2027-01-01',
      periodEnd: '2027-01-31',
      grossKrw: 55_000,
      commissionKrw: 3_050,
      refundsKrw: 20_000,
      netKrw: 31_950,
      status: 'pending',
    },
  ]);
});

test('a month stays open until an hour after its end in Seoul', async () => {
  const { context } = await createSales([JANUARY_SALE]);

  await runJobAt(context, '2027-01-31T15:59:59Z');

  expect(await listSettlements(context, 'mira')).toEqual([]);
});

test('a refund of an earlier month makes the next settlement negative', async () => {
  const { context } = await createSales([{ ...JANUARY_SALE, refundedAt: '2027-02-03T00:00:00Z' }]);

  await runJobAt(context, FEBRUARY_CLOSING_TIME);

  expect(await listSettlements(context, 'mira')).toMatchObject([
    { period: '2027-01', netKrw: 18_000 },
    { period: '2027-02', commissionKrw: -2_000, refundsKrw: 20_000, netKrw: -18_000 },
  ]);
});

test('an order refunded in a later month keeps the settlementId of its sale', async () => {
  const { context } = await createSales([{ ...JANUARY_SALE, refundedAt: '2027-02-03T00:00:00Z' }]);

  await runJobAt(context, FEBRUARY_CLOSING_TIME);

  expect(await listSettlementIdsOfOrders(context)).toEqual(['mira_2027-01']);
});

test('a run after missed runs closes every ended month of every seller', async () => {
  const { context } = await createSales([JANUARY_SALE, FEBRUARY_SALE]);
  await runJobAt(context, JANUARY_CLOSING_TIME);
  await addSales(context, 'hana', [FEBRUARY_SALE, { createdAt: '2027-04-15T00:00:00Z' }]);

  await runJobAt(context, '2027-06-10T00:00:00Z');

  const { docs } = await context.firestore.collection('settlements').get();
  expect(docs.map(({ id }) => id)).toEqual([
    'hana_2027-02',
    'hana_2027-04',
    'mira_2027-01',
    'mira_2027-02',
  ]);
});

test('concurrent runs notify the seller once', async () => {
  const { context } = await createSales([JANUARY_SALE]);

  await Promise.all([1, 2].map(() => runJobAt(context, JANUARY_CLOSING_TIME)));

  expect(await listNotifications(context)).toMatchObject([
    { kind: 'settlement-closed', recipientId: 'mira', period: '2027-01', netKrw: 18_000 },
  ]);
});

test('a run that has lost its cursor changes no closed settlement', async () => {
  const { context } = await createSales([JANUARY_SALE]);
  await runJobAt(context, JANUARY_CLOSING_TIME);
  const closedSettlements = await listSettlements(context, 'mira');
  await context.firestore.doc('jobs/closeSettlements').delete();

  await runJobAt(context, FEBRUARY_CLOSING_TIME);

  expect(await listSettlements(context, 'mira')).toEqual(closedSettlements);
});

test('a month of more than one page is summed whole', async () => {
  const { context } = await createSales([JANUARY_SALE]);
  const sales = Array.from({ length: 500 }, () => JANUARY_SALE);
  for (let index = 0; index < 10; index++) await addSales(context, 'mira', sales);

  await runJobAt(context, JANUARY_CLOSING_TIME);

  expect(await listSettlements(context, 'mira')).toMatchObject([{ netKrw: 90_018_000 }]);
});

test('an entry of version 0.2.0 is counted', async () => {
  const { context } = await createSales([JANUARY_SALE]);
  await addReleasedSale(context, 'mira', JANUARY_SALE);

  await runJobAt(context, JANUARY_CLOSING_TIME);

  expect(await listSettlements(context, 'mira')).toMatchObject([{ netKrw: 36_000 }]);
});

test('the pending balance includes a month that has ended but is not closed', async () => {
  const { context } = await createSales([JANUARY_SALE, FEBRUARY_SALE]);
  await runJobAt(context, JANUARY_CLOSING_TIME);

  context.clock.setCurrentTime(new Date('2027-03-02T00:00:00Z'));

  expect(await getPendingBalanceKrw(context, 'mira')).toBe(36_000);
});

describe("when a seller's January fails", () => {
  async function runFailingJob() {
    const { context, orderIds } = await createSales([JANUARY_SALE, FEBRUARY_SALE]);
    await addSales(context, 'yuna', [JANUARY_SALE]);
    const orderReference = context.firestore.doc(`orders/${orderIds[0]}`);
    const order = (await orderReference.get()).data()!;
    await orderReference.delete();
    await expect(runJobAt(context, FEBRUARY_CLOSING_TIME)).rejects.toThrow('1 sellers');
    return { context, restoreOrder: () => orderReference.create(order) };
  }

  test('the log names the seller and the cause', async () => {
    await runFailingJob();

    expect(logger.error).toHaveBeenCalledWith(
      'Closing period 2027-01 of seller mira failed.',
      expect.objectContaining({ message: expect.stringContaining('NOT_FOUND') }),
    );
  });

  test('the other sellers are settled', async () => {
    const { context } = await runFailingJob();

    expect(await listSettlements(context, 'yuna')).toHaveLength(1);
  });

  test("that seller's February stays open", async () => {
    const { context } = await runFailingJob();

    expect(await listSettlements(context, 'mira')).toEqual([]);
  });

  test('the next run closes both months', async () => {
    const { context, restoreOrder } = await runFailingJob();
    await restoreOrder();

    await closeSettlements(context);

    expect(await listSettlements(context, 'mira')).toHaveLength(2);
  });
});
