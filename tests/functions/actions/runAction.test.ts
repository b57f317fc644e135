import { runAction } from '@/functions/src/actions/runAction';
import { callAction } from '@/tests/support/server/callAction';
import { createTestContext } from '@/tests/support/server/createTestContext';
import { createAccount, createStaff, createUser } from '@/tests/support/server/userFactories';

const context = createTestContext();

test('a signed-out caller is refused', async () => {
  const result = callAction(context, null, 'claimHandle', { handle: 'mira' });

  await expect(result).rejects.toMatchObject({ code: 'unauthenticated' });
});

test('an account without a profile is refused', async () => {
  const account = await createAccount(context);

  const result = callAction(context, account, 'claimHandle', { handle: 'mira' });

  await expect(result).rejects.toMatchObject({ code: 'forbidden' });
});

test.each(['claimHandle', 'createUserProfile', 'approveProduct'] as const)(
  'a deleted user cannot call %s',
  async (action) => {
    const user = await createStaff(context);
    await context.firestore.doc(`users/${user.userId}`).update({ deletedAt: new Date() });

    const result = runAction(context, user, { action, input: {} });

    await expect(result).rejects.toMatchObject({ code: 'account-deleted' });
  },
);

test.each(['approveProduct', 'rejectProduct'] as const)(
  'the staff role without the claim does not allow %s',
  async (action) => {
    const user = await createUser(context);
    await context.firestore.doc(`users/${user.userId}`).update({ roles: ['staff'] });

    const result = runAction(context, user, { action, input: {} });

    await expect(result).rejects.toMatchObject({ code: 'forbidden' });
  },
);

test.each([null, {}, { productId: '../users/mira' }])('the input %j is refused', async (input) => {
  const user = await createUser(context);

  const result = runAction(context, user, { action: 'submitProduct', input });

  await expect(result).rejects.toMatchObject({ code: 'invalid-input' });
});
