import { getErrorCode } from '@/domain/errors';
import type { Product } from '@/domain/product';
import { callAction } from '@/tests/support/server/callAction';
import { createTestContext } from '@/tests/support/server/createTestContext';
import { createProduct, editProduct, getProduct } from '@/tests/support/server/productFactories';
import { createSeller, createStaff, type TestUser } from '@/tests/support/server/userFactories';

const context = createTestContext();
const CONFLICT = 'product-status-conflict';
let seller: TestUser;
let staff: TestUser;

beforeAll(async () => {
  [seller, staff] = await Promise.all([createSeller(context), createStaff(context)]);
});

const events = {
  revise: (product) => editProduct(context, product, { title: `${product.title}!` }),
  discard: ({ id }) => callAction(context, seller, 'discardRevision', { productId: id }),
  submit: ({ id }) => callAction(context, seller, 'submitProduct', { productId: id }),
  approve: ({ id, revision }) =>
    callAction(context, staff, 'approveProduct', { productId: id, revision }),
  reject: ({ id, revision }) =>
    callAction(context, staff, 'rejectProduct', { productId: id, revision, reason: 'No' }),
  hide: ({ id }) =>
    callAction(context, seller, 'setProductVisibility', { productId: id, isVisible: false }),
  show: ({ id }) =>
    callAction(context, seller, 'setProductVisibility', { productId: id, isVisible: true }),
} satisfies Record<string, (product: Product) => Promise<unknown>>;
type EventName = keyof typeof events;

/** Returns, for each of `events` applied to `product`, the new status or the error code. */
async function listOutcomes(product: Product): Promise<string[]> {
  const outcomes = [];
  for (const applyEvent of Object.values(events)) {
    const getStatus = async () => (await getProduct(context, product.id)).status;
    outcomes.push(await applyEvent(product).then(getStatus, getErrorCode));
    await context.firestore.doc(`products/${product.id}`).set(product);
  }
  return outcomes;
}

// The outcomes are in the order of `events`. A replayed submit or discard changes nothing.
test.each<[EventName[], string[]]>([
  [[], ['draft', CONFLICT, 'in_review', CONFLICT, CONFLICT, CONFLICT, CONFLICT]],
  [['submit'], ['in_review', CONFLICT, 'in_review', 'approved', 'rejected', CONFLICT, CONFLICT]],
  [
    ['submit', 'reject'],
    ['rejected', CONFLICT, 'in_review', CONFLICT, CONFLICT, CONFLICT, CONFLICT],
  ],
  [
    ['submit', 'approve'],
    ['in_review', 'approved', 'approved', CONFLICT, CONFLICT, 'hidden', 'approved'],
  ],
  [
    ['submit', 'approve', 'hide'],
    ['in_review', 'hidden', 'hidden', CONFLICT, CONFLICT, 'hidden', 'approved'],
  ],
  [
    ['submit', 'approve', 'revise'],
    ['in_review', 'approved', 'in_review', 'approved', 'rejected', 'in_review', 'in_review'],
  ],
  [
    ['submit', 'approve', 'revise', 'reject'],
    ['rejected', 'approved', 'in_review', CONFLICT, CONFLICT, 'rejected', 'rejected'],
  ],
  [
    ['submit', 'approve', 'hide', 'revise'],
    ['in_review', 'hidden', 'in_review', 'hidden', 'rejected', 'in_review', 'in_review'],
  ],
])('after %j, the actions lead to %j', async (history, expectedOutcomes) => {
  const { id } = await createProduct(context, seller, { type: 'membership', status: 'draft' });
  for (const name of history) await events[name](await getProduct(context, id));

  expect(await listOutcomes(await getProduct(context, id))).toEqual(expectedOutcomes);
});
