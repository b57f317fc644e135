import { limits } from '@/domain/limits';
import { getDiscountCollection } from '@/functions/src/discounts/collections';
import { saveDiscount } from '@/tests/support/server/discountFactories';
import { createSeller } from '@/tests/support/server/userFactories';

import { createDiscountStorefront } from './createDiscountStorefront';
import { findFormUrl, findLinkUrl, readText } from './readHtml';

test('a code typed in full-width lower case gives the discounted total', async () => {
  const { enterCode } = await createDiscountStorefront();

  const { html } = await enterCode(' ｓｐｒｉｎｇ２０ ');

  expect(readText(html)).toContain('Price ₩20,000 Code SPRING20 −₩4,000 Total ₩16,000');
});

test.each([
  [{ code: 'OTHER' }, 'This creator has no such code.'],
  [{ lastDate: '2027-01-09' }, 'This code has expired.'],
  [{ maxUseCount: 5, useCount: 5 }, 'This code has been used up.'],
  [{ isPaused: true }, 'The creator has paused this code.'],
  [{ productId: 'waltz' }, 'This code is for another product.'],
])('a code with %j is refused: %s', async (changes, expected) => {
  const { context, discountId, enterCode } = await createDiscountStorefront();
  await getDiscountCollection(context.firestore).doc(discountId).update(changes);

  expect(readText((await enterCode()).html)).toContain(expected);
});

test("another creator's code is unknown", async () => {
  const { context, enterCode } = await createDiscountStorefront();
  await saveDiscount(context, await createSeller(context), { code: 'HANA50' });

  expect(readText((await enterCode('HANA50')).html)).toContain('This creator has no such code.');
});

test('a malformed code stays in its field as text', async () => {
  const { enterCode } = await createDiscountStorefront();

  expect((await enterCode('"><b>')).html).toContain('name="code" value="&quot;&gt;&lt;b&gt;"');
});

test('after a refused code the buyer can pay the full price', async () => {
  const { enterCode, finishPayment } = await createDiscountStorefront();

  const { html } = await finishPayment((await enterCode('WINTER')).html, 'approve');

  expect(readText(html)).toMatch(/Payment complete.*₩20,000/);
});

test('too many different codes in a minute block a correct one', async () => {
  const { client, productPath, enterCode } = await createDiscountStorefront();
  for (let index = 0; index < limits.maxDiscountGuessesPerMinute; index += 1) {
    await client.get(`${productPath}?code=GUESS${index}`);
  }

  expect(readText((await enterCode()).html)).toContain('Too many codes tried.');
});

test('repeating one code is not limited', async () => {
  const { client, productPath, enterCode } = await createDiscountStorefront();
  for (let index = 0; index < limits.maxDiscountGuessesPerMinute; index += 1) {
    await client.get(`${productPath}?code=SPRING20`);
  }

  expect(readText((await enterCode()).html)).toContain('Pay ₩16,000');
});

test('Remove restores the full price', async () => {
  const { client, enterCode } = await createDiscountStorefront();

  const { html } = await client.get(findLinkUrl((await enterCode()).html, 'Remove'));

  expect(readText(html)).toContain('Pay ₩20,000');
});

test('a code that is used up after checkout was shown starts no payment', async () => {
  const { context, discountId, enterCode, submitCheckout } = await createDiscountStorefront();
  const checkoutPage = await enterCode();
  const discount = getDiscountCollection(context.firestore).doc(discountId);
  await discount.update({ maxUseCount: 1, useCount: 1 });

  const { html } = await submitCheckout(checkoutPage.html);

  expect(readText(html)).toContain('Your code no longer applies');
});

test('the code survives a declined payment', async () => {
  const { client, enterCode, finishPayment } = await createDiscountStorefront();
  const failurePage = await finishPayment((await enterCode()).html, 'decline');

  const { html } = await client.get(findLinkUrl(failurePage.html, 'Try again'));

  expect(readText(html)).toContain('Pay ₩16,000');
});

test('the code survives a change of account', async () => {
  const { client, enterCode, submitSignIn } = await createDiscountStorefront();
  const { location } = await client.post(findFormUrl((await enterCode()).html, 'Change'));

  expect(readText((await submitSignIn(location)).html)).toContain('Pay ₩16,000');
});

test('the receipt has the code and the amount paid', async () => {
  const { enterCode, finishPayment } = await createDiscountStorefront();

  const { html } = await finishPayment((await enterCode()).html, 'approve');

  expect(readText(html)).toContain('Code SPRING20 −₩4,000 Amount paid ₩16,000');
});

test("a membership's product page, checkout and receipt say that the code covers the first month", async () => {
  const storefront = await createDiscountStorefront({}, { type: 'membership' });
  const productPage = await storefront.client.get(`${storefront.productPath}?code=SPRING20`);
  const checkoutPage = await storefront.enterCode();
  const receiptPage = await storefront.finishPayment(checkoutPage.html, 'approve');

  for (const { html } of [productPage, checkoutPage, receiptPage]) {
    expect(readText(html)).toContain('₩16,000 first month, then ₩20,000');
  }
});
