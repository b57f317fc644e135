import { callAction } from '@/tests/support/server/callAction';
import { createTestContext } from '@/tests/support/server/createTestContext';
import { createProduct, getProduct } from '@/tests/support/server/productFactories';
import { getPage, getPublishedProduct } from '@/tests/support/server/storedDocuments';
import { createSeller, type TestSeller, type TestUser } from '@/tests/support/server/userFactories';

const context = createTestContext();
let seller: TestSeller;

beforeEach(async () => {
  seller = await createSeller(context);
});

function setVisibility(productId: string, isVisible: boolean, caller: TestUser = seller) {
  return callAction(context, caller, 'setProductVisibility', { productId, isVisible });
}

test.each([
  ['approved', false, 'hidden'],
  ['hidden', true, 'approved'],
] as const)('status %s with isVisible %s becomes %s', async (status, isVisible, expectedStatus) => {
  const { id } = await createProduct(context, seller, { status });

  await setVisibility(id, isVisible);

  expect((await getProduct(context, id)).status).toBe(expectedStatus);
  expect(await getPublishedProduct(context, id)).toMatchObject({ isVisible });
});

test('hiding marks the page as changed', async () => {
  const { id } = await createProduct(context, seller);
  const { updatedAt } = await getPage(context, seller.userId);

  await setVisibility(id, false);

  expect((await getPage(context, seller.userId)).updatedAt).not.toEqual(updatedAt);
});

test('a product that was never approved cannot be shown', async () => {
  const { id } = await createProduct(context, seller, { status: 'in_review' });

  await expect(setVisibility(id, true)).rejects.toMatchObject({ code: 'product-status-conflict' });
});

test("another seller's product cannot be hidden", async () => {
  const { id } = await createProduct(context, seller);

  const result = setVisibility(id, false, await createSeller(context));

  await expect(result).rejects.toMatchObject({ code: 'forbidden' });
});
