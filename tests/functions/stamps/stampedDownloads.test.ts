import { randomUUID } from 'node:crypto';

import { purchaseProduct } from '@/dev/fakes/payment/purchaseProduct';
import { getStampedCopyCollection } from '@/functions/src/stamps/stampedCopies';
import { callAction } from '@/tests/support/server/callAction';
import { editProduct, getProduct, reviewProduct } from '@/tests/support/server/productFactories';
import { PDF_CONTENT, uploadFile } from '@/tests/support/server/uploadFactories';
import { createStaff, createUser } from '@/tests/support/server/userFactories';
import { createPdf } from '@/tests/support/webviews/createPdf';

import { createStampedOrder } from './createStampedOrder';

let order: Awaited<ReturnType<typeof createStampedOrder>>;

beforeEach(async () => {
  order = await createStampedOrder();
});

/** Adds an approved asset to the product, and returns its key. */
async function addAsset({ content = PDF_CONTENT as Buffer, isSample = false }): Promise<string> {
  const { context, seller, product } = order;
  const file = await uploadFile(context, seller, { content });
  await editProduct(context, product, { assets: [...product.assets, { ...file, isSample }] });
  await reviewProduct(context, product.id);
  return file.storageKey;
}

describe('a buyer', () => {
  test('receives her name and order number', async () => {
    expect(await order.downloadText()).toBe(
      `Purchased by ${order.buyer.displayName} · Order ${order.orderId}`,
    );
  });

  test("does not receive another buyer's copy", async () => {
    await order.signDownload();
    const otherBuyer = await createUser(order.context);
    const request = { ...order.request, buyerId: otherBuyer.userId };
    const otherOrderId = await purchaseProduct(order.context, request);

    expect(await order.downloadText(otherBuyer)).toContain(otherOrderId);
  });

  test('is told the size of the copy', async () => {
    const { stampedCopy } = await order.signDownload();

    expect(stampedCopy).toEqual({
      orderId: order.orderId,
      bytes: (await order.downloadFile()).length,
    });
  });

  test('receives the copy under the name of the original', async () => {
    const { headers } = await fetch((await order.signDownload()).url);

    expect(headers.get('Content-Disposition')).toBe("attachment; filename*=UTF-8''score.pdf");
  });

  test('receives the new order number after a refund and a repurchase', async () => {
    await order.signDownload();
    await order.refundOrder();

    const newOrderId = await purchaseProduct(order.context, order.request);

    expect(await order.downloadText()).toContain(newOrderId);
  });
});

describe('the original', () => {
  test('goes to the owner', async () => {
    expect(await order.downloadFile(order.seller)).toEqual(PDF_CONTENT);
  });

  test('goes to a staff reviewer', async () => {
    expect(await order.downloadFile(await createStaff(order.context))).toEqual(PDF_CONTENT);
  });

  test('of the free sample goes to a buyer', async () => {
    const storageKey = await addAsset({ isSample: true });

    expect(await order.downloadFile(order.buyer, storageKey)).toEqual(PDF_CONTENT);
  });

  test('of an encrypted file goes to a buyer', async () => {
    const content = createPdf([{ content: '' }], { password: 'waltz' });
    const storageKey = await addAsset({ content });

    expect(await order.downloadFile(order.buyer, storageKey)).toEqual(content);
  });

  test('goes to a buyer as soon as stamps are off, without a review', async () => {
    await order.signDownload();

    await editProduct(order.context, order.product, { isStampEnabled: false });

    expect(await order.downloadFile()).toEqual(PDF_CONTENT);
  });
});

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

  test('is written again if its lease has expired', async () => {
    const { context } = order;
    await order.signDownload();
    const [reference] = await getStampedCopyCollection(context.firestore).listDocuments();
    await reference!.update({ status: 'stamping' });
    context.clock.setCurrentTime(new Date(context.clock.getCurrentTime().getTime() + 60_000));

    await order.signDownload();

    expect(order.putObject).toHaveBeenCalledTimes(2);
  });

  test('is written again if its object is missing', async () => {
    await order.signDownload();
    await order.context.objectStore.deleteObject(order.putObject.mock.calls[0]![0]);

    expect(await order.downloadText()).toContain(order.orderId);
  });
});

describe('a failure of the object store', () => {
  beforeEach(() => order.putObject.mockRejectedValueOnce(new Error('S3 returned 503.')));

  test('is an error, not an unstamped file', async () => {
    await expect(order.signDownload()).rejects.toThrow('S3 returned 503.');
  });

  test('does not count as an opening', async () => {
    await order.signDownload().catch(() => undefined);

    expect(await order.getOrder()).toMatchObject({ openedAt: null });
  });

  test('can be retried at once', async () => {
    await order.signDownload().catch(() => undefined);

    expect(await order.downloadText()).toContain(order.orderId);
  });
});

test('a duplicate has the setting of its original', async () => {
  const { context, seller, product } = order;
  const copyId = randomUUID();

  await callAction(context, seller, 'duplicateProduct', { productId: product.id, copyId });

  expect(await getProduct(context, copyId)).toMatchObject({ isStampEnabled: true });
});
