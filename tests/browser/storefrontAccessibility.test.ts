import type { Browser } from 'playwright-core';

import { launchChromium } from '@/dev/launchChromium';
import { createTestContext } from '@/tests/support/server/createTestContext';
import { findAccessibilityViolations } from '@/tests/support/server/findAccessibilityViolations';
import { publishProfile } from '@/tests/support/server/pageFactories';
import { createProduct } from '@/tests/support/server/productFactories';
import { startStorefrontServer } from '@/tests/support/server/startStorefrontServer';
import { createSeller } from '@/tests/support/server/userFactories';

const context = createTestContext();
let server: Awaited<ReturnType<typeof startStorefrontServer>>;
let browser: Browser;
let handle: string;
let productId: string;

beforeAll(async () => {
  [browser, server] = await Promise.all([launchChromium(), startStorefrontServer(context)]);
  const seller = await createSeller(context);
  handle = seller.handle;
  productId = (await createProduct(context, seller, { type: 'booking' })).id;
  await publishProfile(context, seller);
});

afterAll(async () => {
  await browser.close();
  server.close();
});

test.each([
  ['the home page', () => '/'],
  ["a creator's page", () => `/${handle}`],
  ['a product page', () => `/${handle}/p/${productId}`],
  ['the sign-up form', () => '/-/sign-up'],
  ['the question form', () => `/-/ask/${productId}`],
  ['the report form', () => `/-/report/${handle}`],
])('axe reports no violation on %s', async (_pageName, getPath) => {
  const page = await browser.newPage({ viewport: { width: 390, height: 844 } });

  const response = await page.goto(`${server.baseUrl}${getPath()}`);

  expect(response?.status()).toBe(200);
  expect(await findAccessibilityViolations(page)).toEqual([]);
});
