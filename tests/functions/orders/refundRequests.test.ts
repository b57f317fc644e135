import { getInquiryId } from '@/domain/inquiry';
import type { Caller } from '@/functions/src/actions/runAction';
import { callAction } from '@/tests/support/server/callAction';
import { createStaff, createUser } from '@/tests/support/server/userFactories';

import { createOrder, type TestOrder } from './createOrder';

function requestRefund({ context, buyer, entitlementId }: TestOrder, reason = 'Wrong key') {
  return callAction(context, buyer, 'requestRefund', { entitlementId, reason });
}

function closeRequest({ context, orderId }: TestOrder, caller: Caller) {
  return callAction(context, caller, 'closeRefundRequest', { orderId });
}

async function createRequest() {
  const order = await createOrder();
  await requestRefund(order);
  return order;
}

describe('a refund request that is sent twice', () => {
  let order: TestOrder;

  beforeAll(async () => {
    order = await createRequest();
    await requestRefund(order, 'Another reason');
  });

  test.each(['getOrder', 'getEntitlement'] as const)('is open in %s', async (getDocument) => {
    expect((await order[getDocument]())?.refundRequest).toMatchObject({
      status: 'open',
      reason: 'Wrong key',
    });
  });

  test('opens an inquiry with one message', async () => {
    const inquiryId = getInquiryId(await order.getOrder());

    expect(await order.listDocuments(`inquiries/${inquiryId}/messages`)).toMatchObject([
      { senderId: order.buyer.userId, text: 'Refund request · ₩20,000\nWrong key' },
    ]);
  });

  test('notifies the seller once', async () => {
    expect(await order.listNotifications('refund-requested', 'inquiry-message')).toMatchObject([
      { kind: 'refund-requested', recipientId: order.seller.userId, orderId: order.orderId },
    ]);
  });

  test('cannot be closed by the buyer', async () => {
    await expect(closeRequest(order, order.buyer)).rejects.toMatchObject({ code: 'forbidden' });
  });
});

test.each(['orderId', 'entitlementId'] as const)(
  "a request with another user's %s is refused",
  async (key) => {
    const { context, orderId, entitlementId } = await createOrder();
    const input = { ...(key === 'orderId' ? { orderId } : { entitlementId }), reason: 'Wrong key' };

    const request = callAction(context, await createUser(context), 'requestRefund', input);

    await expect(request).rejects.toMatchObject({ code: 'not-found' });
  },
);

test('a refund accepts the request', async () => {
  const { refundOrder, getOrder } = await createRequest();

  await refundOrder();

  expect((await getOrder()).refundRequest?.status).toBe('accepted');
});

test('the buyer sees that staff have closed her request', async () => {
  const order = await createRequest();

  await closeRequest(order, await createStaff(order.context));

  expect((await order.getEntitlement())?.refundRequest?.status).toBe('closed');
});

test('a buyer can ask again after her request is closed', async () => {
  const order = await createRequest();
  await closeRequest(order, order.seller);
  order.context.clock.setCurrentTime(new Date('2027-02-02T00:00:00Z'));

  await requestRefund(order, 'Page 3 is missing');

  expect((await order.getOrder()).refundRequest).toMatchObject({
    status: 'open',
    reason: 'Page 3 is missing',
  });
});
