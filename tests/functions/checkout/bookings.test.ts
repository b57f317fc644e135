import { purchaseProduct } from '@/dev/fakes/payment/purchaseProduct';
import { completeCheckout } from '@/functions/src/checkout/completeCheckout';
import { createCheckout } from '@/functions/src/checkout/createCheckout';
import { getCollections } from '@/functions/src/firestore/collections';
import { callAction } from '@/tests/support/server/callAction';
import { listSlots } from '@/tests/support/server/storedDocuments';
import { createUser } from '@/tests/support/server/userFactories';

import { createSale, NO_SALE, ONE_SALE } from './createSale';

const SLOT = { startsAt: new Date('2027-02-06T01:00:00Z'), minutes: 50, capacity: 1 };

async function createBookingSale(capacity = 1) {
  const sale = await createSale({ type: 'booking', slots: [{ ...SLOT, capacity }] });
  const getBookedCount = async () => (await listSlots(sale.context, sale.product.id))[0]?.booked;
  return { ...sale, slotId: sale.request.slotId!, getBookedCount };
}

test('the order and the entitlement have the time of the slot', async () => {
  const { context, request, slotId } = await createBookingSale();
  const { orders, entitlements } = getCollections(context.firestore);

  const orderId = await purchaseProduct(context, request);

  const expected = { slotId, slotTime: { startsAt: SLOT.startsAt, minutes: 50 } };
  expect((await orders.doc(orderId).get()).data()).toMatchObject(expected);
  expect((await entitlements.doc(orderId).get()).data()).toMatchObject(expected);
});

test('the entitlement has the meeting details', async () => {
  const { context, request, listDocuments } = await createBookingSale();

  await purchaseProduct(context, request);

  expect(await listDocuments('entitlements')).toMatchObject([
    { meetingDetails: 'https://meet.example.com/mira' },
  ]);
});

test('a buyer can book again', async () => {
  const { context, request, countRecords, getBookedCount } = await createBookingSale(2);
  await purchaseProduct(context, request);

  await purchaseProduct(context, request);

  expect(await countRecords()).toMatchObject({ orders: 2, entitlements: 2 });
  expect(await getBookedCount()).toBe(2);
});

test('a full slot is refused before payment', async () => {
  const { context, request, purchase } = await createBookingSale();
  await purchaseProduct(context, request);

  expect(await createCheckout(context, purchase)).toEqual({ failure: 'sold-out' });
});

test.each([
  ['22:59:59', null],
  ['23:00:00', 'slot-closed'],
])('with two hours of notice for 01:00, a checkout at %s fails with %s', async (time, failure) => {
  const { context, purchase } = await createBookingSale();
  context.clock.setCurrentTime(new Date(`2027-02-05T${time}Z`));

  expect(await createCheckout(context, purchase)).toMatchObject({ failure });
});

test('a slot that closes during payment is not charged', async () => {
  const { context, startCheckout, countRecords } = await createBookingSale();
  context.clock.setCurrentTime(new Date('2027-02-05T22:50:00Z'));
  const checkoutId = await startCheckout('approve');
  context.clock.setCurrentTime(new Date('2027-02-05T23:05:00Z'));

  expect(await completeCheckout(context, checkoutId)).toMatchObject({ failure: 'slot-closed' });
  expect(await countRecords()).toEqual(NO_SALE);
});

test.each([
  ['moved', { ...SLOT, startsAt: new Date('2027-02-06T02:00:00Z') }],
  ['shortened', { ...SLOT, minutes: 25 }],
  ['deleted', null],
])('a slot that is %s during payment is not charged', async (_name, draft) => {
  const { context, seller, product, slotId, startCheckout, countRecords } =
    await createBookingSale();
  const checkoutId = await startCheckout('approve');
  const changes = { [slotId]: draft };
  await callAction(context, seller, 'changeSlots', { productId: product.id, changes });

  expect(await completeCheckout(context, checkoutId)).toMatchObject({ failure: 'slot-changed' });
  expect(await countRecords()).toEqual(NO_SALE);
});

test('a refused capture frees the capacity', async () => {
  const { context, startCheckout, getBookedCount } = await createBookingSale();
  const checkoutId = await startCheckout('approve');
  jest.spyOn(context.paymentGateway, 'capturePayment').mockResolvedValue('refused');

  await completeCheckout(context, checkoutId);

  expect(await getBookedCount()).toBe(0);
});

test('a capture that is repeated after a timeout books once', async () => {
  const { context, startCheckout, countRecords, getBookedCount } = await createBookingSale();
  const checkoutId = await startCheckout('approve');
  jest.spyOn(context.paymentGateway, 'capturePayment').mockRejectedValueOnce(new Error('Timeout'));
  await expect(completeCheckout(context, checkoutId)).rejects.toThrow('Timeout');

  await completeCheckout(context, checkoutId);

  expect(await countRecords()).toEqual(ONE_SALE);
  expect(await getBookedCount()).toBe(1);
});

test('a capture that is delayed until the slot has started charges nothing', async () => {
  const { context, startCheckout, countRecords } = await createBookingSale();
  const checkoutId = await startCheckout('approve');
  jest.spyOn(context.paymentGateway, 'capturePayment').mockRejectedValueOnce(new Error('Timeout'));
  await expect(completeCheckout(context, checkoutId)).rejects.toThrow('Timeout');
  context.clock.setCurrentTime(SLOT.startsAt);

  const checkout = await completeCheckout(context, checkoutId);

  expect(checkout?.failure).toBe('slot-closed');
  expect(await countRecords()).toEqual(NO_SALE);
});

test('50 concurrent buyers of a slot with capacity 1 make one order and one charge', async () => {
  const { context, startCheckout, countRecords, getBookedCount } = await createBookingSale();
  const checkoutIds = await Promise.all(
    Array.from({ length: 50 }, async () =>
      startCheckout('approve', (await createUser(context)).userId),
    ),
  );

  const checkouts = await Promise.all(checkoutIds.map((id) => completeCheckout(context, id)));

  const statuses = await Promise.all(
    checkoutIds.map((id) => context.paymentGateway.getPaymentStatus(id)),
  );
  expect(statuses.sort()).toEqual(['captured', ...Array<string>(49).fill('voided')]);
  expect(checkouts.filter((checkout) => checkout?.failure === 'sold-out')).toHaveLength(49);
  expect(await countRecords()).toEqual(ONE_SALE);
  expect(await getBookedCount()).toBe(1);
});
