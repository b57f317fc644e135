import { randomUUID } from 'node:crypto';

import { callAction } from '@/tests/support/server/callAction';
import { createTestContext } from '@/tests/support/server/createTestContext';
import { getUser } from '@/tests/support/server/storedDocuments';
import { createAccount, createSeller, type TestUser } from '@/tests/support/server/userFactories';

const context = createTestContext();

function createProfile(account: TestUser, displayName: string | null) {
  return callAction(context, account, 'createUserProfile', { displayName, language: 'ko' });
}

test('a new profile is a buyer with the given name and language', async () => {
  const account = await createAccount(context);

  await createProfile(account, '김미라');

  expect(await getUser(context, account.userId)).toMatchObject({
    id: account.userId,
    email: account.email,
    displayName: '김미라',
    language: 'ko',
    roles: ['buyer'],
  });
});

test("without a name, the profile takes the Firebase account's", async () => {
  const account = await createAccount(context, { displayName: 'Mira Kim' });

  await createProfile(account, null);

  expect((await getUser(context, account.userId)).displayName).toBe('Mira Kim');
});

test("without any name, the profile takes the email's local part", async () => {
  const account = await createAccount(context, { email: `mira@${randomUUID()}.example.com` });
  await context.auth.updateUser(account.userId, { displayName: null });

  await createProfile(account, null);

  expect((await getUser(context, account.userId)).displayName).toBe('mira');
});

test('an account without a name or an email gets a name in its language', async () => {
  const { uid } = await context.auth.createUser({});
  const input = { displayName: null, language: 'ko' } as const;

  await callAction(context, { userId: uid, isStaff: false }, 'createUserProfile', input);

  expect((await getUser(context, uid)).displayName).toBe('마당 사용자');
});

test('a repeated call leaves the profile unchanged', async () => {
  const seller = await createSeller(context);
  const profile = await getUser(context, seller.userId);

  await createProfile(seller, 'Another name');

  expect(await getUser(context, seller.userId)).toEqual(profile);
});

test('concurrent calls with and without a name both succeed', async () => {
  const account = await createAccount(context, { displayName: 'Mira Kim' });

  await Promise.all([createProfile(account, null), createProfile(account, 'Mira Kim')]);

  expect((await getUser(context, account.userId)).displayName).toBe('Mira Kim');
});
