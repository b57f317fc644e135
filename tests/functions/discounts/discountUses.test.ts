import type { Firestore } from 'firebase-admin/firestore';

import { purchaseProduct } from '@/dev/fakes/payment/purchaseProduct';
import { getCheckoutCollection } from '@/functions/src/checkout/collections';
import { completeCheckout } from '@/functions/src/checkout/completeCheckout';
import { reservePurchase } from '@/functions/src/checkout/reservations';
import { callAction } from '@/tests/support/server/callAction';
import { createUser } from '@/tests/support/server/userFactories';

import { createDiscountSale } from './createDiscountSale';
import { interruptStep, simulateCrash } from '../checkout/interruptStep';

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

test("another buyer's use does not repeat the reservation of a code without a limit", async () => {
  const { context, request, authorizeCheckout, getUseCount } = await createDiscountSale();
  const checkoutId = await authorizeCheckout((await createUser(context)).userId);
  const { firestore } = context;
  // Each transaction waits, after its reads, until the other buyer has paid.
  let otherPurchase: Promise<string> | undefined;
  let attemptCount = 0;
  const delayedFirestore: Firestore = Object.create(firestore);
  delayedFirestore.runTransaction = (update) =>
    firestore.runTransaction(async (transaction) => {
      attemptCount += 1;
      const result = await update(transaction);
      await (otherPurchase ??= purchaseProduct(context, request));
      return result;
    });
  const checkout = (await getCheckoutCollection(firestore).doc(checkoutId).get()).data()!;

  await reservePurchase({ ...context, firestore: delayedFirestore }, checkout);

  expect({ attemptCount, useCount: await getUseCount() }).toEqual({ attemptCount: 1, useCount: 2 });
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
