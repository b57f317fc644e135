import { deleteOrderStampedCopies } from '@/functions/src/stamps/deleteStampedCopies';
import { getStampedCopyCollection } from '@/functions/src/stamps/stampedCopies';
import { PDF_CONTENT } from '@/tests/support/server/uploadFactories';

import { createStampedOrder } from './createStampedOrder';

const LEASE_MS = 60_000;

let order: Awaited<ReturnType<typeof createStampedOrder>>;

beforeAll(async () => {
  order = await createStampedOrder();
});

beforeEach(async () => {
  await deleteOrderStampedCopies(order.context, order.orderId);
  order.putObject.mockClear();
});

/** Leaves the expired lease of the last of `crashCount` requests that never finished. */
async function simulateCrashes(crashCount: number): Promise<void> {
  const { clock, firestore } = order.context;
  await order.signDownload();
  const [reference] = await getStampedCopyCollection(firestore).listDocuments();
  await reference!.update({ status: 'stamping', expiredLeaseCount: crashCount - 1 });
  clock.setCurrentTime(new Date(clock.getCurrentTime().getTime() + LEASE_MS));
}

describe('the copy', () => {
  test('is written once for repeated requests', async () => {
    await order.signDownload();

    await order.signDownload();

    expect(order.putObject).toHaveBeenCalledTimes(1);
  });

  test('is written once for 10 concurrent requests', async () => {
    await Promise.all(Array.from({ length: 10 }, () => order.signDownload()));

    expect(order.putObject).toHaveBeenCalledTimes(1);
  });

  test('is written again if its object is missing', async () => {
    await order.signDownload();
    await order.context.objectStore.deleteObject(order.putObject.mock.calls[0]![0]);

    expect(await order.downloadText()).toContain(order.orderId);
  });
});

describe('a buyer whose requests crash their instance', () => {
  test('receives her copy after 2 crashes', async () => {
    await simulateCrashes(2);

    expect(await order.downloadText()).toContain(order.orderId);
  });

  test('receives the original after 3 crashes', async () => {
    await simulateCrashes(3);

    expect(await order.downloadFile()).toEqual(PDF_CONTENT);
  });
});

describe('a failure of the object store', () => {
  const failure = new Error('S3 returned 503.');

  test('is an error, not an unstamped file', async () => {
    order.putObject.mockRejectedValueOnce(failure);

    await expect(order.signDownload()).rejects.toThrow(failure);
  });

  test('can be retried at once', async () => {
    order.putObject.mockRejectedValueOnce(failure);
    await order.signDownload().catch(() => undefined);

    expect(await order.downloadText()).toContain(order.orderId);
  });

  test('after 2 crashes does not count as the third', async () => {
    await simulateCrashes(2);
    order.putObject.mockRejectedValueOnce(failure);
    await order.signDownload().catch(() => undefined);

    expect(await order.downloadText()).toContain(order.orderId);
  });

  test('does not count as an opening', async () => {
    const { putObject, signDownload, getOrder } = await createStampedOrder();
    putObject.mockRejectedValueOnce(failure);

    await signDownload().catch(() => undefined);

    expect(await getOrder()).toMatchObject({ openedAt: null });
  });
});
