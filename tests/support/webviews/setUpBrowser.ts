import type { Browser } from 'playwright-core';

import { launchChromium } from '@/dev/launchChromium';

/** Launches Chromium for the test file, and closes its pages after each test. */
export function setUpBrowser(): () => Browser {
  let browser: Browser;
  beforeAll(async () => {
    browser = await launchChromium();
  });
  afterEach(() => Promise.all(browser.contexts().map((context) => context.close())));
  afterAll(() => browser.close());
  return () => browser;
}
