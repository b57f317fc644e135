import type { ActionInput } from '@/domain/actions';
import { getCollections } from '@/functions/src/firestore/collections';
import { getPendingBalanceKrw } from '@/functions/src/settlements/getPendingBalanceKrw';

import { callAction } from '../../support/server/callAction';
import { createEmptyTestContext } from '../../support/server/createEmptyTestContext';
import {
  addSales,
  closePeriods,
  createPayoutInput,
  listSettlements,
  type Sale,
} from '../../support/server/settlementFactories';
import { createSeller, createStaff } from '../../support/server/userFactories';

const JANUARY_SALE = { createdAt: '2027-01-15T00:00:00Z' };
const FEBRUARY_SALE = { createdAt: '2027-02-15T00:00:00Z' };
const SALE_REFUNDED_IN_FEBRUARY = { ...JANUARY_SALE, refundedAt: '2027-02-03T00:00:00Z' };

async function createDuePayout(sales: Sale[], closedPeriods = ['2027-01']) {
  const context = await createEmptyTestContext();
  const [seller, staff] = await Promise.all([createSeller(context), createStaff(context)]);
  const sellerId = seller.userId;
  await addSales(context, sellerId, sales);
  await closePeriods(context, sellerId, closedPeriods);
  const input = await createPayoutInput(context, sellerId);

  return {
    context,
    seller,
    sellerId,
    input,
    recordPayout: (changes: Partial<ActionInput<'recordPayout'>> = {}) =>
      callAction(context, staff, 'recordPayout', { ...input, ...changes }),
    listPayouts: (cursor: string | null = null) =>
      callAction(context, staff, 'listDuePayouts', { cursor }),
  };
}

test("a payout marks all of the seller's pending settlements as paid", async () => {
  const { context, sellerId, recordPayout } = await createDuePayout(
    [JANUARY_SALE, FEBRUARY_SALE],
    ['2027-01', '2027-02'],
  );
  const paidAt = new Date('2027-03-10T00:00:00Z');
  context.clock.setCurrentTime(paidAt);

  await recordPayout();

  expect(await listSettlements(context, sellerId)).toMatchObject([
    { status: 'paid', paidAt },
    { status: 'paid', paidAt },
  ]);
});

test('a payout leaves only the open month in the pending balance', async () => {
  const sales = [JANUARY_SALE, { ...FEBRUARY_SALE, amountKrw: 10_000 }];
  const { context, sellerId, recordPayout } = await createDuePayout(sales);

  await recordPayout();

  expect(await getPendingBalanceKrw(context, sellerId)).toBe(9_000);
});

test('a replayed payout notifies the seller once', async () => {
  const { context, sellerId, recordPayout } = await createDuePayout([JANUARY_SALE]);
  await recordPayout();

  await recordPayout();

  const { notifications } = getCollections(context.firestore);
  const { docs } = await notifications.where('kind', '==', 'payout-recorded').get();
  expect(docs.map((snapshot) => snapshot.data())).toMatchObject([
    { recipientId: sellerId, amountKrw: 18_000 },
  ]);
});

test('of two concurrent payouts, one is refused as stale', async () => {
  const { recordPayout } = await createDuePayout([JANUARY_SALE]);

  const results = await Promise.allSettled([recordPayout(), recordPayout({ payoutId: 'other' })]);

  expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: { code: 'payout-stale' } },
  ]);
});

test.each([
  ['another amount', { amountKrw: 17_999 }],
  ["another seller's settlement", { settlementIds: ['hana_2027-01'] }],
])('a payout that names %s is stale', async (_name, changes) => {
  const { recordPayout } = await createDuePayout([JANUARY_SALE]);

  await expect(recordPayout(changes)).rejects.toMatchObject({ code: 'payout-stale' });
});

test('a payout is stale once another month has closed', async () => {
  const { context, sellerId, recordPayout } = await createDuePayout([JANUARY_SALE, FEBRUARY_SALE]);

  await closePeriods(context, sellerId, ['2027-02']);

  await expect(recordPayout()).rejects.toMatchObject({ code: 'payout-stale' });
});

test('a payout of zero is refused', async () => {
  const periods = ['2027-01', '2027-02'];
  const { recordPayout } = await createDuePayout([SALE_REFUNDED_IN_FEBRUARY], periods);

  await expect(recordPayout()).rejects.toMatchObject({ code: 'payout-not-positive' });
});

test("a payout is refused while the open month's refunds exceed its sales", async () => {
  const { recordPayout } = await createDuePayout([JANUARY_SALE, SALE_REFUNDED_IN_FEBRUARY]);

  await expect(recordPayout()).rejects.toMatchObject({ code: 'payout-above-balance' });
});

test.each([
  ['is not staff', false, 'forbidden'],
  ['is staff', true, 'own-payout'],
])('a seller who %s cannot record their own payout', async (_name, isStaff, code) => {
  const { context, seller, input } = await createDuePayout([JANUARY_SALE]);

  const recording = callAction(context, { ...seller, isStaff }, 'recordPayout', input);

  await expect(recording).rejects.toMatchObject({ code });
});

test('a seller cannot list the due payouts', async () => {
  const { context, seller } = await createDuePayout([JANUARY_SALE]);

  const listing = callAction(context, seller, 'listDuePayouts', { cursor: null });

  await expect(listing).rejects.toMatchObject({ code: 'forbidden' });
});

test('a negative month offsets the next one in the due payout', async () => {
  const { context, sellerId, recordPayout, listPayouts } = await createDuePayout([
    SALE_REFUNDED_IN_FEBRUARY,
    { createdAt: '2027-03-15T00:00:00Z', amountKrw: 50_000 },
  ]);
  await recordPayout();

  await closePeriods(context, sellerId, ['2027-02', '2027-03']);

  expect((await listPayouts()).payouts).toMatchObject([
    {
      sellerName: 'Mira Kim',
      settlements: [{ netKrw: -18_000 }, { netKrw: 45_000 }],
      amountKrw: 27_000,
    },
  ]);
});

test('the pages of due payouts list each seller once', async () => {
  const { context, listPayouts } = await createDuePayout([JANUARY_SALE]);
  const otherSellerIds = Array.from({ length: 30 }, (_, index) => `seller-${index}`);
  await Promise.all(otherSellerIds.map((id) => closePeriods(context, id, ['2027-01'])));

  const firstPage = await listPayouts();
  const secondPage = await listPayouts(firstPage.nextCursor);

  expect([firstPage.payouts.length, secondPage.payouts.length]).toEqual([30, 1]);
});
