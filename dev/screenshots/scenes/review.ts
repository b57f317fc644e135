import type { Page } from 'playwright-core';

import { accounts } from '../../seed/accounts';
import type { Scene } from '../Scene';

/** Orders the queue by a field that no product has, which empties it without changing the seed. */
async function emptyQueueQuery(page: Page): Promise<void> {
  await page.route(/\/Listen\/channel/, (route) =>
    route.continue({ postData: route.request().postData()?.replace('submittedAt', 'absentField') }),
  );
}

export const reviewScenes: Scene[] = [
  {
    name: 'review-queue',
    login: accounts.staff,
    async run({ page, capture, press, waitForText }) {
      await press(/Sell/, 'tab');
      await press(/Staff tools/);
      await press(/Review Queue/);
      await waitForText('Autumn walk');
      await capture('review-queue');
      await press(/Autumn walk/);
      await page.frameLocator('iframe').getByText('An easy swing tune').waitFor();
      await capture('review-product');
      await press(/Autumn walk\.pdf/);
      await page.locator('iframe').last().contentFrame().locator('canvas').first().waitFor();
      await capture('review-file');
      await press('Back');
      await press('Reject');
      await press('Reject product');
      await capture('review-reject');
      await press('Cancel');
      await press('Back');
      await page.context().setOffline(true);
      await capture('review-offline');
    },
  },
  {
    name: 'review-empty',
    login: accounts.staff,
    async run({ page, capture, press, waitForText }) {
      await emptyQueueQuery(page);
      await press(/Sell/, 'tab');
      await press(/Staff tools/);
      await press(/Review Queue/);
      await waitForText('Nothing to review');
      await capture('review-empty');
    },
  },
  {
    name: 'review-dark-korean',
    login: accounts.staff,
    colorScheme: 'dark',
    language: 'ko',
    width: 320,
    async run({ capture, press, waitForText }) {
      await press(/판매/, 'tab');
      await press(/운영 도구/);
      await press(/상품 심사/);
      await waitForText('Autumn walk');
      await capture('review-queue-dark-korean-320');
      await press(/Autumn walk/);
      await capture('review-product-dark-korean-320');
    },
  },
];
