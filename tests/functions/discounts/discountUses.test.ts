import { Transaction } from 'firebase-admin/firestore';

import { purchaseProduct } from '@/dev/fakes/payment/purchaseProduct';
import { completeCheckout } from '@/functions/src/checkout/completeCheckout';
import { callAction } from '@/tests/support/server/callAction';
import { createUser } from '@/tests/support/server/userFactories';

import { createDiscountSale } from './createDiscountSale';
import { interruptStep, simulateCrash } from '../checkout/interruptStep';

afterEach(() => jest.restoreAllMocks());

test('50 concurrent uses of a code limited to 5 make 5 orders and 5 charges', async () => {
  const sale = await createDiscountSale({ maxUseCount: 5 });
  const { context, authorizeCheckout } = sale;
  const checkoutIds = await Promise.all(
    Array.from({ length: 50 }, async () => authorizeCheckout((await createUser(context)).userId)),
  );

  const checkouts = await Promise.all(checkoutIds.map((id) => completeCheckout(context, id)));

  const refusals = checkouts.filter((checkout) => checkout?.failure === 'discount-unavailable');
  expect(refusals).toHaveLength(45);
  expect(await sale.countRecords()).toMatchObject({ orders: 5, charges: 5, reservations: 0 });
  expect(await sale.getUseCount()).toBe(5);
});

test('no transaction of a purchase reads a code without a limit', async () => {
  const { context, request, discountId } = await createDiscountSale();
  const getInTransaction = jest.spyOn(Transaction.prototype, 'get');

  await purchaseProduct(context, request);

  const readIds = getInTransaction.mock.calls.map(([source]) => 'id' in source && source.id);
  expect(readIds).toContain(request.productId);
  expect(readIds).not.toContain(discountId);
});

test('a checkout that waits for its payment takes no use', async () => {
  const { authorizeCheckout, getUseCount } = await createDiscountSale({ maxUseCount: 1 });

  await authorizeCheckout();

  expect(await getUseCount()).toBe(0);
});

test('a checkout that is resumed after a crash takes one use', async () => {
  const { context, authorizeCheckout, getUseCount } = await createDiscountSale({ maxUseCount: 1 });
  const checkoutId = await authorizeCheckout();
  const crashingContext = interruptStep(context, 'before', 'capturePayment', simulateCrash);
  await expect(completeCheckout(crashingContext, checkoutId)).rejects.toThrow('Simulated crash.');

  const checkout = await completeCheckout(context, checkoutId);

  expect([checkout?.status, await getUseCount()]).toEqual(['paid', 1]);
});

test('a refused capture frees its use', async () => {
  const { context, authorizeCheckout, getUseCount } = await createDiscountSale({ maxUseCount: 1 });
  const checkoutId = await authorizeCheckout();
  jest.spyOn(context.paymentGateway, 'capturePayment').mockResolvedValue('refused');

  await completeCheckout(context, checkoutId);

  expect(await getUseCount()).toBe(0);
});

test.each([
  ['captured', 'paid'],
  ['refused', 'failed'],
] as const)('with its code deleted, a %s reservation becomes %s', async (result, status) => {
  const { context, seller, discountId, authorizeCheckout } = await createDiscountSale();
  const checkoutId = await authorizeCheckout();
  jest.spyOn(context.paymentGateway, 'capturePayment').mockImplementation(async () => {
    await callAction(context, seller, 'deleteDiscount', { discountId });
    return result;
  });

  expect(await completeCheckout(context, checkoutId)).toMatchObject({ status });
});

test('a refund does not give its use back', async () => {
  const { context, seller, request, getUseCount } = await createDiscountSale({ maxUseCount: 1 });
  const orderId = await purchaseProduct(context, request);

  await callAction(context, seller, 'refundOrder', { orderId });

  expect(await getUseCount()).toBe(1);
});
