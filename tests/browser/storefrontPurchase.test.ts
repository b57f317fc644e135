import { randomUUID } from 'node:crypto';

import type { Browser, Page } from 'playwright-core';

import { PROJECT_ID } from '@/dev/addresses';
import { launchChromium } from '@/dev/launchChromium';
import { createLessonFile } from '@/dev/seed/files/seedFiles';
import { type ProductType, productTypeSchema } from '@/domain/product';
import { getPageUrl, getProductUrl } from '@/domain/storefrontUrls';
import type { ServerContext } from '@/functions/src/context';
import { getCollections } from '@/functions/src/firestore/collections';
import { republishPage } from '@/functions/src/pages/republishPage';
import { createTestContext } from '@/tests/support/server/createTestContext';
import { createProduct } from '@/tests/support/server/productFactories';
import { startStorefrontServer } from '@/tests/support/server/startStorefrontServer';
import { uploadFile } from '@/tests/support/server/uploadFactories';
import { createSeller } from '@/tests/support/server/userFactories';

/** The Functions emulator starts a process for each concurrent request, which takes seconds. */
const STEP_TIMEOUT_MS = 60_000;
const ORDER = { buyerName: 'Jun Park', amountKrw: 20_000, commissionKrw: 2_000, netKrw: 18_000 };
const EXPECTED_SELECTIONS: Partial<Record<ProductType, object>> = {
  booking: { slotTime: { minutes: 60 } },
  commission: { answers: [{ text: 'Moon River\n느리게' }, { text: '' }] },
};

const localContext = createTestContext();
let localServer: Awaited<ReturnType<typeof startStorefrontServer>>;
let browser: Browser;

beforeAll(async () => {
  [browser, localServer] = await Promise.all([
    launchChromium(),
    startStorefrontServer(localContext),
  ]);
});

afterAll(async () => {
  await browser.close();
  localServer.close();
});

async function leaveProductPage(page: Page, type: ProductType): Promise<void> {
  if (type === 'booking') {
    await page.getByRole('radio', { name: '1 left' }).check();
    await page.getByRole('button', { name: 'Book this time' }).click();
  } else if (type === 'commission') {
    await page.getByLabel('Which song?').fill('Moon River\n느리게');
    await page.getByRole('button', { name: 'Continue' }).click();
  } else {
    await page.getByRole('link', { name: type === 'membership' ? 'Join now' : 'Buy now' }).click();
  }
}

/** A visitor goes from the creator's page through sign-up to the receipt. */
async function buyProduct(context: ServerContext, type: ProductType, javaScriptEnabled: boolean) {
  const seller = await createSeller(context);
  await createProduct(context, seller, { type, title: 'Spring Etudes', priceKrw: 20_000 });
  await republishPage(context, seller.userId);
  const viewport = { width: 390, height: 844 };
  const page = await browser.newPage({ javaScriptEnabled, locale: 'en-US', viewport });
  page.setDefaultTimeout(STEP_TIMEOUT_MS);
  const policyViolations: string[] = [];
  page.on('console', (message) => {
    if (message.text().includes('Content Security Policy')) policyViolations.push(message.text());
  });

  await page.goto(getPageUrl(context.storefront.baseUrl, seller.handle));
  await page.getByRole('link', { name: 'Spring Etudes' }).click();
  await leaveProductPage(page, type);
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
  return { orders: docs.map((order) => order.data()), policyViolations };
}

function createExpectedResult(productType: ProductType) {
  const order = { ...ORDER, ...EXPECTED_SELECTIONS[productType], productType };
  return { orders: [order], policyViolations: [] };
}

test.each(['pdf', 'commission'] as const)(
  'a visitor buys a %s from the deployed function with JavaScript on',
  async (type) => {
    const result = await buyProduct(createTestContext({ projectId: PROJECT_ID }), type, true);

    expect(result).toMatchObject(createExpectedResult(type));
  },
);

test.each(productTypeSchema.options)('a visitor buys a %s with JavaScript off', async (type) => {
  const storefront = { ...localContext.storefront, baseUrl: localServer.baseUrl };

  const result = await buyProduct({ ...localContext, storefront }, type, false);

  expect(result).toMatchObject(createExpectedResult(type));
});

test('the sample of a lecture plays in the product page', async () => {
  const seller = await createSeller(localContext);
  const { createContent, ...lesson } = createLessonFile('lesson.mp4', 'First steps', 32);
  const file = { ...lesson, content: await createContent() };
  const assets = [
    { ...lesson, ...(await uploadFile(localContext, seller, file)), isSample: true },
    { ...lesson, ...(await uploadFile(localContext, seller, file)) },
  ];
  const product = await createProduct(localContext, seller, { type: 'lecture', assets });
  await republishPage(localContext, seller.userId);
  const page = await browser.newPage();
  await page.goto(getProductUrl(localServer.baseUrl, seller.handle, product.id));

  const durationSec = await page.locator('video').evaluate(async (video: HTMLVideoElement) => {
    await video.play();
    return video.duration;
  });

  expect(durationSec).toBeCloseTo(32, 0);
});
