import { eraseAccountData } from '@/functions/src/accounts/deletion/eraseAccountData';
import { DAY_MS } from '@/functions/src/media/cleanUpUpload';
import { deleteIdleStampedCopies } from '@/functions/src/stamps/deleteStampedCopies';
import { callAction } from '@/tests/support/server/callAction';

import { createStampedOrder } from './createStampedOrder';

const KEPT = { hasObject: true, documentCount: 1 };
const DELETED = { hasObject: false, documentCount: 0 };

let order: Awaited<ReturnType<typeof createStampedOrder>>;
let copyUrl: string;

beforeEach(async () => {
  order = await createStampedOrder();
  copyUrl = (await order.signDownload()).url;
});

async function getCopyState() {
  return {
    hasObject: (await fetch(copyUrl)).ok,
    documentCount: (await order.listDocuments('stampedCopies')).length,
  };
}

function advanceDays(dayCount: number): void {
  const { clock } = order.context;
  clock.setCurrentTime(new Date(clock.getCurrentTime().getTime() + dayCount * DAY_MS));
}

test('a refund deletes the copy', async () => {
  await order.refundOrder();

  expect(await getCopyState()).toEqual(DELETED);
});

test('a refund completes if the copy cannot be deleted', async () => {
  const { context, seller, orderId } = order;
  const deleteObject = () => Promise.reject(new Error('S3 returned 503.'));
  const failingContext = { ...context, objectStore: { ...context.objectStore, deleteObject } };

  const result = await callAction(failingContext, seller, 'refundOrder', { orderId });

  expect(result).toEqual({ status: 'completed' });
});

test("the erasure of the buyer's account deletes the copy", async () => {
  await eraseAccountData({ ...order.context, userId: order.buyer.userId });

  expect(await getCopyState()).toEqual(DELETED);
});

test('the daily job deletes a copy after 14 days without a request', async () => {
  advanceDays(15);

  await deleteIdleStampedCopies(order.context);

  expect(await getCopyState()).toEqual(DELETED);
});

test('a request restarts the 14 days', async () => {
  advanceDays(10);
  await order.signDownload();
  advanceDays(10);

  await deleteIdleStampedCopies(order.context);

  expect(await getCopyState()).toEqual(KEPT);
});
