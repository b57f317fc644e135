import { randomUUID } from 'node:crypto';

import type { Browser } from 'playwright-core';

import { PROJECT_ID } from '@/dev/addresses';
import { launchChromium } from '@/dev/launchChromium';
import { getPageUrl } from '@/domain/storefrontUrls';
import { getCollections } from '@/functions/src/firestore/collections';
import { republishPage } from '@/functions/src/pages/republishPage';
import { createTestContext } from '@/tests/support/server/createTestContext';
import { createProduct } from '@/tests/support/server/productFactories';
import { createSeller } from '@/tests/support/server/userFactories';

/** The Functions emulator starts a process for each concurrent request, which takes seconds. */
const TEST_TIMEOUT_MS = 180_000;

let browser: Browser;

beforeAll(async () => {
  browser = await launchChromium();
});

afterAll(() => browser.close());

test.each([
  ['on', true],
  ['off', false],
])(
  'a visitor signs up and buys a product with JavaScript %s',
  async (_name, javaScriptEnabled) => {
    const context = createTestContext({ projectId: PROJECT_ID });
    const seller = await createSeller(context);
    await createProduct(context, seller, { title: 'Spring Etudes', priceKrw: 20_000 });
    await republishPage(context, seller.userId);
    const page = await browser.newPage({
      javaScriptEnabled,
      locale: 'en-US',
      viewport: { width: 390, height: 844 },
    });
    page.setDefaultTimeout(TEST_TIMEOUT_MS / 3);
    const policyViolations: string[] = [];
    page.on('console', (message) => {
      if (message.text().includes('Content Security Policy')) policyViolations.push(message.text());
    });

    await page.goto(getPageUrl(context.storefront.baseUrl, seller.handle));
    await page.getByRole('link', { name: 'Spring Etudes' }).click();
    await page.getByRole('link', { name: 'Buy now' }).click();
    await page.getByRole('link', { name: 'Create an account' }).click();
    await page.getByLabel('Display name').fill('Jun Park');
    await page.getByLabel('Email').fill(`${randomUUID()}@example.com`);
    await page.getByLabel('Password').fill('test-password');
    await page.getByRole('checkbox').check();
    await page.getByRole('button', { name: 'Create account' }).click();
    await page.getByRole('button', { name: 'Pay ₩20,000' }).click();
    await page.getByRole('button', { name: 'Approve' }).click();
    await page.getByRole('heading', { name: 'Payment complete' }).waitFor();

    const { orders } = getCollections(context.firestore);
    const { docs } = await orders.where('sellerId', '==', seller.userId).get();
    expect(docs.map((order) => order.data())).toMatchObject([
      { buyerName: 'Jun Park', amountKrw: 20_000, commissionKrw: 2_000, netKrw: 18_000 },
    ]);
    expect(policyViolations).toEqual([]);
  },
  TEST_TIMEOUT_MS,
);
