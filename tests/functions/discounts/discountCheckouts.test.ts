import { FieldValue } from 'firebase-admin/firestore';

import { purchaseProduct } from '@/dev/fakes/payment/purchaseProduct';
import { completeCheckout } from '@/functions/src/checkout/completeCheckout';
import { createCheckout } from '@/functions/src/checkout/createCheckout';
import { getCollections } from '@/functions/src/firestore/collections';
import { renewMemberships } from '@/functions/src/memberships/renewMemberships';
import { callAction } from '@/tests/support/server/callAction';
import { saveDiscount } from '@/tests/support/server/discountFactories';
import { createSeller } from '@/tests/support/server/userFactories';

import { createDiscountSale, type DiscountSale } from './createDiscountSale';
import { createSale } from '../checkout/createSale';

test('the commission is on the amount paid', async () => {
  const { context, request, listDocuments } = await createDiscountSale();

  await purchaseProduct(context, request);

  expect(await listDocuments('orders')).toMatchObject([
    {
      amountKrw: 16_000,
      commissionKrw: 1_600,
      netKrw: 14_400,
      redemption: { code: 'SPRING20', discountKrw: 4_000 },
    },
  ]);
});

test('a discount above the price leaves a charge of ₩1,000', async () => {
  const sale = await createDiscountSale({ kind: 'amount', value: 50_000 });

  await purchaseProduct(sale.context, sale.request);

  expect([...sale.capturedAmounts.values()]).toEqual([1_000]);
});

test("another creator's code is refused", async () => {
  const { context, purchase } = await createDiscountSale();
  const discountId = await saveDiscount(context, await createSeller(context));
  const redemption = { discountId, code: 'SPRING20', discountKrw: 4_000 };

  const result = await createCheckout(context, { ...purchase, redemption });

  expect(result).toEqual({ failure: 'discount-unavailable' });
});

const CHANGES: [string, string, (sale: DiscountSale) => unknown][] = [
  [
    'expires',
    'discount-unavailable',
    ({ context }) => context.clock.setCurrentTime(new Date('2027-02-01T15:00:00Z')),
  ],
  [
    'is paused',
    'discount-unavailable',
    ({ context, seller, discountId }) =>
      callAction(context, seller, 'setDiscountPaused', { discountId, isPaused: true }),
  ],
  [
    'is deleted',
    'discount-unavailable',
    ({ context, seller, discountId }) =>
      callAction(context, seller, 'deleteDiscount', { discountId }),
  ],
  [
    'changes its value',
    'price-changed',
    ({ context, seller, discountId }) => saveDiscount(context, seller, { discountId, value: 10 }),
  ],
];

test.each(CHANGES)('a code that %s during payment fails with %s', async (_, failure, change) => {
  const sale = await createDiscountSale({ lastDate: '2027-02-01' });
  sale.context.clock.setCurrentTime(new Date('2027-02-01T14:50:00Z'));
  const checkoutId = await sale.authorizeCheckout();
  await change(sale);

  const checkout = await completeCheckout(sale.context, checkoutId);

  expect(checkout).toMatchObject({ status: 'failed', failure });
  expect(sale.capturedAmounts.size).toBe(0);
});

test('a membership renews at the undiscounted joining price', async () => {
  const { context, request, capturedAmounts } = await createDiscountSale(
    {},
    { type: 'membership' },
  );
  await purchaseProduct(context, request);
  context.clock.setCurrentTime(new Date('2027-02-28T15:30:00Z'));

  await renewMemberships(context);

  expect([...capturedAmounts.values()]).toEqual([16_000, 20_000]);
});

test('a refund reverses the amount paid', async () => {
  const { context, seller, request, listDocuments } = await createDiscountSale();
  const orderId = await purchaseProduct(context, request);

  await callAction(context, seller, 'refundOrder', { orderId });

  expect(await listDocuments('settlementEntries')).toContainEqual(
    expect.objectContaining({ kind: 'refund', refundsKrw: 16_000, netKrw: -14_400 }),
  );
});

test('a checkout of version 0.2.0 becomes an order without a code', async () => {
  const { context, startCheckout } = await createSale();
  const checkoutId = await startCheckout('approve');
  await context.firestore.doc(`checkouts/${checkoutId}`).update('redemption', FieldValue.delete());

  await completeCheckout(context, checkoutId);

  const order = await getCollections(context.firestore).orders.doc(checkoutId).get();
  expect(order.data()).toMatchObject({ amountKrw: 20_000, redemption: null });
});

test('an order of version 0.2.0 is read without a code', async () => {
  const { context, request } = await createSale();
  const orderId = await purchaseProduct(context, request);
  const reference = getCollections(context.firestore).orders.doc(orderId);

  await reference.update('redemption', FieldValue.delete());

  expect((await reference.get()).data()?.redemption).toBeNull();
});
