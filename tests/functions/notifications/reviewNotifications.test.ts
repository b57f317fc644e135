import type { Language } from '@/domain/language';
import { getCollections } from '@/functions/src/firestore/collections';
import { createPushMessage } from '@/functions/src/notifications/createPushMessage';
import { callAction } from '@/tests/support/server/callAction';
import { createTestContext } from '@/tests/support/server/createTestContext';
import { createProduct, reviewProduct } from '@/tests/support/server/productFactories';
import { createSeller } from '@/tests/support/server/userFactories';

const context = createTestContext();

async function submitProduct() {
  const seller = await createSeller(context);
  const overrides = { type: 'membership', title: 'Club', status: 'in_review' } as const;
  return { seller, productId: (await createProduct(context, seller, overrides)).id };
}

async function listMessages(recipientId: string, language: Language = 'en') {
  const { notifications } = getCollections(context.firestore);
  const { docs } = await notifications.where('recipientId', '==', recipientId).get();
  return docs.map((snapshot) => createPushMessage(snapshot.data(), language));
}

test.each([
  ['product-approved', 'en', undefined, 'Product approved', 'Club passed review'],
  ['product-approved', 'ko', undefined, '상품이 승인됐어요', 'Club 상품이 심사를 통과했어요'],
  ['product-rejected', 'en', 'No posts', 'Product rejected', 'Club: No posts'],
  ['product-rejected', 'ko', 'No posts', '상품이 반려됐어요', 'Club: No posts'],
] as const)('the creator gets a %s message in %s', async (kind, language, reason, title, body) => {
  const { seller, productId } = await submitProduct();

  await reviewProduct(context, productId, reason);

  const data = { kind, productId, recipientId: seller.userId, notificationId: expect.any(String) };
  expect(await listMessages(seller.userId, language)).toEqual([{ title, body, data }]);
});

test('a second rejection of the same revision is notified too', async () => {
  const { seller, productId } = await submitProduct();
  await reviewProduct(context, productId, 'No posts');
  await callAction(context, seller, 'submitProduct', { productId });

  await reviewProduct(context, productId, 'Still no posts');

  expect(await listMessages(seller.userId)).toHaveLength(2);
});

test('a long reason is shortened', async () => {
  const { seller, productId } = await submitProduct();

  await reviewProduct(context, productId, '🎹'.repeat(500));

  expect(await listMessages(seller.userId)).toMatchObject([{ body: `Club: ${'🎹'.repeat(197)}…` }]);
});
