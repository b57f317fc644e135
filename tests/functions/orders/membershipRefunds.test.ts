import { purchaseProduct } from '@/dev/fakes/payment/purchaseProduct';
import { timestampSchema } from '@/domain/documents';
import { renewMemberships } from '@/functions/src/memberships/renewMemberships';
import { reconcileRefunds } from '@/functions/src/orders/reconcileRefunds';
import { startRefund } from '@/functions/src/orders/startRefund';
import { callAction } from '@/tests/support/server/callAction';

import { interruptStep } from '../checkout/interruptStep';
import { createMember, createTime, type Member } from '../memberships/createMember';

function refundOrder({ context, seller }: Member, orderId: string) {
  return callAction(context, seller, 'refundOrder', { orderId });
}

async function createRenewedMember() {
  const member = await createMember();
  await member.runJobOn('2027-02-28');
  return { ...member, renewalId: `${member.orderId}-202702-1` };
}

test('the refund of the current month removes the entitlement', async () => {
  const member = await createRenewedMember();

  await refundOrder(member, member.renewalId);

  expect(await member.getEntitlement()).toBeUndefined();
});

test('the refund of the current month stops the renewals', async () => {
  const member = await createMember();

  await refundOrder(member, member.orderId);

  await member.runJobOn('2027-02-28');
  expect(await member.countRecords()).toMatchObject({ charges: 0, orders: 1 });
});

test('the refund of a cancelled month removes the entitlement', async () => {
  const member = await createMember();
  await member.cancelMembership();

  await refundOrder(member, member.orderId);

  expect(await member.getEntitlement()).toBeUndefined();
});

test('the refund of an earlier month leaves the membership', async () => {
  const member = await createRenewedMember();
  const entitlement = await member.getEntitlement();

  await refundOrder(member, member.orderId);

  expect(await member.getEntitlement()).toEqual(entitlement);
});

test('the refund of an ended membership leaves a later one', async () => {
  const member = await createMember();
  await member.cancelMembership();
  member.context.clock.setCurrentTime(createTime('2027-02-28'));
  const laterOrderId = await purchaseProduct(member.context, member.request);

  await refundOrder(member, member.orderId);

  expect(await member.getEntitlement()).toMatchObject({ orderId: laterOrderId });
});

test.each([
  ['after', 'getPaymentStatus', 'no charge and no access', 0, undefined],
  ['before', 'capturePayment', 'the new month', 1, createTime('2027-03-31')],
  ['after', 'capturePayment', 'the new month', 1, createTime('2027-03-31')],
] as const)(
  'a refund %s the renewal calls %s ends in %s',
  async (moment, step, _name, charges, activeUntil) => {
    const member = await createMember();
    const { context, orderId } = member;
    context.clock.setCurrentTime(createTime('2027-02-28'));

    await renewMemberships(
      interruptStep(context, moment, step, () => refundOrder(member, orderId)),
    );

    expect(await member.countRecords()).toMatchObject({ charges, reservations: 0 });
    expect((await member.getEntitlement())?.activeUntil).toEqual(activeUntil);
  },
);

test('a request from the app is for the last paid month', async () => {
  const { context, buyer, entitlementReference, renewalId, listDocuments } =
    await createRenewedMember();

  await callAction(context, buyer, 'requestRefund', {
    entitlementId: entitlementReference.id,
    reason: 'No posts',
  });

  const flaggedOrders = (await listDocuments('orders')).filter(
    ({ refundRequest }) => refundRequest,
  );
  expect(flaggedOrders).toMatchObject([{ id: renewalId }]);
});

test('each month records its own opening', async () => {
  const { context, buyer, entitlementReference, runJobOn, listDocuments } = await createMember();
  const input = { entitlementId: entitlementReference.id };
  await callAction(context, buyer, 'recordOpening', input);
  await runJobOn('2027-02-28');

  await callAction(context, buyer, 'recordOpening', input);

  expect(
    (await listDocuments('orders')).map(({ openedAt }) => timestampSchema.parse(openedAt)),
  ).toEqual([createTime('2027-01-31'), createTime('2027-02-28')]);
});

test('the interrupted refunds of two months are reconciled in one run', async () => {
  const member = await createRenewedMember();
  const { context, seller, orderId, renewalId } = member;
  for (const id of [orderId, renewalId]) await startRefund({ ...context, ...seller }, id);

  await reconcileRefunds(context);

  expect(await member.countRecords()).toMatchObject({ entitlements: 0, settlementEntries: 4 });
});
