import { randomUUID } from 'node:crypto';

import { FieldValue } from 'firebase-admin/firestore';

import { purchaseProduct } from '@/dev/fakes/payment/purchaseProduct';
import { callAction } from '@/tests/support/server/callAction';
import { editProduct, getProduct, reviewProduct } from '@/tests/support/server/productFactories';
import { PDF_CONTENT, uploadFile } from '@/tests/support/server/uploadFactories';
import { createStaff, createUser } from '@/tests/support/server/userFactories';
import { createPdf } from '@/tests/support/webviews/createPdf';

import { createStampedOrder } from './createStampedOrder';

const ENCRYPTED_CONTENT = createPdf([{ content: '' }], { password: 'waltz' });

describe('with stamps on', () => {
  let order: Awaited<ReturnType<typeof createStampedOrder>>;
  let sampleKey: string;
  let encryptedKey: string;

  beforeAll(async () => {
    order = await createStampedOrder();
    const { context, seller, product } = order;
    const sample = { ...(await uploadFile(context, seller)), isSample: true };
    const encryptedFile = await uploadFile(context, seller, { content: ENCRYPTED_CONTENT });
    await editProduct(context, product, { assets: [...product.assets, sample, encryptedFile] });
    await reviewProduct(context, product.id);
    [sampleKey, encryptedKey] = [sample.storageKey, encryptedFile.storageKey];
  });

  test('a buyer receives her name and order number', async () => {
    expect(await order.downloadText()).toBe(
      `Purchased by ${order.buyer.displayName} · Order ${order.orderId}`,
    );
  });

  test("a buyer does not receive another buyer's copy", async () => {
    await order.signDownload();
    const otherBuyer = await createUser(order.context);
    const request = { ...order.request, buyerId: otherBuyer.userId };
    const otherOrderId = await purchaseProduct(order.context, request);

    expect(await order.downloadText(otherBuyer)).toContain(otherOrderId);
  });

  test('a buyer is told the size of the copy', async () => {
    const { stampedCopy } = await order.signDownload();

    expect(stampedCopy).toEqual({
      orderId: order.orderId,
      bytes: (await order.downloadFile()).length,
    });
  });

  test('the copy has the name of the original', async () => {
    const { headers } = await fetch((await order.signDownload()).url);

    expect(headers.get('Content-Disposition')).toBe("attachment; filename*=UTF-8''score.pdf");
  });

  test('the owner receives the original', async () => {
    expect(await order.downloadFile(order.seller)).toEqual(PDF_CONTENT);
  });

  test('a staff reviewer receives the original', async () => {
    expect(await order.downloadFile(await createStaff(order.context))).toEqual(PDF_CONTENT);
  });

  test('a buyer receives the original of the free sample', async () => {
    expect(await order.downloadFile(order.buyer, sampleKey)).toEqual(PDF_CONTENT);
  });

  test('a buyer receives the original of an encrypted file', async () => {
    expect(await order.downloadFile(order.buyer, encryptedKey)).toEqual(ENCRYPTED_CONTENT);
  });

  test('a duplicate of the product has stamps on', async () => {
    const { context, seller, product } = order;
    const copyId = randomUUID();

    await callAction(context, seller, 'duplicateProduct', { productId: product.id, copyId });

    expect(await getProduct(context, copyId)).toMatchObject({ isStampEnabled: true });
  });
});

test('a buyer receives the new order number after a refund and a repurchase', async () => {
  const order = await createStampedOrder();
  await order.signDownload();
  await order.refundOrder();

  const newOrderId = await purchaseProduct(order.context, order.request);

  expect(await order.downloadText()).toContain(newOrderId);
});

describe('the original goes to a buyer', () => {
  test('as soon as stamps are off, without a review', async () => {
    const order = await createStampedOrder();
    await order.signDownload();

    await editProduct(order.context, order.product, { isStampEnabled: false });

    expect(await order.downloadFile()).toEqual(PDF_CONTENT);
  });

  test('who paid before stamps were on', async () => {
    const order = await createStampedOrder({ isStampEnabled: false });

    await editProduct(order.context, order.product, { isStampEnabled: true });

    expect(await order.downloadFile()).toEqual(PDF_CONTENT);
  });

  test('whose entitlement is of version 0.2.0', async () => {
    const { context, entitlementId, downloadFile } = await createStampedOrder();
    const entitlement = context.firestore.doc(`entitlements/${entitlementId}`);

    await entitlement.update('isStampEnabled', FieldValue.delete());

    expect(await downloadFile()).toEqual(PDF_CONTENT);
  });
});
