import type { Page } from 'playwright-core';

import { createSeller } from '@/tests/support/server/userFactories';

import { createVisitedShop, getPastTime } from './insightsShop';
import type { Scene } from '../Scene';
import { createSceneContext, signInToSell } from '../sceneAccounts';

const ACTION_URL = /dispatchAction/;

/** Drags a finger from the chart's middle, through the browser's own touch handling. */
async function dragOnChart(page: Page, distance: { x: number; y: number }) {
  const box = await page.getByRole('slider').filter({ visible: true }).first().boundingBox();
  if (!box) throw new Error('No chart is visible.');
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= 10; step += 1) {
    const x = box.x + box.width / 2 + (distance.x * step) / 10;
    const y = box.y + box.height / 2 + (distance.y * step) / 10;
    const type = step === 0 ? 'touchStart' : 'touchMove';
    await session.send('Input.dispatchTouchEvent', { type, touchPoints: [{ x, y }] });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

async function scrollToTop(page: Page, text: string) {
  const element = page.getByText(text, { exact: true }).filter({ visible: true }).first();
  await element.evaluate((node) => node.scrollIntoView({ block: 'start' }));
}

export const insightScenes: Scene[] = [
  {
    name: 'insights-light',
    async run(tools) {
      const { page, capture, press, waitForText } = tools;
      await signInToSell(tools, await createVisitedShop());
      await waitForText('Today');
      await capture('overview');
      await scrollToTop(page, 'Products');
      await capture('overview-tiles');
      await press('Open Insights');
      await waitForText('Deleted blocks');
      await dragOnChart(page, { x: -80, y: 0 });
      await capture('insights');
      await dragOnChart(page, { x: 0, y: -250 });
      await capture('insights-visits');
      await scrollToTop(page, 'Taps per block');
      await capture('insights-taps');
      await press('7 days', 'tab');
      await press('Show Net sales as a table');
      await capture('insights-table');
      await press('Back');
      await press('Edit page');
      await waitForText('Taps cover the last');
      await capture('editor-taps');
    },
  },
  {
    name: 'insights-extremes',
    language: 'ko',
    colorScheme: 'dark',
    width: 320,
    async run(tools) {
      const { page, capture, press, waitForText } = tools;
      const seller = await createVisitedShop([
        { createdAt: getPastTime(0), amountKrw: 10_000_000, tier: 'premium' },
        { createdAt: getPastTime(12), refundedAt: getPastTime(5), amountKrw: 4_000_000 },
      ]);
      await signInToSell(tools, seller, 'ko');
      await waitForText('오늘');
      await capture('overview-korean-320');
      await press('인사이트 열기');
      await press('90일', 'tab');
      await waitForText('삭제한 블록');
      await capture('insights-korean-320');
      await scrollToTop(page, '블록별 클릭');
      await capture('insights-taps-korean-320');
    },
  },
  {
    name: 'insights-states',
    async run(tools) {
      const { page, capture, press, waitForText } = tools;
      await page.route(ACTION_URL, (route) => route.abort());
      await signInToSell(tools, await createSeller(createSceneContext()));
      await press('Share your page');
      await press('Copy');
      await page.keyboard.press('Escape');
      await press('Add a photo');
      await capture('overview-photo-step');
      await press('Back');
      await capture('overview-checklist');
      await press('Hide the checklist');
      await waitForText('Retry');
      await capture('overview-failed');
      await press(/^Insights/);
      await waitForText("Couldn't load this");
      await capture('insights-failed');
      await page.unroute(ACTION_URL);
      await press('Retry');
      await waitForText('No visits yet');
      await capture('insights-empty');
    },
  },
];
