import { createHash } from 'node:crypto';

import { createAppleStorefront } from './createAppleStorefront';
import { createBrowserClient } from './createBrowserClient';
import { BASE_URL } from './createTestStorefront';

function getNoticeUrl(returnPath: string, notice: string): string {
  return `${BASE_URL}/-/sign-in?next=${encodeURIComponent(returnPath)}&notice=${notice}`;
}

test('Apple sign-in returns to the checkout with its slot', async () => {
  const { signIn, returnPath } = await createAppleStorefront();

  expect((await signIn()).location).toBe(`${BASE_URL}${returnPath}`);
});

test.each([
  ['Jun', 'Park', 'Jun Park'],
  ['준', '박', '박준'],
  ['Jun', '', 'Jun'],
])('the first name %s and the last name %s become %s', async (firstName, lastName, displayName) => {
  const { signIn, readProfile } = await createAppleStorefront({ firstName, lastName });

  await signIn();

  expect(await readProfile()).toMatchObject({ displayName });
});

test('a user field that is not JSON is ignored', async () => {
  const { user, authorize, postCallback, readProfile } = await createAppleStorefront();

  await postCallback({ ...(await authorize()), user: '{' });

  expect(await readProfile()).toMatchObject({ displayName: user.email.split('@')[0] });
});

test('an account that is linked to the Apple user signs in as the same Firebase user', async () => {
  const { context, seller, user, signIn, readProfile } = await createAppleStorefront();
  user.email = seller.email;
  const providerToLink = { providerId: 'apple.com', uid: user.sub };
  await context.auth.updateUser(seller.userId, { providerToLink });

  const { headers } = await signIn();

  expect(headers.get('set-cookie')).toContain('madang_session=');
  expect(await readProfile()).toMatchObject({ id: seller.userId, displayName: 'Mira Kim' });
});

test('Firebase receives the raw nonce, and Apple its hash', async () => {
  const { authorize, postCallback } = await createAppleStorefront();
  const fields = await authorize();
  const fetchSpy = jest.spyOn(globalThis, 'fetch');

  await postCallback(fields);

  const { postBody } = JSON.parse(fetchSpy.mock.lastCall?.[1]?.body as string) as {
    postBody: string;
  };
  const rawNonce = new URLSearchParams(postBody).get('nonce')!;
  expect(fields.state).toContain(createHash('sha256').update(rawNonce).digest('hex'));
  fetchSpy.mockRestore();
});

test.each([
  ['cancel', 'apple-cancelled'],
  ['invalid-token', 'apple-refused'],
] as const)('the decision %s keeps the return path and shows %s', async (decision, notice) => {
  const { signIn, returnPath } = await createAppleStorefront();

  expect((await signIn(decision)).location).toBe(getNoticeUrl(returnPath, notice));
});

test('the email of a password account is refused, and the password still works', async () => {
  const { client, seller, user, signIn, returnPath } = await createAppleStorefront();
  user.email = seller.email;

  const { location } = await signIn();

  expect(location).toBe(getNoticeUrl(returnPath, 'email-in-use'));
  expect((await client.signIn(seller)).status).toBe(303);
});

test('a disabled account is told so', async () => {
  const { context, signIn, readProfile, returnPath } = await createAppleStorefront();
  await signIn();
  await context.auth.updateUser((await readProfile())?.id as string, { disabled: true });

  expect((await signIn()).location).toBe(getNoticeUrl(returnPath, 'account-disabled'));
});

test('a failure of the Auth API does not read as a refusal', async () => {
  const { context, signIn, returnPath } = await createAppleStorefront();
  context.storefront.authApiUrl += '/unknown';

  expect((await signIn()).location).toBe(getNoticeUrl(returnPath, 'unreachable'));
});

test('a callback in another browser starts no session', async () => {
  const { context, authorize, postCallback, returnPath } = await createAppleStorefront();

  const { location, headers } = await postCallback(await authorize(), createBrowserClient(context));

  expect(location).toBe(getNoticeUrl(returnPath, 'apple-expired'));
  expect(headers.get('set-cookie')).toBeNull();
});

test('a callback is accepted once', async () => {
  const { authorize, postCallback, returnPath } = await createAppleStorefront();
  const fields = await authorize();
  await postCallback(fields);

  expect((await postCallback(fields)).location).toBe(getNoticeUrl(returnPath, 'apple-expired'));
});

test.each([
  ['state', 'apple-expired'],
  ['id_token', 'apple-refused'],
])('the %s of an earlier request shows %s', async (field, notice) => {
  const { authorize, postCallback, returnPath } = await createAppleStorefront();
  const earlierFields = await authorize();

  const { location } = await postCallback({
    ...(await authorize()),
    [field]: earlierFields[field]!,
  });

  expect(location).toBe(getNoticeUrl(returnPath, notice));
});

test('a state that names another site returns to the home page', async () => {
  const { authorize, postCallback } = await createAppleStorefront();
  const fields = await authorize();
  const encodedPath = Buffer.from('.other.example').toString('base64url');

  const state = fields.state!.replace(/\..*/, `.${encodedPath}`);

  expect((await postCallback({ ...fields, state })).location).toBe(`${BASE_URL}/`);
});

test('the nonce cookie is limited to the Apple routes', async () => {
  const { client } = await createAppleStorefront();

  const { headers } = await client.post('/-/apple');

  expect(headers.get('set-cookie')).toMatch(
    /Path=\/shop\/-\/apple; HttpOnly; Secure; SameSite=None$/,
  );
});

test('without a Services ID, the sign-in page has no Apple button', async () => {
  const { context, client } = await createAppleStorefront();
  context.storefront.apple = null;

  expect((await client.get('/-/sign-in')).html).not.toContain('Continue with Apple');
});

test.each(['/-/apple', '/-/apple/callback'])('without a Services ID, %s is 404', async (path) => {
  const { context, client } = await createAppleStorefront();
  context.storefront.apple = null;

  expect((await client.post(path)).status).toBe(404);
});
