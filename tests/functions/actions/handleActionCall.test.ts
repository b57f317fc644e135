import { handleActionCall } from '@/functions/src/actions/handleActionCall';
import { createTestContext } from '@/tests/support/server/createTestContext';
import { createHandle, createUser } from '@/tests/support/server/userFactories';

const context = createTestContext();
const approval = { action: 'approveProduct', input: { productId: 'absent', revision: 1 } };

test('an action without output returns null', async () => {
  const { userId } = await createUser(context);
  const data = { action: 'claimHandle', input: { handle: createHandle() } };

  expect(
    await handleActionCall(() => context, { auth: { uid: userId, token: {} }, data }),
  ).toBeNull();
});

test('a refusal carries its code in details', async () => {
  await expect(handleActionCall(() => context, { data: approval })).rejects.toMatchObject({
    code: 'unauthenticated',
    details: { code: 'unauthenticated' },
  });
});

test.each([null, { action: 'constructor', input: {} }])(
  'the request %j is invalid',
  async (data) => {
    await expect(handleActionCall(() => context, { data })).rejects.toMatchObject({
      details: { code: 'invalid-input' },
    });
  },
);

test.each([
  [true, 'not-found'],
  ['true', 'forbidden'],
])('approving an absent product with the staff claim %j is %s', async (staff, code) => {
  const { userId } = await createUser(context);

  const result = handleActionCall(() => context, {
    auth: { uid: userId, token: { staff } },
    data: approval,
  });

  await expect(result).rejects.toMatchObject({ details: { code } });
});

test('an unexpected error reaches the client without its message', async () => {
  const getContext = () => {
    throw new Error('S3_REGION is missing.');
  };

  await expect(handleActionCall(getContext, { data: approval })).rejects.toMatchObject({
    message: 'The action failed.',
    details: { code: 'unexpected' },
  });
});
