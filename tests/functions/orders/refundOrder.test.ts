import { purchaseProduct } from '@/dev/fakes/payment/purchaseProduct';
import { createStaff, setPlanTier } from '@/tests/support/server/userFactories';

import { createOrder, type TestOrder } from './createOrder';

describe('a lecture order that staff refund a month later, after a plan upgrade', () => {
  const REFUND_TIME = new Date('2027-03-05T03:00:00Z');
  let order: TestOrder;

  beforeAll(async () => {
    order = await createOrder({ type: 'lecture' });
    await setPlanTier(order.context, order.seller, 'premium');
    order.context.clock.setCurrentTime(REFUND_TIME);
    await order.refundOrder(await createStaff(order.context));
  });

  test('is refunded at the gateway', async () => {
    expect(await order.context.paymentGateway.getPaymentStatus(order.orderId)).toBe('refunded');
  });

  test('records who refunded it and when', async () => {
    expect(await order.getOrder()).toMatchObject({
      status: 'refunded',
      refund: { status: 'completed', issuedBy: 'staff', completedAt: REFUND_TIME },
    });
  });

  test('has no entitlement, and is not in salesCount', async () => {
    expect(await order.countRecords()).toMatchObject({ entitlements: 0, salesCount: 0 });
  });

  test('costs the seller what it earned, in the month of the refund', async () => {
    expect(await order.listDocuments('settlementEntries')).toMatchObject([
      { period: '2027-03', refundsKrw: 20_000, commissionKrw: -2_000, netKrw: -18_000 },
      { period: '2027-02', grossKrw: 20_000, commissionKrw: 2_000, netKrw: 18_000 },
    ]);
  });

  test('notifies the seller and the buyer', async () => {
    expect(await order.listNotifications('order-refunded', 'purchase-refunded')).toMatchObject([
      { kind: 'order-refunded', recipientId: order.seller.userId, amountKrw: 20_000 },
      { kind: 'purchase-refunded', recipientId: order.buyer.userId, amountKrw: 20_000 },
    ]);
  });
});

test('a seller is not notified of her own refund', async () => {
  const { refundOrder, listNotifications } = await createOrder();

  await refundOrder();

  expect(await listNotifications('order-refunded')).toEqual([]);
});

test.each([false, true])('a buyer with isStaff %s cannot refund her order', async (isStaff) => {
  const { buyer, refundOrder } = await createOrder();

  await expect(refundOrder({ ...buyer, isStaff })).rejects.toMatchObject({ code: 'forbidden' });
});

test.each([
  ['an undelivered commission', 'cancelled', 'commission', '2027-02-01T00:00:00Z'],
  ['an upcoming booking', 'cancelled', 'booking', '2027-02-01T00:00:00Z'],
  ['a past booking', 'refunded', 'booking', '2027-02-10T00:00:00Z'],
] as const)('the refund of %s gives the status %s', async (_name, expectedStatus, type, time) => {
  const { context, refundOrder, getOrder } = await createOrder({ type });
  context.clock.setCurrentTime(new Date(time));

  await refundOrder();

  expect((await getOrder()).status).toBe(expectedStatus);
});

test('the refund of a delivered commission gives the status refunded', async () => {
  const { deliverOrder, refundOrder, getOrder } = await createOrder({ type: 'commission' });
  await deliverOrder();

  await refundOrder();

  expect((await getOrder()).status).toBe('refunded');
});

test('a cancelled booking frees its slot', async () => {
  const { refundOrder, listBookedCounts } = await createOrder({ type: 'booking' });

  await refundOrder();

  expect(await listBookedCounts()).toEqual([0]);
});

test('a repeated refund leaves the access of a later purchase', async () => {
  const { context, request, refundOrder, getEntitlement } = await createOrder();
  await refundOrder();
  const laterOrderId = await purchaseProduct(context, request);

  await refundOrder();

  expect(await getEntitlement()).toMatchObject({ orderId: laterOrderId });
});

test('an order stored by version 0.2.0 can be refunded', async () => {
  const { context, orderId, getOrder, refundOrder, countRecords } = await createOrder();
  const newFields = [
    'delivery',
    'deliveryKeys',
    'previousSlotTime',
    'openedAt',
    'refundRequest',
    'isOpeningTracked',
    'remindedAt',
    'refund',
  ];
  const oldEntries = Object.entries(await getOrder()).filter(([key]) => !newFields.includes(key));
  await context.firestore.doc(`orders/${orderId}`).set(Object.fromEntries(oldEntries));

  await refundOrder();

  expect(await countRecords()).toMatchObject({ charges: 0, entitlements: 0, settlementEntries: 2 });
});
