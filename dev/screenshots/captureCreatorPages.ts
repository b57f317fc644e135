import path from 'node:path';

import type { Browser, BrowserContextOptions } from 'playwright-core';

import { pageThemeNameSchema } from '@/domain/pageThemes';
import { getPageUrl } from '@/domain/storefrontUrls';
import { createTestContext } from '@/tests/support/server/createTestContext';
import { publishProfile } from '@/tests/support/server/pageFactories';
import { startStorefrontServer } from '@/tests/support/server/startStorefrontServer';
import { createSeller, type TestSeller } from '@/tests/support/server/userFactories';

import { createFullPage, createLongTextPage } from './createCreatorPages';
import { reportAccessibilityViolations } from './reportAccessibilityViolations';
import { emulatorEnvironment } from '../emulatorEnvironment';

const PHONE = { viewport: { width: 390, height: 844 }, deviceScaleFactor: 2 };
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, deviceScaleFactor: 2 };
const DESKTOP = { viewport: { width: 1280, height: 860 } };
const KOREAN = { locale: 'ko-KR' };

/** Creates its pages in a project of its own, so the seeded accounts do not change. */
export async function captureCreatorPages(browser: Browser, outputDirectory: string) {
  Object.assign(process.env, emulatorEnvironment);
  const context = createTestContext();

  // Each capture has its own server, whose cache does not hold the previous theme.
  async function capturePage(name: string, { handle }: TestSeller, options: BrowserContextOptions) {
    const { baseUrl, close } = await startStorefrontServer(context);
    try {
      const page = await browser.newPage({ locale: 'en-US', ...options });
      await page.goto(getPageUrl(baseUrl, handle), { waitUntil: 'networkidle' });
      const filePath = path.join(outputDirectory, `creator-page-${name}.png`);
      await page.screenshot({ path: filePath, fullPage: true });
      await reportAccessibilityViolations(page, `creator-page-${name}`);
      await page.close();
    } finally {
      close();
    }
  }

  const seller = await createFullPage(context);
  await capturePage('small-phone', seller, SMALL_PHONE);
  for (const theme of pageThemeNameSchema.options) {
    await publishProfile(context, seller, { theme });
    await capturePage(theme, seller, PHONE);
    await capturePage(`${theme}-desktop`, seller, DESKTOP);
  }

  const koreanSeller = await createLongTextPage(context);
  await capturePage('ko', koreanSeller, { ...PHONE, ...KOREAN });
  await capturePage('ko-small-phone', koreanSeller, { ...SMALL_PHONE, ...KOREAN });

  const newSeller = await createSeller(context);
  await publishProfile(context, newSeller);
  await capturePage('empty', newSeller, PHONE);
  await capturePage('empty-desktop', newSeller, DESKTOP);
  await context.firestore.terminate();
}
