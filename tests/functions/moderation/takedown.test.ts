import { randomUUID } from 'node:crypto';

import type { Product } from '@/domain/product';
import { getCollections } from '@/functions/src/firestore/collections';
import { getTakedownReference } from '@/functions/src/moderation/collections';
import { callAction } from '@/tests/support/server/callAction';
import { createTestContext } from '@/tests/support/server/createTestContext';
import {
  getPageTarget,
  getProductTarget,
  restoreContent,
  takeDownContent,
} from '@/tests/support/server/moderationFactories';
import { createProduct, editProduct, getProduct } from '@/tests/support/server/productFactories';
import { getPublishedProduct } from '@/tests/support/server/storedDocuments';
import {
  createHandle,
  createSeller,
  createStaff,
  type TestSeller,
} from '@/tests/support/server/userFactories';

const context = createTestContext();
let seller: TestSeller;
let product: Product;

beforeEach(async () => {
  seller = await createSeller(context);
  product = await createProduct(context, seller, { type: 'membership', title: 'Club' });
});

async function listTakedownNotifications() {
  const { notifications } = getCollections(context.firestore);
  const { docs } = await notifications.where('recipientId', '==', seller.userId).get();
  return docs.map((snapshot) => snapshot.data()).filter(({ kind }) => kind.endsWith('taken-down'));
}

describe('a product that is taken down', () => {
  beforeEach(() => takeDownContent(context, getProductTarget(product)));

  test('notifies its creator once, with the first reason', async () => {
    await takeDownContent(context, getProductTarget(product), 'Second reason');

    expect(await listTakedownNotifications()).toMatchObject([
      { kind: 'product-taken-down', productTitle: 'Club', reason: 'Copied score' },
    ]);
  });

  test.each([
    ['setProductVisibility', { isVisible: true }],
    ['submitProduct', {}],
    ['duplicateProduct', { copyId: randomUUID() }],
  ] as const)('refuses %s', async (action, input) => {
    await expect(
      callAction(context, seller, action, { productId: product.id, ...input }),
    ).rejects.toMatchObject({ code: 'product-taken-down' });
  });

  test('stays out of review after an edit', async () => {
    expect(await editProduct(context, product, { title: 'Club II' })).toMatchObject({
      status: 'rejected',
      takedownReason: 'Copied score',
    });
  });

  test('stays hidden after a restoration if its creator hid it', async () => {
    await callAction(context, seller, 'setProductVisibility', {
      productId: product.id,
      isVisible: false,
    });

    await restoreContent(context, getProductTarget(product));

    expect(await getPublishedProduct(context, product.id)).toMatchObject({ isVisible: false });
  });

  test('loses its takedown record when it is deleted', async () => {
    await callAction(context, seller, 'deleteProduct', { productId: product.id });

    const snapshot = await getTakedownReference(context.firestore, getProductTarget(product)).get();
    expect(snapshot.exists).toBe(false);
  });
});

test('the takedown of a page notifies its creator', async () => {
  await takeDownContent(context, getPageTarget(product), 'Scam links');

  expect(await listTakedownNotifications()).toMatchObject([
    { kind: 'page-taken-down', reason: 'Scam links' },
  ]);
});

test('restoring a page leaves its product taken down', async () => {
  await takeDownContent(context, getProductTarget(product));
  await takeDownContent(context, getPageTarget(product));

  await restoreContent(context, getPageTarget(product));

  expect(await getProduct(context, product.id)).toMatchObject({ takedownReason: 'Copied score' });
});

test.each([
  [false, 'forbidden'],
  [true, 'own-case'],
])('a creator with isStaff %p cannot restore their page: %s', async (isStaff, code) => {
  const target = getPageTarget(product);
  await takeDownContent(context, target);

  await expect(
    callAction(context, { ...seller, isStaff }, 'restoreContent', { target }),
  ).rejects.toMatchObject({ code });
});

test('staff cannot restore their product by naming another owner', async () => {
  await takeDownContent(context, getProductTarget(product));
  const target = { ownerId: (await createSeller(context)).userId, productId: product.id };

  await expect(
    callAction(context, { ...seller, isStaff: true }, 'restoreContent', { target }),
  ).rejects.toMatchObject({ code: 'not-found' });
});

describe('findTakedownSubject', () => {
  async function findSubject(path: string) {
    const address = `${context.storefront.baseUrl}/${path}`;
    return callAction(context, await createStaff(context), 'findTakedownSubject', { address });
  }

  test('finds a product under a former handle', async () => {
    const handle = createHandle();
    await callAction(context, seller, 'changeHandle', { handle });

    expect(await findSubject(`${seller.handle}/p/${product.id}`)).toEqual({
      ...getProductTarget(product),
      handle,
      title: 'Club',
      isTakenDown: false,
    });
  });

  test('refuses a handle that nobody has', async () => {
    await expect(findSubject(createHandle())).rejects.toMatchObject({ code: 'address-unknown' });
  });
});
