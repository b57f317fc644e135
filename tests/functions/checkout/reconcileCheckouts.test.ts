import { completeCheckout } from '@/functions/src/checkout/completeCheckout';
import { reconcileCheckouts } from '@/functions/src/checkout/reconcileCheckouts';
import type { ServerContext } from '@/functions/src/context';
import { createUser } from '@/tests/support/server/userFactories';

import { createSale, NO_SALE, ONE_SALE } from './createSale';
import { interruptStep, type Moment, simulateCrash, type Step } from './interruptStep';

const AFTER_EXPIRY = new Date('2027-01-31T16:01:00Z');

/** Runs `completeCheckout` until it crashes before or after `step`. */
async function crashCompletion(
  context: ServerContext,
  checkoutId: string,
  moment: Moment,
  step: Step,
) {
  const crashingContext = interruptStep(context, moment, step, simulateCrash);
  await expect(completeCheckout(crashingContext, checkoutId)).rejects.toThrow('Simulated crash.');
}

test.each([
  ['before', 'getPaymentStatus'],
  ['after', 'getPaymentStatus'],
  ['after', 'commit 1'],
  ['before', 'capturePayment'],
  ['after', 'capturePayment'],
  ['after', 'commit 2'],
] as const)('a crash %s %s ends in one sale', async (moment, step) => {
  const { context, startCheckout, countRecords } = await createSale();
  await crashCompletion(context, await startCheckout('approve'), moment, step);

  await reconcileCheckouts(context);

  expect(await countRecords()).toEqual(ONE_SALE);
});

test('a crash after getBillingKey ends in one membership', async () => {
  const { context, startCheckout, countRecords } = await createSale({ type: 'membership' });
  await crashCompletion(context, await startCheckout('approve'), 'after', 'getBillingKey');

  await reconcileCheckouts(context);

  expect(await countRecords()).toEqual(ONE_SALE);
});

test('a captured payment gets its order even after the checkout expires', async () => {
  const { context, startCheckout, countRecords } = await createSale();
  await crashCompletion(context, await startCheckout('approve'), 'after', 'capturePayment');
  context.clock.setCurrentTime(AFTER_EXPIRY);

  await reconcileCheckouts(context);

  expect(await countRecords()).toEqual(ONE_SALE);
});

test('a crashed checkout keeps its reservation against a second payment', async () => {
  const { context, startCheckout, countRecords } = await createSale();
  await crashCompletion(context, await startCheckout('approve'), 'after', 'capturePayment');

  const secondCheckout = await completeCheckout(context, await startCheckout('approve'));

  expect(secondCheckout).toMatchObject({ status: 'failed', failure: 'duplicate-payment' });
  expect(await countRecords()).toMatchObject({ charges: 1, reservations: 1 });
});

test.each([
  ['after', 'commit 1'],
  ['before', 'voidPayment'],
  ['after', 'voidPayment'],
  ['after', 'commit 2'],
] as const)('a crash of an expired checkout %s %s ends in a void', async (moment, step) => {
  const { context, startCheckout, listDocuments } = await createSale();
  const checkoutId = await startCheckout('approve');
  context.clock.setCurrentTime(AFTER_EXPIRY);
  await crashCompletion(context, checkoutId, moment, step);

  await reconcileCheckouts(context);

  expect(await listDocuments('checkouts')).toMatchObject([{ status: 'failed' }]);
  expect(await context.paymentGateway.getPaymentStatus(checkoutId)).toBe('voided');
});

test('a payment without a result stays pending until it expires', async () => {
  const { context, startCheckout, listDocuments } = await createSale();
  await startCheckout('timeout');

  await reconcileCheckouts(context);

  expect(await listDocuments('checkouts')).toMatchObject([{ status: 'pending' }]);
});

test('more expired checkouts than one page holds all fail without a charge', async () => {
  const { context, startCheckout, listDocuments, countRecords } = await createSale();
  await Promise.all(Array.from({ length: 26 }, () => startCheckout('timeout')));
  context.clock.setCurrentTime(AFTER_EXPIRY);

  await reconcileCheckouts(context);

  expect(await listDocuments('checkouts')).toMatchObject(
    Array(26).fill({ status: 'failed', failure: 'expired' }),
  );
  expect(await countRecords()).toEqual(NO_SALE);
});

test('one failing checkout does not stop the others', async () => {
  const { context, startCheckout, countRecords } = await createSale();
  await startCheckout('approve');
  await startCheckout('approve', (await createUser(context)).userId);
  jest
    .spyOn(context.paymentGateway, 'getPaymentStatus')
    .mockRejectedValueOnce(new Error('Timeout'));

  await expect(reconcileCheckouts(context)).rejects.toThrow('failed for 1 checkouts');

  expect(await countRecords()).toEqual(ONE_SALE);
});
