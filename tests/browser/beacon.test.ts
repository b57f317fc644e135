import type { Browser } from 'playwright-core';

import { launchChromium } from '@/dev/launchChromium';
import { getPageUrl } from '@/domain/storefrontUrls';
import { createTestContext } from '@/tests/support/server/createTestContext';
import { getTodaysTraffic } from '@/tests/support/server/insightFactories';
import { publishProfile } from '@/tests/support/server/pageFactories';
import { createProduct } from '@/tests/support/server/productFactories';
import { startStorefrontServer } from '@/tests/support/server/startStorefrontServer';
import { createSeller } from '@/tests/support/server/userFactories';
import { USER_AGENTS } from '@/tests/support/userAgents';

const POLL_TIMEOUT_MS = 10_000;

const context = createTestContext();
let server: Awaited<ReturnType<typeof startStorefrontServer>>;
let browser: Browser;

beforeAll(async () => {
  context.clock.setCurrentTime(new Date());
  [browser, server] = await Promise.all([launchChromium(), startStorefrontServer(context)]);
});

afterAll(async () => {
  await browser.close();
  server.close();
});

/** A beacon can outlive its page, so the browser reports no response for it. */
async function waitForTapAndView(ownerId: string) {
  const deadline = Date.now() + POLL_TIMEOUT_MS;
  for (;;) {
    const traffic = await getTodaysTraffic(context, ownerId);
    const counts = [traffic.visitsBySource, traffic.tapsByBlock, traffic.viewsByProduct];
    if (counts.every((count) => Object.keys(count).length > 0) || Date.now() > deadline) {
      return traffic;
    }
  }
}

test('a visitor who reloads the page and opens a product is one visit, tap and view', async () => {
  const seller = await createSeller(context);
  const product = await createProduct(context, seller);
  const { blocks } = await publishProfile(context, seller);
  const page = await browser.newPage({ userAgent: USER_AGENTS.safari });

  await page.goto(`${getPageUrl(server.baseUrl, seller.handle)}?utm_source=ig`);
  await page.reload();
  await page.getByText(product.title).click();

  expect(await waitForTapAndView(seller.userId)).toEqual({
    visitsBySource: { instagram: 1 },
    tapsByBlock: { [blocks[0]!.id]: 1 },
    tapsBySocialLink: {},
    viewsByProduct: { [product.id]: 1 },
  });
});
