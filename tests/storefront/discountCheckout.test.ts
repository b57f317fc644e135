import { limits } from '@/domain/limits';
import { getDiscountCollection } from '@/functions/src/discounts/collections';
import { saveDiscount } from '@/tests/support/server/discountFactories';
import { editProduct, reviewProduct } from '@/tests/support/server/productFactories';
import { createSeller } from '@/tests/support/server/userFactories';

import { createDiscountStorefront } from './createDiscountStorefront';
import { findFormUrl, findLinkUrl, readText } from './readHtml';

describe('the checkout page', () => {
  let storefront: Awaited<ReturnType<typeof createDiscountStorefront>>;

  // These tests buy nothing, so they share a storefront and its limit of different codes.
  beforeAll(async () => {
    storefront = await createDiscountStorefront();
  });

  async function saveCodeWithChanges(code: string, changes: object) {
    const { context, seller } = storefront;
    const discountId = await saveDiscount(context, seller, { code });
    await getDiscountCollection(context.firestore).doc(discountId).update(changes);
  }

  test('applies a code typed in full-width lower case', async () => {
    const { html } = await storefront.enterCode(' ｓｐｒｉｎｇ２０ ');

    expect(readText(html)).toContain('Price ₩20,000 Code SPRING20 −₩4,000 Total ₩16,000');
  });

  test.each([
    ['EXPIRED', { lastDate: '2027-01-09' }, 'This code has expired.'],
    ['USED-UP', { maxUseCount: 5, useCount: 5 }, 'This code has been used up.'],
    ['PAUSED', { isPaused: true }, 'The creator has paused this code.'],
    ['WALTZ', { productId: 'waltz' }, 'This code is for another product.'],
  ])('refuses the code %s with %j: %s', async (code, changes, expected) => {
    await saveCodeWithChanges(code, changes);

    expect(readText((await storefront.enterCode(code)).html)).toContain(expected);
  });

  test("refuses another creator's code as unknown", async () => {
    const { context, enterCode } = storefront;
    await saveDiscount(context, await createSeller(context), { code: 'HANA50' });

    expect(readText((await enterCode('HANA50')).html)).toContain('This creator has no such code.');
  });

  test('keeps a malformed code in its field as text', async () => {
    const { html } = await storefront.enterCode('"><b>');

    expect(html).toContain('name="code" value="&quot;&gt;&lt;b&gt;"');
  });

  test('does not limit repetitions of one code', async () => {
    const { client, productPath, enterCode } = storefront;
    for (let index = 0; index < limits.maxDiscountGuessesPerMinute; index += 1) {
      await client.get(`${productPath}?code=SPRING20`);
    }

    expect(readText((await enterCode()).html)).toContain('Pay ₩16,000');
  });

  test('has the full price after Remove', async () => {
    const { client, enterCode } = storefront;

    const { html } = await client.get(findLinkUrl((await enterCode()).html, 'Remove'));

    expect(readText(html)).toContain('Pay ₩20,000');
  });

  test('starts no payment if its code has been used up since it was shown', async () => {
    const { context, seller, enterCode, submitCheckout } = storefront;
    const discountId = await saveDiscount(context, seller, { code: 'SINGLE', maxUseCount: 1 });
    const checkoutPage = await enterCode('SINGLE');
    await getDiscountCollection(context.firestore).doc(discountId).update({ useCount: 1 });

    const { html } = await submitCheckout(checkoutPage.html);

    expect(readText(html)).toContain('Your code no longer applies');
  });

  test('keeps the code after a declined payment', async () => {
    const { client, enterCode, finishPayment } = storefront;
    const failurePage = await finishPayment((await enterCode()).html, 'decline');

    const { html } = await client.get(findLinkUrl(failurePage.html, 'Try again'));

    expect(readText(html)).toContain('Pay ₩16,000');
  });

  test('keeps the code after a change of account', async () => {
    const { client, enterCode, submitSignIn } = storefront;
    const { location } = await client.post(findFormUrl((await enterCode()).html, 'Change'));

    expect(readText((await submitSignIn(location)).html)).toContain('Pay ₩16,000');
  });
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

test('a higher renewal price starts no payment, although the first month costs the same', async () => {
  const { context, product, enterCode, submitCheckout } = await createDiscountStorefront(
    { value: 99 },
    { type: 'membership' },
  );
  const checkoutPage = await enterCode();
  await editProduct(context, product, { priceKrw: 50_000 });
  await reviewProduct(context, product.id);

  const { html } = await submitCheckout(checkoutPage.html);

  expect(readText(html)).toContain('The price has changed');
});
