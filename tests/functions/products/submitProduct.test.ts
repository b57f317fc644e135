import { callAction } from '@/tests/support/server/callAction';
import { createTestContext } from '@/tests/support/server/createTestContext';
import {
  createProduct,
  type DraftOverrides,
  getProduct,
} from '@/tests/support/server/productFactories';
import { addBlocks, listBlocks } from '@/tests/support/server/storedDocuments';
import { createSeller, type TestSeller, type TestUser } from '@/tests/support/server/userFactories';

const context = createTestContext();
let seller: TestSeller;

beforeEach(async () => {
  seller = await createSeller(context);
});

function submitProduct(productId: string, caller: TestUser = seller) {
  return callAction(context, caller, 'submitProduct', { productId });
}

test("a submitted draft is in review under the seller's handle", async () => {
  const { id } = await createProduct(context, seller, { status: 'draft' });

  await submitProduct(id);

  expect(await getProduct(context, id)).toMatchObject({
    status: 'in_review',
    sellerHandle: seller.handle,
    submittedAt: expect.any(Date),
  });
});

test.each([{ title: '' }, { priceKrw: null }, { assets: [] }])(
  'a draft with %j is refused',
  async (overrides) => {
    const { id } = await createProduct(context, seller, { status: 'draft', ...overrides });

    await expect(submitProduct(id)).rejects.toMatchObject({ code: 'product-incomplete' });
  },
);

test("another seller's draft is refused", async () => {
  const { id } = await createProduct(context, seller, { status: 'draft' });

  await expect(submitProduct(id, await createSeller(context))).rejects.toMatchObject({
    code: 'forbidden',
  });
});

test.each<DraftOverrides>([
  { type: 'lecture', assets: [] },
  { type: 'commission', questions: [] },
  { type: 'booking', meetingDetails: '' },
])('an incomplete draft with %j is refused', async (overrides) => {
  const { id } = await createProduct(context, seller, { status: 'draft', ...overrides });

  await expect(submitProduct(id)).rejects.toMatchObject({ code: 'product-incomplete' });
});

test.each(['draft', 'rejected'] as const)(
  'a product with status %s needs seller details',
  async (status) => {
    const { id } = await createProduct(context, seller, { status });
    await context.firestore.doc(`sellerDetails/${seller.userId}`).delete();

    await expect(submitProduct(id)).rejects.toMatchObject({ code: 'seller-details-required' });
  },
);

test.each([
  ['no slot', []],
  ['only a slot within the minimum notice', [{ hoursAhead: 1 }]],
])('a booking with %s is refused', async (_name, slots) => {
  const { id } = await createProduct(context, seller, { status: 'draft', type: 'booking', slots });

  await expect(submitProduct(id)).rejects.toMatchObject({ code: 'slot-required' });
});

test('resubmitting clears the reason of the rejection', async () => {
  const { id } = await createProduct(context, seller, { status: 'rejected' });

  await submitProduct(id);

  expect(await getProduct(context, id)).toMatchObject({ status: 'in_review', rejectReason: null });
});

test.each(['in_review', 'approved'] as const)(
  'a replay leaves a product with status %s unchanged',
  async (status) => {
    const product = await createProduct(context, seller, { status });

    await submitProduct(product.id);

    expect(await getProduct(context, product.id)).toEqual(product);
  },
);

describe('the product block', () => {
  test('is appended at the first submission', async () => {
    const { id } = await createProduct(context, seller, { status: 'draft' });
    await addBlocks(context, seller.userId, [{ position: 7 }]);

    await submitProduct(id);

    expect(await listBlocks(context, seller.userId)).toMatchObject([
      { kind: 'link' },
      { kind: 'product', productId: id, position: 7 + 2 ** 20, visible: true },
    ]);
  });

  test('is not added when the page has one', async () => {
    const { id } = await createProduct(context, seller, { status: 'draft' });
    await addBlocks(context, seller.userId, [{ productId: id }]);

    await submitProduct(id);

    expect(await listBlocks(context, seller.userId)).toHaveLength(1);
  });

  test('is added once by concurrent submissions', async () => {
    const { id } = await createProduct(context, seller, { status: 'draft' });

    await Promise.all([submitProduct(id), submitProduct(id)]);

    expect(await listBlocks(context, seller.userId)).toHaveLength(1);
  });

  test('is not added to a full page', async () => {
    const { id } = await createProduct(context, seller, { status: 'draft' });
    await addBlocks(
      context,
      seller.userId,
      Array.from({ length: 200 }, () => ({})),
    );

    await submitProduct(id);

    expect(await listBlocks(context, seller.userId)).toHaveLength(200);
  });

  test('is not restored by a resubmission after the seller deleted it', async () => {
    const { id } = await createProduct(context, seller, { status: 'rejected' });
    const [block] = await listBlocks(context, seller.userId);
    await context.firestore.doc(`pages/${seller.userId}/blocks/${block!.id}`).delete();

    await submitProduct(id);

    expect(await listBlocks(context, seller.userId)).toEqual([]);
  });
});
