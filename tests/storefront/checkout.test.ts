import { unavailablePaymentGateway } from '@/functions/src/adapters/unavailablePaymentGateway';

import { createBuyerStorefront } from './createBuyerStorefront';
import { createTestStorefront } from './createTestStorefront';
import { readText } from './readHtml';

test('checkout shows the account, the refund terms and the seller', async () => {
  const { buyer, client, checkoutPath } = await createBuyerStorefront();

  const { html } = await client.get(checkoutPath);

  expect(readText(html)).toContain(buyer.email);
  expect(html).toContain('refund within seven days');
  expect(html).toContain('You are buying from Piano Room.');
});

test('checkout is never stored', async () => {
  const { client, checkoutPath } = await createBuyerStorefront();

  expect((await client.get(checkoutPath)).headers.get('cache-control')).toBe('no-store');
});

test('a second checkout says that the buyer owns the product', async () => {
  const { client, checkoutPath, makePayment, returnFromPayment } = await createBuyerStorefront();
  await returnFromPayment(await makePayment('approve'));

  expect((await client.get(checkoutPath)).html).toContain('You already own this');
});

test('the seller is told that the product is her own', async () => {
  const { seller, client, checkoutPath } = await createTestStorefront();
  await client.signIn(seller);

  expect((await client.get(checkoutPath)).html).toContain('This is your own product');
});

test.each(['15000', ''])('the shown amount "%s" reads as a changed price', async (amountKrw) => {
  const { submitCheckout } = await createBuyerStorefront();

  expect((await submitCheckout(amountKrw)).html).toContain('The price has changed');
});

test('the 21st checkout in a minute is refused', async () => {
  const { submitCheckout } = await createBuyerStorefront();
  for (let index = 0; index < 20; index += 1) await submitCheckout();

  expect((await submitCheckout()).html).toContain('Too many attempts');
});

test('an unreachable gateway reads as unavailable', async () => {
  const { context, submitCheckout } = await createBuyerStorefront();
  jest.spyOn(context.paymentGateway, 'createPayment').mockRejectedValue(new Error('Timeout'));

  expect((await submitCheckout()).html).toContain('Payment is unavailable');
});

test('without a gateway, checkout says so before it asks for a sign-in', async () => {
  const paymentGateway = unavailablePaymentGateway;
  const { client, checkoutPath } = await createTestStorefront({ paymentGateway });

  expect((await client.get(checkoutPath)).html).toContain('Payment is unavailable');
});
