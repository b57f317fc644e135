import { randomUUID } from 'node:crypto';

import {
  authorizationRequestSchema,
  createCallbackFields,
} from '@/dev/fakes/apple/createCallbackFields';
import { purchaseProduct } from '@/dev/fakes/payment/purchaseProduct';
import {
  deleteAccount,
  getRevokingClient,
  hasAuthAccount,
} from '@/tests/support/server/deletionFactories';
import { createProduct } from '@/tests/support/server/productFactories';
import { createUser } from '@/tests/support/server/userFactories';

import { createAppleStorefront } from './createAppleStorefront';
import { createBrowserClient } from './createBrowserClient';
import { BASE_URL, createTestStorefront } from './createTestStorefront';
import { findFormUrl, findLinkUrl, readText } from './readHtml';

const DELETION_URL = `${BASE_URL}/-/delete-account`;

let storefront: Awaited<ReturnType<typeof createTestStorefront>>;
beforeAll(async () => {
  storefront = await createTestStorefront();
  // The Auth emulator writes the system time to `auth_time`.
  storefront.context.clock.setCurrentTime(new Date());
});

async function createSignedInBuyer() {
  const { context } = storefront;
  const client = createBrowserClient(context);
  const buyer = await createUser(context);
  await client.signIn(buyer);
  return { context, client, buyer };
}

/** Signs in with Apple, and presses the deletion page's button. */
async function startAppleDeletion() {
  const appleStorefront = await createAppleStorefront();
  const { context, client, user } = appleStorefront;
  context.clock.setCurrentTime(new Date());
  await appleStorefront.signIn();
  const { uid: userId } = await context.auth.getUserByEmail(user.email);
  const { html } = await client.get(DELETION_URL);
  const { location } = await client.post(findFormUrl(html, 'Confirm with Apple'));
  const request = authorizationRequestSchema.parse(
    Object.fromEntries(new URL(location).searchParams),
  );
  return { ...appleStorefront, userId, request };
}

test.each(['/-/purchases', '/-/privacy'])('%s links to the deletion page', async (path) => {
  const { client } = await createSignedInBuyer();

  expect(findLinkUrl((await client.get(path)).html, 'Delete account')).toBe(DELETION_URL);
});

test('a visitor returns to the deletion page after signing in', async () => {
  const { context, seller } = storefront;
  const client = createBrowserClient(context);
  const { location: signInUrl } = await client.get(DELETION_URL);

  const { location } = await client.post(signInUrl, {
    email: seller.email,
    password: seller.password,
  });

  expect(location).toBe(DELETION_URL);
});

test('the right password deletes the account', async () => {
  const { client, buyer } = await createSignedInBuyer();

  const { location } = await client.post(DELETION_URL, { password: buyer.password });

  expect(readText((await client.get(location)).html)).toContain('Your account has been deleted');
});

test.each(['wrong-password', ''])('the password "%s" is refused', async (password) => {
  const { client } = await createSignedInBuyer();

  const { location } = await client.post(DELETION_URL, { password });

  expect(readText((await client.get(location)).html)).toContain('Wrong password.');
});

test('a form from another site deletes nothing', async () => {
  const { context, client, buyer } = await createSignedInBuyer();

  await client.post(
    DELETION_URL,
    { password: buyer.password },
    { origin: 'https://other.example' },
  );

  expect(await hasAuthAccount(context, buyer.userId)).toBe(true);
});

test("a deleted creator's page is gone at once", async () => {
  const { context, client, seller } = await createTestStorefront();

  await deleteAccount(context, seller);

  expect((await client.get('/mira')).status).toBe(404);
});

describe('with an undelivered commission', () => {
  async function readDeletionPage(role: 'buyer' | 'seller') {
    const { context, client, buyer } = await createSignedInBuyer();
    const { seller } = storefront;
    const { id: productId } = await createProduct(context, seller, { type: 'commission' });
    const orderId = await purchaseProduct(context, {
      buyerId: buyer.userId,
      productId,
      answers: { song: 'Arirang' },
    });
    if (role === 'seller') await client.signIn(seller);
    return { orderId, html: (await client.get(DELETION_URL)).html };
  }

  test("the buyer's page links to the purchase", async () => {
    const { html, orderId } = await readDeletionPage('buyer');

    expect(html).toContain(`href="${BASE_URL}/-/purchases/${orderId}"`);
  });

  test("the seller's page links to the order in the app", async () => {
    const { html, orderId } = await readDeletionPage('seller');

    expect(html).toContain(`href="madang://orders/${orderId}"`);
  });

  test('the page has no form to delete with', async () => {
    expect((await readDeletionPage('buyer')).html).not.toContain('Delete permanently');
  });
});

describe('with Apple', () => {
  test('a new authorization deletes the account', async () => {
    const { context, postCallback, request, user, userId } = await startAppleDeletion();

    await postCallback(createCallbackFields(request, user, 'authorize'));

    expect(await hasAuthAccount(context, userId)).toBe(false);
  });

  test('its code is revoked with the redirect URI', async () => {
    const { postCallback, request, user } = await startAppleDeletion();
    const fields = createCallbackFields(request, user, 'authorize');

    await postCallback(fields);

    expect(await getRevokingClient(fields.code!)).toBe(`${BASE_URL}/-/apple/callback`);
  });

  test('another Apple Account is refused', async () => {
    const { postCallback, request, user } = await startAppleDeletion();

    const { location } = await postCallback(
      createCallbackFields(request, { ...user, sub: randomUUID() }, 'authorize'),
    );

    expect(location).toBe(`${DELETION_URL}?failure=account-mismatch`);
  });

  test('a cancellation returns to the deletion page', async () => {
    const { postCallback, request, user } = await startAppleDeletion();

    const { location } = await postCallback(createCallbackFields(request, user, 'cancel'));

    expect(location).toBe(`${DELETION_URL}?failure=apple-cancelled`);
  });
});
