import { purchaseProduct } from '@/dev/fakes/payment/purchaseProduct';
import { getSeoulIsoDate } from '@/domain/dates';
import { getCollections } from '@/functions/src/firestore/collections';
import { renewMemberships } from '@/functions/src/memberships/renewMemberships';
import { editProduct, reviewProduct } from '@/tests/support/server/productFactories';
import { setPlanTier } from '@/tests/support/server/userFactories';

import { createMember, createTime, type Member } from './createMember';

const DAY_MS = 24 * 60 * 60_000;

/** Runs the job on every day of a year, after the event of that day. */
async function simulateYear(member: Member) {
  const { context, product, seller, request } = member;
  const events: Record<string, () => Promise<unknown>> = {
    '2027-03-10': async () => {
      await editProduct(context, product, { priceKrw: 25_000 });
      await reviewProduct(context, product.id);
    },
    '2027-03-31': () => renewMemberships(context),
    '2027-04-30': () => member.setKeyStatus('declining'),
    '2027-05-02': () => member.setKeyStatus('active'),
    '2027-06-15': () => setPlanTier(context, seller, 'premium'),
    '2027-08-10': member.cancelMembership,
    '2027-10-15': () => purchaseProduct(context, request),
  };
  for (let dayIndex = 1; dayIndex <= 365; dayIndex++) {
    const time = new Date(createTime('2027-01-31').getTime() + dayIndex * DAY_MS);
    context.clock.setCurrentTime(time);
    await events[getSeoulIsoDate(time)]?.();
    await renewMemberships(context);
  }
}

test('a year of renewals has one order for each capture, to the won', async () => {
  const member = await createMember();

  await simulateYear(member);

  const { docs } = await getCollections(member.context.firestore).orders.orderBy('createdAt').get();
  const orders = docs.map((snapshot) => snapshot.data());
  expect(
    orders.map((order) => [getSeoulIsoDate(order.createdAt), order.amountKrw, order.commissionKrw]),
  ).toEqual([
    ['2027-01-31', 20_000, 2_000],
    ['2027-02-28', 20_000, 2_000],
    ['2027-03-31', 20_000, 2_000],
    ['2027-05-02', 20_000, 2_000],
    ['2027-05-31', 20_000, 2_000],
    ['2027-06-30', 20_000, 0],
    ['2027-07-31', 20_000, 0],
    ['2027-10-15', 25_000, 0],
    ['2027-11-15', 25_000, 0],
    ['2027-12-15', 25_000, 0],
    ['2028-01-15', 25_000, 0],
  ]);
  expect(member.capturedAmounts).toEqual(
    new Map(orders.map((order) => [order.id, order.amountKrw])),
  );
});
