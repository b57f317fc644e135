import * as logger from 'firebase-functions/logger';

import { reconcileRefunds } from '@/functions/src/orders/reconcileRefunds';
import { callAction } from '@/tests/support/server/callAction';

import { createOrder, type TestOrder } from './createOrder';
import { ONE_SALE } from '../checkout/createSale';
import { interruptStep, type Moment, simulateCrash, type Step } from '../checkout/interruptStep';

const ONE_REFUND = {
  ...ONE_SALE,
  charges: 0,
  entitlements: 0,
  settlementEntries: 2,
  salesCount: 0,
};

jest.mock('firebase-functions/logger');

function refundWithInterruption(
  { context, seller, orderId }: TestOrder,
  moment: Moment,
  step: Step,
  interrupt: () => Promise<unknown> = simulateCrash,
) {
  const interruptedContext = interruptStep(context, moment, step, interrupt);
  return callAction(interruptedContext, seller, 'refundOrder', { orderId });
}

test.each([
  ['before', 'commit 1', 'the sale', ONE_SALE],
  ['after', 'commit 1', 'one refund', ONE_REFUND],
  ['before', 'refundPayment', 'one refund', ONE_REFUND],
  ['after', 'refundPayment', 'one refund', ONE_REFUND],
  ['after', 'commit 2', 'one refund', ONE_REFUND],
] as const)('a crash %s %s ends in %s', async (moment, step, _name, expectedCounts) => {
  const order = await createOrder();
  await Promise.allSettled([refundWithInterruption(order, moment, step)]);

  await reconcileRefunds(order.context);

  expect(await order.countRecords()).toEqual(expectedCounts);
});

test('a gateway failure is logged, and the refund is reported as pending', async () => {
  const order = await createOrder();

  const result = await refundWithInterruption(order, 'before', 'refundPayment');

  expect(result).toEqual({ status: 'pending' });
  expect(logger.error).toHaveBeenCalledWith(
    expect.stringContaining(order.orderId),
    expect.any(Error),
  );
});

test('a failed reconciliation logs the order and the cause', async () => {
  const order = await createOrder();
  await refundWithInterruption(order, 'before', 'refundPayment');
  const cause = new Error('Gateway timeout.');
  jest.spyOn(order.context.paymentGateway, 'refundPayment').mockRejectedValue(cause);

  await expect(reconcileRefunds(order.context)).rejects.toThrow('1 refunds');

  expect(logger.error).toHaveBeenCalledWith(expect.stringContaining(order.orderId), cause);
});

test('a refund that reconciliation finishes is entered in that month', async () => {
  const order = await createOrder();
  await refundWithInterruption(order, 'after', 'refundPayment');
  order.context.clock.setCurrentTime(new Date('2027-03-02T00:00:00Z'));

  await reconcileRefunds(order.context);

  expect(await order.listDocuments('settlementEntries')).toContainEqual(
    expect.objectContaining({ kind: 'refund', period: '2027-03' }),
  );
});

test('a refund that the gateway refuses changes nothing', async () => {
  const { context, refundOrder, getOrder } = await createOrder();
  const paidOrder = await getOrder();
  jest.spyOn(context.paymentGateway, 'refundPayment').mockResolvedValue('refused');

  await expect(refundOrder()).rejects.toMatchObject({ code: 'refund-refused' });

  expect(await getOrder()).toEqual(paidOrder);
});

test.each(['before', 'after'] as const)(
  'a second refund %s refundPayment ends in one refund',
  async (moment) => {
    const order = await createOrder();

    await refundWithInterruption(order, moment, 'refundPayment', order.refundOrder);

    expect(await order.countRecords()).toEqual(ONE_REFUND);
  },
);

test('a pending refund blocks a delivery', async () => {
  const order = await createOrder({ type: 'commission' });
  await refundWithInterruption(order, 'before', 'refundPayment');

  await expect(order.deliverOrder()).rejects.toMatchObject({ code: 'order-not-open' });
});

test('a concurrent refund and delivery end in one refund', async () => {
  const { refundOrder, deliverOrder, countRecords } = await createOrder({ type: 'commission' });

  await Promise.allSettled([refundOrder(), deliverOrder(), refundOrder()]);

  expect(await countRecords()).toEqual(ONE_REFUND);
});

test('a concurrent refund and move leave both slots free', async () => {
  const order = await createOrder({ type: 'booking', slots: [{}, {}] });

  await Promise.allSettled([order.moveBooking(1), order.refundOrder()]);

  expect(await order.listBookedCounts()).toEqual([0, 0]);
});
