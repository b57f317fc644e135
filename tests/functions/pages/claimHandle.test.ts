import { callAction } from '@/tests/support/server/callAction';
import { createTestContext } from '@/tests/support/server/createTestContext';
import { getPage, getUser } from '@/tests/support/server/storedDocuments';
import { createHandle, createSeller, createUser } from '@/tests/support/server/userFactories';

const context = createTestContext();

test('claiming a handle creates a page under the display name', async () => {
  const user = await createUser(context, { displayName: '김미라' });

  await callAction(context, user, 'claimHandle', { handle: ' @Mira.Piano ' });

  expect(await getPage(context, user.userId)).toMatchObject({
    id: user.userId,
    ownerId: user.userId,
    handle: 'mira.piano',
    title: '김미라',
    theme: 'paper',
  });
});

test('claiming a handle adds the creator role', async () => {
  const user = await createUser(context);

  await callAction(context, user, 'claimHandle', { handle: createHandle() });

  expect((await getUser(context, user.userId)).roles).toEqual(['buyer', 'creator']);
});

test('a taken handle is unavailable in any case', async () => {
  const handle = (await createSeller(context)).handle.toUpperCase();

  const result = callAction(context, await createUser(context), 'claimHandle', { handle });

  await expect(result).rejects.toMatchObject({ code: 'handle-unavailable' });
});

test('a reserved handle is refused', async () => {
  const result = callAction(context, await createUser(context), 'claimHandle', { handle: 'admin' });

  await expect(result).rejects.toMatchObject({ code: 'invalid-input' });
});

test('a repeated claim leaves the page unchanged', async () => {
  const seller = await createSeller(context);
  const page = await getPage(context, seller.userId);

  await callAction(context, seller, 'claimHandle', { handle: seller.handle });

  expect(await getPage(context, seller.userId)).toEqual(page);
});

test('a second handle is refused', async () => {
  const seller = await createSeller(context);

  const result = callAction(context, seller, 'claimHandle', { handle: createHandle() });

  await expect(result).rejects.toMatchObject({ code: 'page-exists' });
});

test('one of two concurrent claims succeeds', async () => {
  const users = [await createUser(context), await createUser(context)];

  const results = await Promise.allSettled(
    users.map((user) => callAction(context, user, 'claimHandle', { handle: 'contested' })),
  );

  expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: { code: 'handle-unavailable' } },
  ]);
});
