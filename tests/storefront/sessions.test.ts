import { createBuyerStorefront } from './createBuyerStorefront';
import { BASE_URL, createTestStorefront } from './createTestStorefront';

const SIGN_IN_URL = `${BASE_URL}/-/sign-in?next=`;

test('sign-out ends the session', async () => {
  const { client, checkoutPath } = await createBuyerStorefront();

  await client.post('/-/sign-out');

  expect((await client.get(checkoutPath)).location).toContain(SIGN_IN_URL);
});

test('a revoked session must sign in again', async () => {
  const { context, buyer, client, checkoutPath } = await createBuyerStorefront();

  // Revocation has a resolution of one second, so it must be dated after the sign-in.
  const dateSpy = jest.spyOn(Date.prototype, 'getTime').mockReturnValueOnce(Date.now() + 60_000);
  await context.auth.revokeRefreshTokens(buyer.userId);
  dateSpy.mockRestore();

  expect((await client.get(checkoutPath)).location).toContain(SIGN_IN_URL);
});

// Against the emulator, the Admin SDK checks revocation whether or not it is asked to.
test('the session cookie is verified with the revocation check', async () => {
  const { context, client, checkoutPath } = await createBuyerStorefront();
  const verifySpy = jest.spyOn(context.auth, 'verifySessionCookie');

  await client.get(checkoutPath);

  expect(verifySpy).toHaveBeenCalledWith(expect.any(String), true);
});

test('the session of a deleted account must sign in again', async () => {
  const { context, buyer, client, checkoutPath } = await createBuyerStorefront();

  await context.auth.deleteUser(buyer.userId);

  expect((await client.get(checkoutPath)).location).toContain(SIGN_IN_URL);
});

test('a malformed cookie must sign in again', async () => {
  const { client, checkoutPath } = await createTestStorefront();

  const { location } = await client.get(checkoutPath, { cookie: 'madang_session=malformed' });

  expect(location).toContain(SIGN_IN_URL);
});

test.each([
  '/-/sign-in',
  '/-/sign-up',
  '/-/sign-out',
  '/-/apple',
  '/-/reset-password',
  '/-/checkout/product',
])('a form that another site sends to %s is refused', async (path) => {
  const { client } = await createBuyerStorefront();

  const response = await client.post(path, {}, { origin: 'https://other.example' });

  expect(response.status).toBe(403);
});

test('an oversized form is refused', async () => {
  const { client } = await createTestStorefront();

  expect((await client.post('/-/sign-in', { email: 'a'.repeat(20_000) })).status).toBe(403);
});
