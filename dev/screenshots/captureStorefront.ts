import { randomUUID } from 'node:crypto';
import path from 'node:path';

import type { Browser, Page } from 'playwright-core';

import { renderStorefrontNotices } from './renderStorefrontNotices';
import { getStorefrontUrl, LOOPBACK_HOST } from '../addresses';
import { accounts, SEED_PASSWORD } from '../seed/accounts';
import { hanaLullabies } from '../seed/creators';
import { miraProducts } from '../seed/miraProducts';

const BASE_URL = getStorefrontUrl(LOOPBACK_HOST);
const PHONE = { viewport: { width: 390, height: 844 }, deviceScaleFactor: 2 };
const DESKTOP = { viewport: { width: 1280, height: 860 } };
const PRODUCT_ID = miraProducts.jazzPiano.productId;
const CHECKOUT_URL = `${BASE_URL}/-/checkout/${PRODUCT_ID}`;

type Capture = (name: string, urlPath?: string) => Promise<void>;

async function submitForm(page: Page, fields: Record<string, string> = {}): Promise<void> {
  for (const [name, value] of Object.entries(fields)) await page.fill(`[name=${name}]`, value);
  await page.locator('form button.button').click();
}

async function signUp(page: Page): Promise<void> {
  const email = `visitor.${randomUUID().slice(0, 6)}@example.com`;
  await page.getByRole('checkbox').check();
  await submitForm(page, { displayName: 'Alex Moon', email, password: SEED_PASSWORD });
}

async function capturePublicPages(_page: Page, capture: Capture): Promise<void> {
  await capture('page', '/mira');
  await capture('product', `/mira/p/${PRODUCT_ID}`);
  await capture('not-for-sale', `/mira/p/${miraProducts.firstSnow.productId}`);
  await capture('not-found', '/nobody');
  await capture('home', '/');
  await capture('terms', '/-/terms');
  await capture('privacy', '/-/privacy');
}

async function capturePurchase(page: Page, capture: Capture): Promise<void> {
  await capture('sign-in', `/-/checkout/${PRODUCT_ID}`);
  await submitForm(page, { email: accounts.buyer.email, password: 'wrong-password' });
  await capture('sign-in-refused');
  await page.getByRole('link', { name: 'Create an account' }).click();
  await capture('sign-up');
  await page.getByRole('checkbox').check();
  await submitForm(page, { displayName: ' ', email: 'alex@example', password: 'short' });
  await capture('sign-up-invalid');
  await signUp(page);
  await capture('checkout');

  await page.locator('[name=amountKrw]').evaluate((input) => input.setAttribute('value', '1000'));
  await submitForm(page);
  await capture('price-changed');

  const results = { Decline: 'declined', 'Time out': 'processing', Approve: 'receipt' };
  for (const [decision, name] of Object.entries(results)) {
    await page.goto(CHECKOUT_URL);
    await submitForm(page);
    await capture('test-payment');
    await page.getByRole('button', { name: decision }).click();
    await capture(name);
  }
  await capture('already-owned', `/-/checkout/${PRODUCT_ID}`);

  await page.getByRole('button', { name: 'Change account' }).click();
  await submitForm(page, { email: accounts.mira.email, password: SEED_PASSWORD });
  await capture('own-product');
}

async function captureKoreanPurchase(page: Page, capture: Capture): Promise<void> {
  await capture('page', '/hana');
  await capture('product', `/hana/p/${hanaLullabies.productId}`);
  await page.getByRole('link', { name: '구매하기' }).click();
  await page.getByRole('link', { name: '계정 만들기' }).click();
  await capture('sign-up');
  await signUp(page);
  await capture('checkout');
  await submitForm(page);
  await page.getByRole('button', { name: '승인' }).click();
  await capture('receipt');
}

async function captureDesktopPages(_page: Page, capture: Capture): Promise<void> {
  await capture('page', '/mira');
  await capture('midnight-page', '/hana');
  await capture('product', `/mira/p/${PRODUCT_ID}`);
  await capture('sign-in', `/-/checkout/${PRODUCT_ID}`);
}

async function captureNotices(page: Page, capture: Capture): Promise<void> {
  for (const { name, html } of await renderStorefrontNotices()) {
    await page.setContent(html);
    await capture(name);
  }
}

const scenarios = [
  { prefix: 'storefront', options: PHONE, run: capturePublicPages },
  { prefix: 'storefront', options: PHONE, run: capturePurchase },
  { prefix: 'storefront', options: PHONE, run: captureNotices },
  { prefix: 'storefront-ko', options: { ...PHONE, locale: 'ko-KR' }, run: captureKoreanPurchase },
  { prefix: 'storefront-desktop', options: DESKTOP, run: captureDesktopPages },
];

/** Needs the seeded dev stack, to which it adds two accounts and an order for each. */
export async function captureStorefront(browser: Browser, outputDirectory: string): Promise<void> {
  for (const { prefix, options, run } of scenarios) {
    const page = await browser.newPage({ locale: 'en-US', ...options });
    await run(page, async (name, urlPath) => {
      if (urlPath) await page.goto(`${BASE_URL}${urlPath}`);
      await page.waitForLoadState('networkidle');
      await page.screenshot({ path: path.join(outputDirectory, `${prefix}-${name}.png`) });
    });
    await page.close();
  }
}
