import { createTranslator } from '@/i18n/createTranslator';
import { createEmptyTestContext } from '@/tests/support/server/createEmptyTestContext';
import { startStorefrontServer } from '@/tests/support/server/startStorefrontServer';
import { createSeller } from '@/tests/support/server/userFactories';

import { createPromotionShop, LONG_KOREAN_TITLE } from './promotionShop';
import { METRO_URL } from '../../addresses';
import { emulatorEnvironment } from '../../emulatorEnvironment';
import type { Scene, SceneTools } from '../Scene';
import { createSceneContext, signInToSell } from '../sceneAccounts';

const FEATURED_PRODUCTS = [
  'jazzPiano',
  'voicings',
  'practiceClub',
  'riverEvening',
  'privateLesson',
  'arrangement',
] as const;

/** Ends on the Ad Credit screen, with one running promotion and two past ones. */
async function signInWithHistory(tools: SceneTools, language: Scene['language'] = 'en') {
  const shop = await createPromotionShop(createSceneContext(), 50_000, language);
  const changes = language === 'ko' ? { title: LONG_KOREAN_TITLE, priceKrw: 10_000_000 } : {};
  const [workbook, club, commission] = await Promise.all([
    shop.addProduct('jazzPiano', changes),
    shop.addProduct('practiceClub'),
    shop.addProduct('arrangement'),
  ]);
  await shop.promoteProduct(club.id, { daysAgo: 30, dayCount: 7, viewCount: 2_310 });
  await shop.promoteProduct(commission.id, { daysAgo: 14, dayCount: 14, viewCount: 912 });
  await shop.hideProduct(commission.id, 11.5);
  await shop.promoteProduct(workbook.id, { daysAgo: 3.5, dayCount: 14, viewCount: 12_840 });
  await signInToSell(tools, shop.seller, language);
  await tools.page.goto(`${METRO_URL}/ad-credit`);
  await tools.waitForText(createTranslator(language)('promotions.runningCount', { count: 1 }));
}

async function captureFeaturedList({ page, capture }: SceneTools, language: string) {
  Object.assign(process.env, emulatorEnvironment);
  const context = await createEmptyTestContext();
  const shop = await createPromotionShop(context, 50_000);
  const phoneViewport = { width: language === 'ko' ? 320 : 390, height: 1_000 };

  for (const [index, name] of FEATURED_PRODUCTS.entries()) {
    const changes = language === 'ko' && index === 1 ? { title: LONG_KOREAN_TITLE } : {};
    const product = await shop.addProduct(name, changes);
    await shop.promoteProduct(product.id, { daysAgo: 0, dayCount: 3, viewCount: 0 });
    if (![1, 3, 6].includes(index + 1)) continue;

    const { baseUrl, close } = await startStorefrontServer(context);
    await page.goto(baseUrl);
    const viewports = { phone: phoneViewport, desktop: { width: 1_280, height: 1_000 } };
    for (const [device, viewport] of Object.entries(viewports)) {
      await page.setViewportSize(viewport);
      await page
        .locator('#featured')
        .evaluate((section) => section.scrollIntoView({ behavior: 'instant', block: 'center' }));
      await capture(`featured-${index + 1}-${device}-${language}`);
    }
    close();
  }
  await context.firestore.terminate();
}

export const promotionScenes: Scene[] = [
  {
    name: 'promotion-first',
    async run(tools) {
      const { page, capture, press, waitForText } = tools;
      const shop = await createPromotionShop(createSceneContext(), 10_000);
      await signInToSell(tools, shop.seller);
      await page.goto(`${METRO_URL}/promotions`);
      await waitForText('Reach new buyers');
      await capture('promotions-empty');
      await press('Promote a product');
      await waitForText('Nothing on sale yet');
      await capture('promotion-no-products');
      await Promise.all([shop.addProduct('jazzPiano'), shop.addProduct('practiceClub')]);
      await press(/Jazz piano from zero/);
      await waitForText('The practice club passed review');
      await page.waitForFunction(() => !document.body.innerText.includes('passed review'));
      await capture('promotion-form');
      await page.getByRole('radio', { name: '14 days' }).click();
      await capture('promotion-form-short');
      await page.getByRole('radio', { name: '7 days' }).click();
      await press(/^Promote for/);
      await page.route(/dispatchAction/, (route) => route.abort());
      await press('Start promotion');
      await waitForText('Retry');
      await capture('promotion-confirm-failed');
      await page.unroute(/dispatchAction/);
      await press('Retry');
      await waitForText('Tap rate');
      await capture('promotions-started');
    },
  },
  {
    name: 'promotion-history',
    async run(tools) {
      const { page, capture, press, waitForText } = tools;
      await signInWithHistory(tools);
      await capture('promotion-ad-credit');
      await page.getByText('Unused days returned').scrollIntoViewIfNeeded();
      await capture('promotion-ledger');
      await press(/Promotions/);
      await waitForText('2,310');
      await capture('promotions');
      await press('Stop');
      await capture('promotion-stop');
      await press('Keep running');
      await press('New');
      await waitForText('Promoted');
      await capture('promotion-products');
      await press(/Jazz piano from zero/);
      await page.context().setOffline(true);
      await capture('promotion-form-running-offline');
    },
  },
  {
    name: 'promotion-states',
    async run(tools) {
      const { page, capture, press, waitForText } = tools;
      await signInWithHistory(tools);
      await page.route(/dispatchAction/, (route) => route.abort());
      await press(/Promotions/);
      await waitForText('Retry');
      await capture('promotions-results-failed');
      await page.route(/Listen\/channel/, () => undefined);
      await press('New');
      await capture('promotion-products-loading');
      await page.context().setOffline(true);
      await waitForText("Couldn't load this");
      await capture('promotion-products-failed');
      await press('Back');
      await capture('promotions-offline');
    },
  },
  {
    name: 'promotion-loading',
    async run(tools) {
      const { page, capture, press, waitForText } = tools;
      await signInToSell(tools, await createSeller(createSceneContext()));
      await waitForText('Latest orders');
      await page.route(/Listen\/channel/, () => undefined);
      await press(/^Ad Credit/);
      await press(/Promotions/);
      await capture('promotions-loading');
      await page.context().setOffline(true);
      await waitForText("Couldn't load this");
      await capture('promotions-failed');
    },
  },
  {
    name: 'promotion-korean-dark',
    language: 'ko',
    colorScheme: 'dark',
    width: 320,
    async run(tools) {
      const { capture, press, waitForText } = tools;
      await signInWithHistory(tools, 'ko');
      await press(/프로모션/);
      await waitForText('12,840');
      await capture('promotions-korean-320');
      await press('중단');
      await capture('promotion-stop-korean-320');
      await press('프로모션 중단');
      await waitForText('돌려드렸어요');
      await press('만들기');
      await press(/처음 시작하는/);
      await capture('promotion-form-korean-320');
    },
  },
  { name: 'promotion-featured', run: (tools) => captureFeaturedList(tools, 'en') },
  {
    name: 'promotion-featured-korean',
    language: 'ko',
    run: (tools) => captureFeaturedList(tools, 'ko'),
  },
];
