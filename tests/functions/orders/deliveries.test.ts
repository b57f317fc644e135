import { purchaseProduct } from '@/dev/fakes/payment/purchaseProduct';
import type { StoredFile } from '@/domain/files';
import { getOpeningStatus } from '@/domain/orderRules';
import type { Caller } from '@/functions/src/actions/runAction';
import { cleanUpUploads } from '@/functions/src/media/cleanUpUploads';
import { getCompletedUpload } from '@/functions/src/media/uploads';
import { callAction } from '@/tests/support/server/callAction';
import { uploadFile } from '@/tests/support/server/uploadFactories';
import { createStaff, createUser } from '@/tests/support/server/userFactories';

import { createOrder, type TestOrder } from './createOrder';

function signUrl({ context }: TestOrder, caller: Caller, { storageKey }: StoredFile) {
  return callAction(context, caller, 'signDownloadUrl', { storageKey });
}

async function createDelivery() {
  const order = await createOrder({ type: 'commission' });
  const file = await uploadFile(order.context, order.seller, { fileName: '편곡.pdf' });
  await order.deliverOrder([{ storageKey: file.storageKey }]);
  return { order, file };
}

describe('a delivered commission', () => {
  let order: TestOrder;
  let file: StoredFile;

  beforeAll(async () => {
    ({ order, file } = await createDelivery());
  });

  test('has the status delivered', async () => {
    expect((await order.getOrder()).status).toBe('delivered');
  });

  test('has its note and verified files in the entitlement', async () => {
    expect((await order.getEntitlement())?.delivery).toMatchObject({
      note: 'Enjoy!',
      files: [file],
    });
  });

  test('notifies the buyer', async () => {
    expect(await order.listNotifications('commission-delivered')).toMatchObject([
      { recipientId: order.buyer.userId, entitlementId: order.entitlementId },
    ]);
  });

  test('can be downloaded by its buyer', async () => {
    const { url } = await signUrl(order, order.buyer, file);

    expect(await (await fetch(url)).text()).toContain('%PDF');
  });

  test('cannot be downloaded by another buyer of the product', async () => {
    const otherBuyer = await createUser(order.context);
    await purchaseProduct(order.context, { ...order.request, buyerId: otherBuyer.userId });

    await expect(signUrl(order, otherBuyer, file)).rejects.toMatchObject({ code: 'forbidden' });
  });

  test('cannot be delivered again', async () => {
    await expect(order.deliverOrder()).rejects.toMatchObject({ code: 'order-not-open' });
  });
});

test('the cleanup keeps a delivered file', async () => {
  const {
    order: { context },
    file,
  } = await createDelivery();

  for (const time of ['2027-04-01T00:00:00Z', '2027-06-01T00:00:00Z']) {
    context.clock.setCurrentTime(new Date(time));
    await cleanUpUploads(context);
  }

  expect(await getCompletedUpload(context.firestore, file.storageKey)).not.toBeNull();
});

test('a refund ends the access to a delivered file', async () => {
  const { order, file } = await createDelivery();

  await order.refundOrder();

  await expect(signUrl(order, order.buyer, file)).rejects.toMatchObject({ code: 'forbidden' });
});

test("a delivery of another user's file is refused", async () => {
  const { context, buyer, deliverOrder } = await createOrder({ type: 'commission' });
  const file = await uploadFile(context, buyer);

  await expect(deliverOrder([file])).rejects.toMatchObject({ code: 'upload-incomplete' });
});

test('staff cannot deliver', async () => {
  const { context, deliverOrder } = await createOrder({ type: 'commission' });

  await expect(deliverOrder([], await createStaff(context))).rejects.toMatchObject({
    code: 'forbidden',
  });
});

test('an order of another type cannot be delivered', async () => {
  const { deliverOrder } = await createOrder();

  await expect(deliverOrder()).rejects.toMatchObject({ code: 'order-not-open' });
});

test.each([
  ['buyer', 'opened'],
  ['seller', 'unopened'],
] as const)('a download by the %s leaves the order %s', async (role, expectedStatus) => {
  const order = await createOrder();

  await signUrl(order, order[role], order.product.assets[0]!);

  expect(getOpeningStatus(await order.getOrder())).toBe(expectedStatus);
});

test('a second download keeps the time of the first', async () => {
  const { order, file } = await createDelivery();
  await signUrl(order, order.buyer, file);
  order.context.clock.setCurrentTime(new Date('2027-02-05T00:00:00Z'));

  await signUrl(order, order.buyer, file);

  expect((await order.getOrder()).openedAt).toEqual(new Date('2027-01-31T15:30:00Z'));
});
