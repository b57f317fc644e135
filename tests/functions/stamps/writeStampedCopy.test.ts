import { writeStampedCopy } from '@/functions/src/stamps/writeStampedCopy';
import { waitUntil } from '@/tests/support/media/waitUntil';

import { createOrder } from '../orders/createOrder';

const RUNNING_COUNT = 2;
const QUEUED_COUNT = 16;

/** Requests one copy more than an instance accepts, while the object store does not answer. */
async function overloadInstance() {
  const { context, buyer, orderId } = await createOrder();
  let isStalled = true;
  const readObject = jest.fn(async () => {
    await waitUntil(() => !isStalled);
    throw new Error('S3 returned 503.');
  });
  const stalledContext = { ...context, objectStore: { ...context.objectStore, readObject } };
  const copy = { buyerId: buyer.userId, orderId, objectKey: 'stamped/copy' };
  const requests = Array.from({ length: RUNNING_COUNT + QUEUED_COUNT + 1 }, () =>
    writeStampedCopy(stalledContext, 'file/mira/score', copy),
  );

  const firstError = await Promise.race(requests).catch((error: unknown) => error);
  const runningCount = readObject.mock.calls.length;
  isStalled = false;
  await Promise.allSettled(requests);
  return { firstError, runningCount };
}

test('an instance reads at most 2 originals at a time', async () => {
  expect(await overloadInstance()).toMatchObject({ runningCount: 2 });
});

test('an instance refuses a file while 16 are waiting', async () => {
  const { firstError } = await overloadInstance();

  expect(firstError).toHaveProperty('message', expect.stringContaining('16 files are waiting'));
});
