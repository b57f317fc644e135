import { createPurchase } from '@/dev/fakes/payment/createPurchase';
import { decidePayment } from '@/dev/fakes/payment/decidePayment';
import { purchaseProduct } from '@/dev/fakes/payment/purchaseProduct';
import { completeCheckout } from '@/functions/src/checkout/completeCheckout';
import { createCheckout } from '@/functions/src/checkout/createCheckout';
import { callAction } from '@/tests/support/server/callAction';
import { createTestContext } from '@/tests/support/server/createTestContext';
import {
  addSlots,
  createProduct,
  getProduct,
  savePost,
} from '@/tests/support/server/productFactories';
import {
  addBlocks,
  getPage,
  getPublishedProduct,
  listBlocks,
} from '@/tests/support/server/storedDocuments';
import { createSeller, createUser, type TestSeller } from '@/tests/support/server/userFactories';

const context = createTestContext();
let seller: TestSeller;

beforeEach(async () => {
  seller = await createSeller(context);
});

function deleteProduct(productId: string) {
  return callAction(context, seller, 'deleteProduct', { productId });
}

async function listSubcollectionIds(productId: string) {
  const collections = await context.firestore.doc(`products/${productId}`).listCollections();
  return collections.map(({ id }) => id);
}

async function startCheckout(productId: string) {
  const { userId: buyerId } = await createUser(context);
  const purchase = await createPurchase(context, { buyerId, productId });
  const result = await createCheckout(context, { ...purchase, language: 'en' });
  if (result.failure) throw new Error(`Checkout of ${productId} failed: ${result.failure}.`);
  return result;
}

test('both copies of an unsold product are deleted', async () => {
  const { id } = await createProduct(context, seller);

  await deleteProduct(id);

  expect(await getProduct(context, id)).toBeUndefined();
  expect(await getPublishedProduct(context, id)).toBeUndefined();
});

test("only the product's blocks are deleted", async () => {
  const { id } = await createProduct(context, seller);
  await addBlocks(context, seller.userId, [{ productId: id }, { productId: 'other' }]);

  await deleteProduct(id);

  expect(await listBlocks(context, seller.userId)).toMatchObject([{ productId: 'other' }]);
});

test('deletion marks the page as changed', async () => {
  const { id } = await createProduct(context, seller);
  const { updatedAt } = await getPage(context, seller.userId);

  await deleteProduct(id);

  expect((await getPage(context, seller.userId)).updatedAt).not.toEqual(updatedAt);
});

test('a replay succeeds', async () => {
  const { id } = await createProduct(context, seller, { status: 'draft' });
  await deleteProduct(id);

  await expect(deleteProduct(id)).resolves.toBeNull();
});

test('posts that exceed one transaction are all deleted', async () => {
  const product = await createProduct(context, seller, { type: 'membership' });
  await Promise.all(Array.from({ length: 21 }, () => savePost(context, product)));

  await deleteProduct(product.id);

  expect(await listSubcollectionIds(product.id)).toEqual([]);
});

test('slots that are added during the deletion are not orphaned', async () => {
  const product = await createProduct(context, seller, { type: 'booking' });
  const additions = Array.from({ length: 3 }, () => addSlots(context, product, [{}]));

  await Promise.all([deleteProduct(product.id), Promise.allSettled(additions)]);

  expect(await listSubcollectionIds(product.id)).toEqual([]);
});

test('a product whose only sale was refunded is refused', async () => {
  const { id: productId } = await createProduct(context, seller);
  const { userId: buyerId } = await createUser(context);
  const orderId = await purchaseProduct(context, { buyerId, productId });
  await context.firestore.doc(`orders/${orderId}`).update({ status: 'refunded' });
  await context.firestore.doc(`products/${productId}`).update({ salesCount: 0 });

  await expect(deleteProduct(productId)).rejects.toMatchObject({ code: 'product-sold' });
});

test('a product with an open checkout is refused', async () => {
  const { id } = await createProduct(context, seller);
  await startCheckout(id);

  await expect(deleteProduct(id)).rejects.toMatchObject({ code: 'payment-in-progress' });
});

test('a failed checkout does not block the deletion', async () => {
  const { id } = await createProduct(context, seller);
  const { checkoutId, paymentUrl } = await startCheckout(id);
  await decidePayment(paymentUrl, 'decline');
  await completeCheckout(context, checkoutId);

  await expect(deleteProduct(id)).resolves.toBeNull();
});

test('a checkout that is stored just after the deletion is never charged', async () => {
  const { id } = await createProduct(context, seller);
  const { checkoutId, paymentUrl } = await startCheckout(id);
  const checkout = await context.firestore.doc(`checkouts/${checkoutId}`).get();
  await checkout.ref.delete();
  await deleteProduct(id);
  await checkout.ref.create(checkout.data()!);

  await decidePayment(paymentUrl, 'approve');
  await completeCheckout(context, checkoutId);

  expect(await context.paymentGateway.getPaymentStatus(checkoutId)).toBe('voided');
});
