import { callAction } from '@/tests/support/server/callAction';
import { createTestContext } from '@/tests/support/server/createTestContext';
import { getUser } from '@/tests/support/server/storedDocuments';
import { createUser, type TestUser } from '@/tests/support/server/userFactories';

const context = createTestContext();

function registerToken(user: TestUser, token: string) {
  return callAction(context, user, 'registerPushToken', { token, platform: 'ios' });
}

test('registering stores the token and its platform', async () => {
  const user = await createUser(context);

  await registerToken(user, 'phone');

  expect(await getUser(context, user.userId)).toMatchObject({
    pushToken: 'phone',
    pushPlatform: 'ios',
  });
});

test('a shared phone stops alerting its previous user', async () => {
  const [previousUser, currentUser] = [await createUser(context), await createUser(context)];
  await registerToken(previousUser, 'shared-phone');

  await registerToken(currentUser, 'shared-phone');

  expect((await getUser(context, previousUser.userId)).pushToken).toBeNull();
});

test('concurrent registrations leave the token with one account', async () => {
  const users = [await createUser(context), await createUser(context)];

  await Promise.all(users.map((user) => registerToken(user, 'contested-phone')));

  const profiles = await Promise.all(users.map(({ userId }) => getUser(context, userId)));
  expect(profiles.filter(({ pushToken }) => pushToken === 'contested-phone')).toHaveLength(1);
});

test('unregistering removes the token', async () => {
  const user = await createUser(context);
  await registerToken(user, 'only-phone');

  await callAction(context, user, 'unregisterPushToken', { token: 'only-phone' });

  expect((await getUser(context, user.userId)).pushToken).toBeNull();
});

test("signing out of an old phone keeps the new phone's token", async () => {
  const user = await createUser(context);
  await registerToken(user, 'new-phone');

  await callAction(context, user, 'unregisterPushToken', { token: 'old-phone' });

  expect((await getUser(context, user.userId)).pushToken).toBe('new-phone');
});
