import { FieldValue } from 'firebase-admin/firestore';

import { completeCheckout } from '@/functions/src/checkout/completeCheckout';
import { callAction } from '@/tests/support/server/callAction';
import { editProduct } from '@/tests/support/server/productFactories';
import { createStaff } from '@/tests/support/server/userFactories';

import { createSale, NO_SALE, ONE_SALE } from './createSale';

test('a repeated completion makes one sale', async () => {
  const { context, startCheckout, countRecords } = await createSale();
  const checkoutId = await startCheckout('approve');
  await completeCheckout(context, checkoutId);

  await completeCheckout(context, checkoutId);

  expect(await countRecords()).toEqual(ONE_SALE);
});

test('a return that races the webhook makes one sale', async () => {
  const { context, startCheckout, countRecords } = await createSale();
  const checkoutId = await startCheckout('approve');

  await Promise.all([completeCheckout(context, checkoutId), completeCheckout(context, checkoutId)]);

  expect(await countRecords()).toEqual(ONE_SALE);
});

test('a payment from a second tab 99 s later is voided', async () => {
  const { context, startCheckout, countRecords } = await createSale();
  const [firstId, secondId] = [await startCheckout('approve'), await startCheckout('approve')];
  await completeCheckout(context, firstId);
  context.clock.setCurrentTime(new Date('2027-01-31T15:31:39Z'));

  const checkout = await completeCheckout(context, secondId);

  expect(checkout).toMatchObject({ status: 'failed', failure: 'already-owned' });
  expect(await context.paymentGateway.getPaymentStatus(secondId)).toBe('voided');
  expect(await countRecords()).toEqual(ONE_SALE);
});

test('simultaneous payments from two tabs make one sale', async () => {
  const { context, startCheckout, countRecords } = await createSale();
  const checkoutIds = [await startCheckout('approve'), await startCheckout('approve')];

  await Promise.all(checkoutIds.map((checkoutId) => completeCheckout(context, checkoutId)));

  expect(await countRecords()).toEqual(ONE_SALE);
});

test('a declined payment fails the checkout', async () => {
  const { context, startCheckout, countRecords } = await createSale();

  const checkout = await completeCheckout(context, await startCheckout('decline'));

  expect(checkout).toMatchObject({ status: 'failed', failure: 'declined' });
  expect(await countRecords()).toEqual(NO_SALE);
});

test('a payment that the buyer cancels fails the checkout', async () => {
  const { context, startCheckout } = await createSale();

  const checkout = await completeCheckout(context, await startCheckout('cancel'));

  expect(checkout).toMatchObject({ status: 'failed', failure: 'cancelled' });
});

test('a checkout stored without a selection completes', async () => {
  const { context, startCheckout, countRecords } = await createSale();
  const checkoutId = await startCheckout('approve');
  await context.firestore.doc(`checkouts/${checkoutId}`).update({
    slotId: FieldValue.delete(),
    slotTime: FieldValue.delete(),
    answers: FieldValue.delete(),
  });

  await completeCheckout(context, checkoutId);

  expect(await countRecords()).toEqual(ONE_SALE);
});

test('a refused capture releases the reservation', async () => {
  const { context, startCheckout, countRecords } = await createSale();
  const checkoutId = await startCheckout('approve');
  jest.spyOn(context.paymentGateway, 'capturePayment').mockResolvedValue('refused');

  await completeCheckout(context, checkoutId);

  expect(await countRecords()).toEqual(NO_SALE);
});

test.each([
  ['15:59:59', 'paid'],
  ['16:00:00', 'failed'],
])('a checkout from 15:30 that is completed at %s is %s', async (time, expectedStatus) => {
  const { context, startCheckout } = await createSale();
  const checkoutId = await startCheckout('approve');
  context.clock.setCurrentTime(new Date(`2027-01-31T${time}Z`));

  expect(await completeCheckout(context, checkoutId)).toMatchObject({ status: expectedStatus });
});

test('a product that is hidden during payment is not charged', async () => {
  const { context, seller, product, startCheckout, countRecords } = await createSale();
  const checkoutId = await startCheckout('approve');
  const input = { productId: product.id, isVisible: false };
  await callAction(context, seller, 'setProductVisibility', input);

  expect(await completeCheckout(context, checkoutId)).toMatchObject({ failure: 'not-for-sale' });
  expect(await countRecords()).toEqual(NO_SALE);
});

test('a price that is approved during payment is not charged', async () => {
  const { context, product, startCheckout, countRecords } = await createSale();
  const checkoutId = await startCheckout('approve');
  const { revision } = await editProduct(context, product, { priceKrw: 30_000 });
  const review = { productId: product.id, revision };
  await callAction(context, await createStaff(context), 'approveProduct', review);

  expect(await completeCheckout(context, checkoutId)).toMatchObject({ failure: 'price-changed' });
  expect(await countRecords()).toEqual(NO_SALE);
});

test.each([
  ['buyer', 'account-unavailable'],
  ['seller', 'not-for-sale'],
] as const)('deletion of the %s during payment fails with %s', async (role, failure) => {
  const sale = await createSale();
  const checkoutId = await sale.startCheckout('approve');
  await sale.context.firestore.doc(`users/${sale[role].userId}`).update({ deletedAt: new Date() });

  expect(await completeCheckout(sale.context, checkoutId)).toMatchObject({ failure });
});
