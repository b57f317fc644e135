import { randomUUID } from 'node:crypto';
import path from 'node:path';

import type { Browser, Page } from 'playwright-core';

import { signInNoticeSchema } from '@/functions/src/storefront/accounts/signInNotices';
import { createTestContext } from '@/tests/support/server/createTestContext';
import { publishProfile } from '@/tests/support/server/pageFactories';
import { createProduct } from '@/tests/support/server/productFactories';
import { startStorefrontServer } from '@/tests/support/server/startStorefrontServer';
import { createSeller } from '@/tests/support/server/userFactories';

import { reportAccessibilityViolations } from './reportAccessibilityViolations';
import { emulatorEnvironment } from '../emulatorEnvironment';

const VARIANTS = [
  { prefix: 'platform', theme: 'paper', locale: 'en-US', width: 390, height: 844 },
  { prefix: 'platform-ko', theme: 'midnight', locale: 'ko-KR', width: 320, height: 568 },
  { prefix: 'platform-desktop', theme: 'paper', locale: 'en-US', width: 1280, height: 860 },
  { prefix: 'platform-desktop-ko', theme: 'midnight', locale: 'ko-KR', width: 1280, height: 860 },
] as const;

const STORE_URLS = {
  appStoreUrl: 'https://store.example/ios',
  playStoreUrl: 'https://store.example/android',
};

function listPagePaths(nextQuery: string): Record<string, string> {
  const noticePaths = signInNoticeSchema.options.map(
    (notice) => [`sign-in-${notice}`, `/-/sign-in?${nextQuery}&notice=${notice}`] as const,
  );
  return {
    terms: '/-/terms',
    privacy: '/-/privacy',
    contact: '/-/contact',
    'sign-in': '/-/sign-in',
    'sign-up': `/-/sign-up?${nextQuery}`,
    ...Object.fromEntries(noticePaths),
    reset: `/-/reset-password?${nextQuery}`,
    home: '/',
  };
}

async function requestReset(page: Page, formUrl: string, email: string): Promise<void> {
  await page.goto(formUrl);
  await page.fill('[name=email]', email);
  await page.locator('button').click();
  await page.waitForLoadState();
}

/** Uses a project of its own, so the seeded accounts do not change. */
export async function capturePlatformPages(browser: Browser, outputDirectory: string) {
  Object.assign(process.env, emulatorEnvironment);
  const context = createTestContext();
  Object.assign(context.storefront, STORE_URLS);
  const seller = await createSeller(context);
  const product = await createProduct(context, seller, { title: 'Spring Etudes' });
  const nextQuery = `next=/-/checkout/${product.id}`;

  for (const { prefix, theme, locale, ...viewport } of VARIANTS) {
    await publishProfile(context, seller, { title: "Mira's Piano Room", theme });
    const { baseUrl, close } = await startStorefrontServer(context);
    const deviceScaleFactor = viewport.width < 720 ? 2 : 1;
    const page = await browser.newPage({ locale, viewport, deviceScaleFactor });

    async function capture(name: string): Promise<void> {
      await page.screenshot({
        path: path.join(outputDirectory, `${prefix}-${name}.png`),
        fullPage: true,
        animations: 'disabled',
      });
      await reportAccessibilityViolations(page, `${prefix}-${name}`);
    }

    try {
      for (const [name, urlPath] of Object.entries(listPagePaths(nextQuery))) {
        await page.goto(`${baseUrl}${urlPath}`);
        await capture(name);
      }
      await page.check('[value=midnight]');
      await capture('home-theme');

      const formUrl = `${baseUrl}/-/reset-password?${nextQuery}`;
      await requestReset(page, formUrl, 'alex@example');
      await capture('reset-invalid');
      await requestReset(page, formUrl, `alex.${randomUUID().slice(0, 6)}@example.com`);
      await capture('reset-sent');

      await page.goto(`${baseUrl}/-/sign-in`);
      await page.locator('.apple-button').click();
      await page.locator('[value=authorize]').waitFor();
      await capture('test-apple-sign-in');
    } finally {
      await page.close();
      close();
    }
  }
  await context.firestore.terminate();
}
