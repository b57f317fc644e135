import { randomUUID } from 'node:crypto';

import type { ExpectedProductState } from '@/domain/expectedProductState';
import { callAction } from '@/tests/support/server/callAction';
import { createTestContext } from '@/tests/support/server/createTestContext';
import { createDraft, createProduct, getProduct } from '@/tests/support/server/productFactories';
import { createSeller, type TestSeller } from '@/tests/support/server/userFactories';

const context = createTestContext();
let seller: TestSeller;

beforeAll(async () => {
  seller = await createSeller(context);
});

function saveTitle(productId: string, expectedState: ExpectedProductState) {
  const draft = createDraft({ type: 'membership', title: 'Typed offline' });
  return callAction(context, seller, 'saveProduct', { productId, draft, expectedState });
}

test.each(['draft', 'submitted'] as const)(
  'a save with expectedState %s does not create a product',
  async (expectedState) => {
    const result = saveTitle(randomUUID(), expectedState);

    await expect(result).rejects.toMatchObject({ code: 'product-deleted' });
  },
);

test.each([
  ['new', 'in_review'],
  ['draft', 'in_review'],
  ['draft', 'approved'],
] as const)('a save with expectedState %s is refused at status %s', async (expected, status) => {
  const { id } = await createProduct(context, seller, { type: 'membership', status });

  await expect(saveTitle(id, expected)).rejects.toMatchObject({ code: 'product-submitted' });
});

test.each([
  ['new', 'draft'],
  ['draft', 'draft'],
  ['submitted', 'approved'],
] as const)('a save with expectedState %s is applied at status %s', async (expected, status) => {
  const { id } = await createProduct(context, seller, { type: 'membership', status });

  await saveTitle(id, expected);

  expect((await getProduct(context, id)).title).toBe('Typed offline');
});
