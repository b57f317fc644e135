import { purchaseProduct } from '@/dev/fakes/payment/purchaseProduct';
import { callAction } from '@/tests/support/server/callAction';
import { editProduct } from '@/tests/support/server/productFactories';

import { createCommissionStorefront } from './createCommissionStorefront';
import { readText } from './readHtml';

const KEY_QUESTION = { id: 'key', prompt: 'Which key?', required: true };

test('a missing required answer is named, and the other answers are kept', async () => {
  const { submitBrief } = await createCommissionStorefront();

  const { html } = await submitBrief([' ', 'For a wedding']);

  expect(readText(html)).toMatch(/Which song\? Answer this question.*For a wedding/);
});

test('an answer that is too long is kept whole, with its length', async () => {
  const { submitBrief } = await createCommissionStorefront();

  const { html } = await submitBrief(['가'.repeat(6_000), '']);

  expect(readText(html)).toContain(
    `${'가'.repeat(6_000)} Use at most 5,000 characters. This answer has 6,000.`,
  );
});

test('the answer to a question that was removed meanwhile is shown back', async () => {
  const { context, product, submitBrief } = await createCommissionStorefront();
  await editProduct(context, product, { questions: [KEY_QUESTION] });

  const { html } = await submitBrief(['Moon River', '']);

  expect(readText(html)).toMatch(/changed the questions.*Which key\?.*Which song\? Moon River/);
});

test('a question that is added before Pay leads to the form, with the answers', async () => {
  const { context, product, client, openCheckout, submitCheckout, checkoutPath } =
    await createCommissionStorefront();
  const { html } = await openCheckout();
  await editProduct(context, product, { questions: [...product.questions, KEY_QUESTION] });

  const noticePage = await submitCheckout(html);

  expect(noticePage.html).toContain(`${checkoutPath}/brief">Edit my answers`);
  expect(readText((await client.get(`${checkoutPath}/brief`)).html)).toMatch(
    /changed the questions.*Moon River.*Which key\?/,
  );
});

test('the answers for a product that was hidden meanwhile are shown back', async () => {
  const { context, seller, product, submitBrief } = await createCommissionStorefront();
  const input = { productId: product.id, isVisible: false };
  await callAction(context, seller, 'setProductVisibility', input);

  const { html } = await submitBrief(['Moon River', '']);

  expect(readText(html)).toMatch(/No longer for sale.*Moon River/);
});

test('the 21st brief in a minute is refused, with its answers', async () => {
  const { submitBrief } = await createCommissionStorefront();
  for (let index = 0; index < 20; index += 1) await submitBrief(['Moon River', '']);

  const { html } = await submitBrief(['Autumn Leaves', '']);

  expect(readText(html)).toMatch(/Too many attempts.*Autumn Leaves/);
});

test('markup in a prompt and an answer stays text on every page', async () => {
  const markup = '</textarea>"><img src=x>';
  const { context, product, buyer, client, productPath, checkoutPath } =
    await createCommissionStorefront([{ id: 'song', prompt: markup, required: true }]);
  const briefPath = `${checkoutPath}/brief`;
  await client.signIn(buyer);
  await client.post(briefPath, { 'questionId[]': 'song', 'prompt[]': markup, 'answer[]': markup });
  const request = { buyerId: buyer.userId, productId: product.id, answers: { song: markup } };
  const receiptPath = `/-/receipts/${await purchaseProduct(context, request)}`;

  for (const path of [productPath, briefPath, checkoutPath, receiptPath]) {
    const { html } = await client.get(path);
    expect(html).toContain('&lt;/textarea&gt;&quot;&gt;&lt;img src=x&gt;');
    expect(html).not.toContain('<img src=x');
  }
});
