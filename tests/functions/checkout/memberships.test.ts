import { purchaseProduct } from '@/dev/fakes/payment/purchaseProduct';
import { completeCheckout } from '@/functions/src/checkout/completeCheckout';
import { createCheckout } from '@/functions/src/checkout/createCheckout';
import { reconcileCheckouts } from '@/functions/src/checkout/reconcileCheckouts';
import { getCollections } from '@/functions/src/firestore/collections';
import { getMembershipCollection } from '@/functions/src/memberships/collections';

import { createSale, ONE_SALE } from './createSale';

const JOINED_AT = new Date('2027-01-31T00:30:00+09:00');
const ACTIVE_UNTIL = new Date('2027-03-03T00:30:00+09:00');

async function createMembershipSale() {
  const sale = await createSale({ type: 'membership' });
  const { firestore, clock } = sale.context;
  const id = `${sale.buyer.userId}_${sale.product.id}`;
  clock.setCurrentTime(JOINED_AT);
  return {
    ...sale,
    getMembership: async () => (await getMembershipCollection(firestore).doc(id).get()).data(),
    getEntitlement: async () => (await getCollections(firestore).entitlements.doc(id).get()).data(),
  };
}

test('joining stores the billing key, the price and the next charge', async () => {
  const { context, request, getMembership } = await createMembershipSale();

  const orderId = await purchaseProduct(context, request);

  expect(await getMembership()).toMatchObject({
    billingKey: await context.paymentGateway.getBillingKey(orderId),
    priceKrw: 20_000,
    joinedAt: JOINED_AT,
    nextChargeAt: new Date('2027-02-28T00:30:00+09:00'),
  });
});

test('access lasts until three days after the next charge', async () => {
  const { context, request, getEntitlement } = await createMembershipSale();

  await purchaseProduct(context, request);

  expect(await getEntitlement()).toMatchObject({ activeUntil: ACTIVE_UNTIL });
});

test('no other record of the sale has the billing key', async () => {
  const { context, request, listDocuments } = await createMembershipSale();

  const orderId = await purchaseProduct(context, request);

  const records = await Promise.all(
    ['checkouts', 'orders', 'entitlements', 'notifications'].map(listDocuments),
  );
  expect(JSON.stringify(records)).not.toContain(
    await context.paymentGateway.getBillingKey(orderId),
  );
});

test('an active member cannot join again', async () => {
  const { context, request, purchase } = await createMembershipSale();
  await purchaseProduct(context, request);

  expect(await createCheckout(context, purchase)).toEqual({ failure: 'already-owned' });
});

test('an expired member joins again with a new joining day', async () => {
  const { context, request, getMembership, getEntitlement } = await createMembershipSale();
  await purchaseProduct(context, request);
  context.clock.setCurrentTime(ACTIVE_UNTIL);

  const orderId = await purchaseProduct(context, request);

  expect(await getMembership()).toMatchObject({
    nextChargeAt: new Date('2027-04-03T00:30:00+09:00'),
  });
  expect(await getEntitlement()).toMatchObject({
    orderId,
    activeUntil: new Date('2027-04-06T00:30:00+09:00'),
  });
});

test('a timeout of getBillingKey ends in one sale after reconciliation', async () => {
  const { context, startCheckout, countRecords } = await createMembershipSale();
  const checkoutId = await startCheckout('approve');
  jest.spyOn(context.paymentGateway, 'getBillingKey').mockRejectedValueOnce(new Error('Timeout'));
  await expect(completeCheckout(context, checkoutId)).rejects.toThrow('Timeout');

  await reconcileCheckouts(context);

  expect(await countRecords()).toEqual(ONE_SALE);
});
