import { randomUUID } from 'node:crypto';

import type { Browser, Page } from 'playwright-core';

import { getFakesUrl } from '@/dev/addresses';
import { launchChromium } from '@/dev/launchChromium';
import { getProductUrl } from '@/domain/storefrontUrls';
import { republishPage } from '@/functions/src/pages/republishPage';
import { getPasswordChangeUrl } from '@/tests/storefront/resetEmails';
import { createTestContext } from '@/tests/support/server/createTestContext';
import { createProduct } from '@/tests/support/server/productFactories';
import { startStorefrontServer } from '@/tests/support/server/startStorefrontServer';
import { createSeller, createUser } from '@/tests/support/server/userFactories';

const context = createTestContext();
// For a browser, localhost and 127.0.0.1 are different sites, so SameSite applies to the callback.
context.storefront.apple!.authorizeUrl = `${getFakesUrl('localhost')}/apple/authorize`;

let server: Awaited<ReturnType<typeof startStorefrontServer>>;
let browser: Browser;

beforeAll(async () => {
  [browser, server] = await Promise.all([launchChromium(), startStorefrontServer(context)]);
});

afterAll(async () => {
  await browser.close();
  server.close();
});

function openPage(): Promise<Page> {
  return browser.newPage({ javaScriptEnabled: false, locale: 'en-US' });
}

/** A visitor answers a commission's question, and is asked to sign in. */
async function openSignIn(): Promise<Page> {
  const seller = await createSeller(context);
  const product = await createProduct(context, seller, { type: 'commission' });
  await republishPage(context, seller.userId);
  const page = await openPage();
  await page.goto(getProductUrl(server.baseUrl, seller.handle, product.id));
  await page.getByLabel('Which song?').fill('Moon River');
  await page.getByRole('button', { name: 'Continue' }).click();
  return page;
}

async function visitApple(page: Page, email: string, buttonName: string): Promise<void> {
  await page.getByRole('button', { name: 'Continue with Apple' }).click();
  await page.getByLabel('User ID').fill(randomUUID());
  await page.getByLabel('Email').fill(email);
  await page.getByRole('button', { name: buttonName }).click();
  await page.getByRole('button', { name: 'Return to Madang' }).click();
}

async function readCheckout(page: Page): Promise<string> {
  await page.getByRole('heading', { name: 'Checkout' }).waitFor();
  return page.getByRole('main').innerText();
}

test('the answers survive a cancelled and then a completed Apple sign-in', async () => {
  const email = `${randomUUID()}@example.com`;
  const page = await openSignIn();

  await visitApple(page, email, 'Cancel');
  await page.getByText('Apple sign-in was cancelled').waitFor();
  await visitApple(page, email, 'Authorize');

  expect(await readCheckout(page)).toMatch(new RegExp(`Moon River.*${email}`, 's'));
});

test('the answers survive a password reset', async () => {
  const { email } = await createUser(context);
  const page = await openSignIn();

  await page.getByRole('link', { name: 'Forgot password?' }).click();
  await page.getByLabel('Email').fill(email);
  await page.getByRole('button', { name: 'Send link' }).click();
  await page.getByRole('heading', { name: 'Check your email' }).waitFor();
  await page.goto(await getPasswordChangeUrl(email, 'new-password'));
  await page.getByText('Use your new password').waitFor();
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password').fill('new-password');
  await page.getByRole('button', { name: 'Sign in' }).click();

  expect(await readCheckout(page)).toMatch(new RegExp(`Moon River.*${email}`, 's'));
});

test('the home page is one request', async () => {
  const page = await openPage();
  const requestUrls: string[] = [];
  page.on('request', (request) => requestUrls.push(request.url()));

  await page.goto(server.baseUrl);

  expect(requestUrls).toEqual([`${server.baseUrl}/`]);
});

test('the example page takes the chosen theme without a script', async () => {
  const page = await openPage();
  await page.goto(server.baseUrl);

  await page.getByRole('radio', { name: 'Midnight' }).check();

  const textColor = await page.locator('.phone').evaluate((phone) => getComputedStyle(phone).color);
  expect(textColor).toBe('rgb(245, 245, 255)');
});
