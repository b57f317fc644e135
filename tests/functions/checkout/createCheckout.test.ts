import { purchaseProduct } from '@/dev/fakes/payment/purchaseProduct';
import { createCheckout } from '@/functions/src/checkout/createCheckout';
import { createProduct, editProduct } from '@/tests/support/server/productFactories';

import { createSale, NO_SALE } from './createSale';

test('an authorization alone charges nothing', async () => {
  const { startCheckout, countRecords } = await createSale();

  await startCheckout('approve');

  expect(await countRecords()).toEqual(NO_SALE);
});

test.each(['draft', 'in_review', 'rejected', 'hidden'] as const)(
  'a product with status %s is not for sale',
  async (status) => {
    const { context, seller, purchase } = await createSale();
    const product = await createProduct(context, seller, { status });

    const result = await createCheckout(context, { ...purchase, productId: product.id });

    expect(result).toEqual({ failure: 'not-for-sale' });
  },
);

test('a seller cannot buy her own product', async () => {
  const { context, seller, purchase } = await createSale();

  const result = await createCheckout(context, { ...purchase, buyerId: seller.userId });

  expect(result).toEqual({ failure: 'own-product' });
});

test('a product that the buyer owns is refused', async () => {
  const { context, request, purchase } = await createSale();
  await purchaseProduct(context, request);

  expect(await createCheckout(context, purchase)).toEqual({ failure: 'already-owned' });
});

test('a product can be bought again after its entitlement is removed', async () => {
  const { context, request, listDocuments } = await createSale();
  await purchaseProduct(context, request);
  await context.firestore.recursiveDelete(context.firestore.collection('entitlements'));

  await purchaseProduct(context, request);

  expect(await listDocuments('orders')).toHaveLength(2);
});

test('an amount other than the approved price is refused', async () => {
  const { context, purchase } = await createSale();

  const result = await createCheckout(context, { ...purchase, amountKrw: 1_000 });

  expect(result).toEqual({ failure: 'price-changed' });
});

test('the approved price applies while a new price is in review', async () => {
  const { context, product, purchase } = await createSale();
  await editProduct(context, product, { priceKrw: 30_000 });

  expect(await createCheckout(context, purchase)).toMatchObject({ failure: null });
});
