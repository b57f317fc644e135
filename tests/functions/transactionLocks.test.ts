import { republishPage } from '@/functions/src/pages/republishPage';
import { callAction } from '@/tests/support/server/callAction';
import { createTestContext } from '@/tests/support/server/createTestContext';
import { createProduct } from '@/tests/support/server/productFactories';
import { createSeller, type TestSeller } from '@/tests/support/server/userFactories';

const context = createTestContext();

afterEach(() => jest.restoreAllMocks());

/** Returns a list that receives each query of a read-write transaction from now on. */
function recordLockingQueries(): unknown[] {
  const { firestore } = context;
  const queries: unknown[] = [];
  const runTransaction = firestore.runTransaction.bind(firestore);
  jest.spyOn(firestore, 'runTransaction').mockImplementation((runAttempt, options) =>
    runTransaction(async (transaction) => {
      const get = jest.spyOn(transaction, 'get');
      const result = await runAttempt(transaction);
      const targets = get.mock.calls.map(([target]) => target);
      if (!options?.readOnly) queries.push(...targets.filter((target) => !('path' in target)));
      return result;
    }, options),
  );
  return queries;
}

test.each<[string, (seller: TestSeller) => Promise<unknown>]>([
  [
    'saving, scheduling, submitting and approving a booking',
    (seller) => createProduct(context, seller, { type: 'booking' }),
  ],
  ['republishing a page', (seller) => republishPage(context, seller.userId)],
  [
    'deleting an approved product',
    async (seller) => {
      const { id: productId } = await createProduct(context, seller);
      return callAction(context, seller, 'deleteProduct', { productId });
    },
  ],
  [
    'changing a handle',
    (seller) => callAction(context, seller, 'changeHandle', { handle: `${seller.handle}.2` }),
  ],
  [
    'registering a push token',
    (seller) => callAction(context, seller, 'registerPushToken', { token: 'a', platform: 'ios' }),
  ],
])('%s locks no query', async (_name, runOperation) => {
  const seller = await createSeller(context);
  const lockingQueries = recordLockingQueries();

  await runOperation(seller);

  expect(lockingQueries).toHaveLength(0);
});
