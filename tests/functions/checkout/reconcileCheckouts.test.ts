import type { PaymentGateway } from '@/functions/src/adapters/PaymentGateway';
import { completeCheckout } from '@/functions/src/checkout/completeCheckout';
import { reconcileCheckouts } from '@/functions/src/checkout/reconcileCheckouts';
import type { ServerContext } from '@/functions/src/context';
import { createUser } from '@/tests/support/server/userFactories';

import { createSale, NO_SALE, ONE_SALE } from './createSale';

const AFTER_EXPIRY = new Date('2027-01-31T16:01:00Z');

type GatewayMethod = 'getPaymentStatus' | 'capturePayment' | 'voidPayment';

/** Runs `completeCheckout` until it crashes before or after its call of `method`. */
async function crashCompletion(
  context: ServerContext,
  checkoutId: string,
  moment: 'before' | 'after',
  method: GatewayMethod,
) {
  const paymentGateway: PaymentGateway = {
    ...context.paymentGateway,
    [method]: async (id: string, amountKrw: number) => {
      if (moment === 'after') await context.paymentGateway[method](id, amountKrw);
      throw new Error('Simulated crash.');
    },
  };
  await expect(completeCheckout({ ...context, paymentGateway }, checkoutId)).rejects.toThrow(
    'Simulated crash.',
  );
}

test.each([
  ['before', 'getPaymentStatus'],
  ['before', 'capturePayment'],
  ['after', 'capturePayment'],
] as const)('a crash %s %s ends in one sale', async (moment, method) => {
  const { context, startCheckout, countRecords } = await createSale();
  await crashCompletion(context, await startCheckout('approve'), moment, method);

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

test.each(['before', 'after'] as const)('a crash %s voidPayment ends in a void', async (moment) => {
  const { context, startCheckout, listDocuments } = await createSale();
  const checkoutId = await startCheckout('approve');
  context.clock.setCurrentTime(AFTER_EXPIRY);
  await crashCompletion(context, checkoutId, moment, 'voidPayment');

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
