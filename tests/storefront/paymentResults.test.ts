import { SIGNATURE_HEADER, signWebhook } from '@/dev/fakes/payment/protocol';
import { createStorefrontApp } from '@/functions/src/storefront/createStorefrontApp';

import { createBrowserClient } from './createBrowserClient';
import { createBuyerStorefront } from './createBuyerStorefront';

test('the receipt shows the account, the order number and the link to the app', async () => {
  const { buyer, product, makePayment, returnFromPayment } = await createBuyerStorefront();
  const checkoutId = await makePayment('approve');

  const { html } = await returnFromPayment(checkoutId);

  const appUrl = `madang://purchases/${buyer.userId}_${product.id}`;
  expect(html).toMatch(new RegExp(`${buyer.email}.*${checkoutId}.*href="${appUrl}"`));
});

test('the receipt has the theme of the page', async () => {
  const { publishPage, makePayment, returnFromPayment } = await createBuyerStorefront();
  await publishPage({ theme: 'midnight' });

  const { html } = await returnFromPayment(await makePayment('approve'));

  expect(html).toContain('data-theme="midnight"');
});

test('another account is asked to change, and sees nothing of the order', async () => {
  const { seller, client, makePayment, returnFromPayment } = await createBuyerStorefront();
  const checkoutId = await makePayment('approve');
  await client.signIn(seller);

  const { html } = await returnFromPayment(checkoutId);

  expect(html).toContain('This order is in another account');
  expect(html).not.toContain('Spring Etudes');
});

test('a buyer who returns without a session is asked for the account that paid', async () => {
  const { client, makePayment } = await createBuyerStorefront();
  const checkoutId = await makePayment('approve');
  await client.post('/-/sign-out');

  const { location } = await client.get(`/-/receipts/${checkoutId}`);

  expect((await client.get(location)).html).toContain('the account that you paid with');
});

test.each([
  ['decline', 'Payment declined'],
  ['cancel', 'Payment cancelled'],
  ['timeout', 'Waiting for your payment'],
] as const)('the decision %s shows %s', async (decision, expectedTitle) => {
  const { makePayment, returnFromPayment } = await createBuyerStorefront();

  expect((await returnFromPayment(await makePayment(decision))).html).toContain(expectedTitle);
});

test('a capture timeout shows the payment as open', async () => {
  const { context, makePayment, returnFromPayment } = await createBuyerStorefront();
  jest.spyOn(context.paymentGateway, 'capturePayment').mockRejectedValue(new Error('Timeout'));

  const { html } = await returnFromPayment(await makePayment('approve'));

  expect(html).toContain('Waiting for your payment');
});

test('a return after 30 minutes shows that the checkout has expired', async () => {
  const { context, makePayment, returnFromPayment } = await createBuyerStorefront();
  const checkoutId = await makePayment('approve');
  context.clock.setCurrentTime(new Date('2027-01-10T03:31:00Z'));

  expect((await returnFromPayment(checkoutId)).html).toContain('This checkout has expired');
});

test('a return in a browser without the session completes the order', async () => {
  const { context, makePayment } = await createBuyerStorefront();
  const checkoutId = await makePayment('approve');

  await createBrowserClient(context).get(`/-/payments/return/${checkoutId}`);

  expect((await context.firestore.doc(`orders/${checkoutId}`).get()).exists).toBe(true);
});

test.each([
  ['a valid signature creates the order', signWebhook, true],
  ['an invalid signature creates nothing', () => 'invalid', false],
])('a webhook with %s', async (_name, createSignature, hasOrder) => {
  const { context, makePayment } = await createBuyerStorefront();
  const checkoutId = await makePayment('approve');
  const body = JSON.stringify({ checkoutId });

  await createStorefrontApp(context).request('/-/payments/webhook', {
    method: 'POST',
    headers: { [SIGNATURE_HEADER]: createSignature(body) },
    body,
  });

  expect((await context.firestore.doc(`orders/${checkoutId}`).get()).exists).toBe(hasOrder);
});
