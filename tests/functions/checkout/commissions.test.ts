import { purchaseProduct } from '@/dev/fakes/payment/purchaseProduct';
import { completeCheckout } from '@/functions/src/checkout/completeCheckout';
import { editProduct } from '@/tests/support/server/productFactories';

import { createSale } from './createSale';

const ANSWERS = [
  { questionId: 'song', prompt: 'Which song?', text: 'Moon River' },
  { questionId: 'notes', prompt: 'Anything else?', text: '' },
];

test('the order and the entitlement have each answer with its prompt', async () => {
  const { context, request, listDocuments } = await createSale({ type: 'commission' });

  const id = await purchaseProduct(context, request);

  expect(await listDocuments('orders')).toMatchObject([{ id, answers: ANSWERS }]);
  expect(await listDocuments('entitlements')).toMatchObject([{ id, answers: ANSWERS }]);
});

test('a buyer can order a second commission', async () => {
  const { context, request, countRecords } = await createSale({ type: 'commission' });
  await purchaseProduct(context, request);

  await purchaseProduct(context, request);

  expect(await countRecords()).toMatchObject({ orders: 2, entitlements: 2 });
});

test.each([
  ['missing', ''],
  ['too long', 'a'.repeat(5_001)],
])('a required answer that is %s is refused', async (_name, song) => {
  const { context, request } = await createSale({ type: 'commission' });

  await expect(purchaseProduct(context, { ...request, answers: { song } })).rejects.toThrow(
    'brief-invalid',
  );
});

test('questions that change during payment leave the brief as the buyer wrote it', async () => {
  const { context, product, startCheckout } = await createSale({ type: 'commission' });
  const checkoutId = await startCheckout('approve');
  const questions = [{ id: 'key', prompt: 'Which key?', required: true }];
  await editProduct(context, product, { questions });

  const checkout = await completeCheckout(context, checkoutId);

  expect(checkout).toMatchObject({ status: 'paid', answers: ANSWERS });
});
