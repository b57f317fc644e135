import { editProduct, reviewProduct } from '@/tests/support/server/productFactories';
import { createUser } from '@/tests/support/server/userFactories';

import { createBrowserClient } from './createBrowserClient';
import { createCommissionStorefront } from './createCommissionStorefront';
import { findFormUrl, findLinkUrl, readText } from './readHtml';

const BRIEF_TEXT = 'Which song? Moon River Anything else? No answer';

test('20 answers of 5,000 Korean characters pass a sign-in and reach the receipt', async () => {
  const questions = Array.from({ length: 20 }, (_, index) => ({
    id: `question-${index}`,
    prompt: '질'.repeat(500),
    required: true,
  }));
  const answer = '답'.repeat(5_000);
  const { openCheckout, finishPayment } = await createCommissionStorefront(questions);
  const checkoutPage = await openCheckout(questions.map(() => answer));

  const { html } = await finishPayment(checkoutPage.html, 'approve');

  expect(html).toContain('Payment complete');
  expect(html.split(`<dd>${answer}</dd>`).length - 1).toBe(20);
});

test('neither the redirect nor the cookie has the answers', async () => {
  const { submitBrief } = await createCommissionStorefront();

  const { location, headers } = await submitBrief(['Moon River', '']);

  expect(location).toMatch(/\/-\/checkout\/[\w-]+$/);
  expect(headers.get('set-cookie')).toMatch(/^madang_brief=[\da-f-]{36};.*HttpOnly/);
});

test('checkout has the refund terms of a commission', async () => {
  const { openCheckout } = await createCommissionStorefront();

  expect((await openCheckout()).html).toContain('at the seller’s discretion');
});

test('a change of account keeps the answers', async () => {
  const { context, client, openCheckout, followRedirect } = await createCommissionStorefront();
  const { email, password } = await createUser(context);

  const { location } = await client.post(findFormUrl((await openCheckout()).html, 'Change'));
  const { html } = await followRedirect(client.post(location, { email, password }));

  expect(readText(html)).toContain(`${BRIEF_TEXT} Account ${email}`);
});

test.each(['Sign out', 'Change'])('"%s" on the purchase list clears the answers', async (label) => {
  const { client, checkoutPath, openCheckout } = await createCommissionStorefront();
  await openCheckout();

  await client.post(findFormUrl((await client.get('/-/purchases')).html, label));

  const { html } = await client.get(`${checkoutPath}/brief`);
  expect(readText(html)).toContain('Which song? Anything else?');
});

test('a price change keeps the answers', async () => {
  const { context, product, client, openCheckout, submitCheckout } =
    await createCommissionStorefront();
  const checkoutPage = await openCheckout();
  await editProduct(context, product, { priceKrw: 30_000 });
  await reviewProduct(context, product.id);

  const noticePage = await submitCheckout(checkoutPage.html);

  const { html } = await client.get(findLinkUrl(noticePage.html, 'See the new price'));
  expect(readText(html)).toContain(BRIEF_TEXT);
});

test.each([
  ['decline', 'Try again'],
  ['cancel', 'Return to checkout'],
] as const)('after the decision %s, "%s" keeps the answers', async (decision, label) => {
  const { client, openCheckout, finishPayment } = await createCommissionStorefront();

  const noticePage = await finishPayment((await openCheckout()).html, decision);

  expect(readText((await client.get(findLinkUrl(noticePage.html, label))).html)).toContain(
    BRIEF_TEXT,
  );
});

test('a declined buyer who returns in another browser gets her answers back', async () => {
  const { context, buyer, checkoutPath, openCheckout, makePayment } =
    await createCommissionStorefront();
  const returnPath = await makePayment((await openCheckout()).html, 'decline');
  const otherClient = createBrowserClient(context);
  await otherClient.signIn(buyer);

  await otherClient.get((await otherClient.get(returnPath)).location);

  expect(readText((await otherClient.get(checkoutPath)).html)).toContain(BRIEF_TEXT);
});

test('Pay orders the answers that its page shows, not those of another tab', async () => {
  const { openCheckout, submitBrief, finishPayment } = await createCommissionStorefront();
  const checkoutPage = await openCheckout();
  await submitBrief(['Autumn Leaves', '']);

  const { html } = await finishPayment(checkoutPage.html, 'approve');

  expect(readText(html)).toContain(BRIEF_TEXT);
});

test('another browser does not see the draft', async () => {
  const { context, checkoutPath, submitBrief } = await createCommissionStorefront();
  await submitBrief(['Moon River', '']);

  const { html } = await createBrowserClient(context).get(`${checkoutPath}/brief`);

  expect(readText(html)).toContain('Which song? Anything else?');
});

test('the draft is deleted after payment', async () => {
  const { openCheckout, finishPayment, countDrafts } = await createCommissionStorefront();

  await finishPayment((await openCheckout()).html, 'approve');

  expect(await countDrafts()).toBe(0);
});

test('a draft expires after 24 hours', async () => {
  const { context, client, checkoutPath, submitBrief } = await createCommissionStorefront();
  await submitBrief(['Moon River', '']);
  context.clock.setCurrentTime(new Date('2027-01-11T03:00:00Z'));

  const { html } = await client.get(`${checkoutPath}/brief`);

  expect(readText(html)).toContain('Which song? Anything else?');
});
