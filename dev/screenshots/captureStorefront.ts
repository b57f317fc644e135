import path from 'node:path';

import type { Browser } from 'playwright-core';

import { createTestContext } from '@/tests/support/server/createTestContext';
import { publishProfile } from '@/tests/support/server/pageFactories';
import { startStorefrontServer } from '@/tests/support/server/startStorefrontServer';

import { captureDiscountPages } from './captureDiscountPages';
import { capturePurchases } from './capturePurchases';
import { createStorefrontProducts } from './createStorefrontProducts';
import { renderStorefrontNotices } from './renderStorefrontNotices';
import { reportAccessibilityViolations } from './reportAccessibilityViolations';
import { storefrontScenes } from './storefrontScenes';
import { emulatorEnvironment } from '../emulatorEnvironment';

const PROFILES = {
  light: { title: "Mira's Piano Room", theme: 'paper' },
  dark: { title: '미라의 피아노 방', theme: 'midnight' },
} as const;

const VARIANTS = [
  { prefix: 'storefront', profile: PROFILES.light, locale: 'en-US', width: 390, height: 844 },
  { prefix: 'storefront-ko', profile: PROFILES.dark, locale: 'ko-KR', width: 320, height: 568 },
  {
    prefix: 'storefront-desktop',
    profile: PROFILES.light,
    locale: 'en-US',
    width: 1280,
    height: 860,
  },
  {
    prefix: 'storefront-desktop-ko',
    profile: PROFILES.dark,
    locale: 'ko-KR',
    width: 1280,
    height: 860,
  },
];

/** Sells from a project of its own, so the seeded accounts do not change. */
export async function captureStorefront(browser: Browser, outputDirectory: string): Promise<void> {
  Object.assign(process.env, emulatorEnvironment);
  const context = createTestContext();
  const catalog = await createStorefrontProducts(context);

  for (const { prefix, profile, locale, ...viewport } of VARIANTS) {
    await publishProfile(context, catalog.seller, profile);
    const { baseUrl, close } = await startStorefrontServer(context);
    const deviceScaleFactor = viewport.width < 720 ? 2 : 1;
    const page = await browser.newPage({ locale, viewport, deviceScaleFactor });
    const openPath = (urlPath: string) => page.goto(`${baseUrl}${urlPath}`);

    // A viewport as high as the page shows the pinned bar at its end, below all of the content.
    async function capture(name: string): Promise<void> {
      await page.waitForLoadState();
      const height = await page.evaluate(() => document.documentElement.scrollHeight);
      await page.setViewportSize({ ...viewport, height });
      await page.evaluate(() => Promise.all([...document.images].map((image) => image.decode())));
      await page.screenshot({ path: path.join(outputDirectory, `${prefix}-${name}.png`) });
      await reportAccessibilityViolations(page, `${prefix}-${name}`);
      await page.setViewportSize(viewport);
    }

    try {
      const tools = { ...catalog, page, openPath, capture };
      for (const runScene of storefrontScenes) await runScene(tools);
      await capturePurchases(tools, context);
      await captureDiscountPages(tools, context);
      // The policy of the last page would block the stylesheet of a notice.
      await page.goto('about:blank');
      for (const notice of await renderStorefrontNotices(context, catalog.seller.handle, locale)) {
        await page.setContent(notice.html);
        await capture(`notice-${notice.name}`);
      }
    } finally {
      await page.close();
      close();
    }
  }
  await context.firestore.terminate();
}
