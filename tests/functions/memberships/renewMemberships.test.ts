import { purchaseProduct } from '@/dev/fakes/payment/purchaseProduct';
import { getCollections } from '@/functions/src/firestore/collections';
import { callAction } from '@/tests/support/server/callAction';
import { createUser } from '@/tests/support/server/userFactories';

import { createMember, createTime } from './createMember';

test('nothing is charged before the renewal day', async () => {
  const { runJobOn, capturedAmounts } = await createMember();

  await runJobOn('2027-02-27');

  expect(capturedAmounts.size).toBe(1);
});

test('a renewal extends the entitlement, which keeps its progress and joining date', async () => {
  const { runJobOn, entitlementReference, getEntitlement } = await createMember();
  await entitlementReference.update({ progress: { video: 42 } });

  await runJobOn('2027-02-28');

  expect(await getEntitlement()).toMatchObject({
    createdAt: createTime('2027-01-31'),
    progress: { video: 42 },
    activeUntil: createTime('2027-04-03'),
    renewal: { nextChargeAt: createTime('2027-03-31'), priceKrw: 20_000, hasFailed: false },
  });
});

test('the seller is notified of the order of a renewal', async () => {
  const { runJobOn, orderId, seller, listOrderNotifications } = await createMember();

  await runJobOn('2027-02-28');

  expect(await listOrderNotifications()).toContainEqual(
    expect.objectContaining({ recipientId: seller.userId, orderId: `${orderId}-202702-1` }),
  );
});

test('malformed progress does not stop a renewal', async () => {
  const { context, runJobOn, entitlementReference, capturedAmounts } = await createMember();
  await context.firestore.doc(entitlementReference.path).update({ progress: { video: ['text'] } });

  await runJobOn('2027-02-28');

  expect(capturedAmounts.size).toBe(2);
});

test('a hidden product keeps renewing', async () => {
  const { context, seller, product, runJobOn, capturedAmounts } = await createMember();
  const input = { productId: product.id, isVisible: false };
  await callAction(context, seller, 'setProductVisibility', input);

  await runJobOn('2027-02-28');

  expect(capturedAmounts.size).toBe(2);
});

test.each(['buyer', 'seller'] as const)('a deleted %s ends the membership', async (role) => {
  const member = await createMember();
  const { users } = getCollections(member.context.firestore);
  await users.doc(member[role].userId).update({ deletedAt: createTime('2027-02-10') });

  await member.runJobOn('2027-02-28');

  expect(member.capturedAmounts.size).toBe(1);
  expect(await member.getEntitlement()).toMatchObject({
    activeUntil: createTime('2027-02-28'),
    renewal: null,
  });
});

test('a run that is two days late keeps the joining day', async () => {
  const { runJobOn, getEntitlement } = await createMember();

  await runJobOn('2027-03-02');

  expect((await getEntitlement())?.renewal?.nextChargeAt).toEqual(createTime('2027-03-31'));
});

test('a run after access has ended charges nothing', async () => {
  const { runJobOn, getEntitlement, capturedAmounts } = await createMember();

  await runJobOn('2027-05-31');

  expect(capturedAmounts.size).toBe(1);
  expect(await getEntitlement()).toMatchObject({
    activeUntil: createTime('2027-03-03'),
    renewal: null,
  });
});

test('joining again before the job has ended the membership deletes the old key', async () => {
  const { context, request, billingKey, runJobOn } = await createMember();
  const deleteBillingKey = jest.spyOn(context.paymentGateway, 'deleteBillingKey');
  context.clock.setCurrentTime(createTime('2027-03-05'));
  await purchaseProduct(context, request);

  await runJobOn('2027-03-05');

  expect(deleteBillingKey.mock.calls).toEqual([[billingKey]]);
});

test('one failing renewal does not stop the others', async () => {
  const { context, request, runJobOn, capturedAmounts } = await createMember();
  await purchaseProduct(context, { ...request, buyerId: (await createUser(context)).userId });
  jest
    .spyOn(context.paymentGateway, 'authorizeWithBillingKey')
    .mockRejectedValueOnce(new Error('Timeout'));

  await expect(runJobOn('2027-02-28')).rejects.toThrow('failed for 1 documents');

  expect(capturedAmounts.size).toBe(3);
});
