import { randomUUID } from 'node:crypto';

import type { TestContext } from '@/tests/support/server/createTestContext';
import { saveDiscount } from '@/tests/support/server/discountFactories';
import { createUser } from '@/tests/support/server/userFactories';

import type { storefrontScenes } from './storefrontScenes';

type StorefrontTools = Parameters<(typeof storefrontScenes)[number]>[0];

/** Ends the browser's session, and follows a code's link as a new buyer. */
export async function captureDiscountPages(tools: StorefrontTools, context: TestContext) {
  const { page, openPath, capture, seller, productIds } = tools;
  const email = `jun.${randomUUID().slice(0, 6)}@example.com`;
  const { password } = await createUser(context, { email });
  const pressBuyButton = () => page.locator('.buy-bar .button').click();
  await saveDiscount(context, seller, { discountId: 'spring', lastDate: '2099-03-31' });
  await page.context().clearCookies();

  await openPath(`/${seller.handle}/code/SPRING20`);
  await capture('discount-page');
  await openPath(`/${seller.handle}/p/${productIds.pdf}?code=WINTER`);
  await capture('discount-link-refused');
  await openPath(`/${seller.handle}/p/${productIds.membership}?code=SPRING20`);
  await capture('discount-membership');
  await pressBuyButton();
  await capture('discount-sign-in');
  await page.fill('[name=email]', email);
  await page.fill('[name=password]', password);
  await page.keyboard.press('Enter');
  await page.waitForSelector('.buy-bar');
  await capture('discount-checkout-membership');
  await pressBuyButton();
  await page.locator('[value=approve]').click();
  await capture('discount-receipt');

  await openPath(`/-/checkout/${productIds.pdf}`);
  await page.locator('summary').click();
  for (const [name, code] of Object.entries({ refused: 'spring2', applied: 'spring20' })) {
    await page.fill('[name=code]', code);
    await page.locator('details button').click();
    await capture(`discount-checkout-${name}`);
  }
}
