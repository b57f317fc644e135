import { getProductUrl } from '@/domain/storefrontUrls';
import { publishProfile } from '@/tests/support/server/pageFactories';

import { createCase } from './moderationCase';
import { getStorefrontUrl, LOOPBACK_HOST } from '../../addresses';
import type { Scene } from '../Scene';

/** The storefront's Report and "Ask the creator" forms, in a phone's browser. */
function createWebFormScene(suffix: string, appearance: Partial<Scene> = {}): Scene {
  return {
    ...appearance,
    name: `moderation-web${suffix}`,
    async run({ page, capture }) {
      const { context, seller, buyer, product } = await createCase();
      await publishProfile(context, seller, { theme: appearance.language ? 'midnight' : 'paper' });
      const productUrl = getProductUrl(getStorefrontUrl(LOOPBACK_HOST), seller.handle, product.id);
      const submitForm = () => page.locator('form.fields button.button').click();
      await page.setViewportSize({ width: appearance.width ?? 390, height: 1_040 });

      await page.goto(productUrl);
      await capture(`moderation-web-product${suffix}`);
      await page.locator('a[href*="/-/ask/"]').click();
      await page.fill('[name=text]', 'Does the set include the fingering?');
      await submitForm();
      await capture(`moderation-web-sign-in${suffix}`);
      await page.fill('[name=email]', buyer.email);
      await page.fill('[name=password]', buyer.password);
      await submitForm();
      await capture(`moderation-web-question${suffix}`);
      await submitForm();
      await capture(`moderation-web-question-sent${suffix}`);

      await page.goto(productUrl);
      await page.locator('a[href*="/-/report/"]').click();
      await page.check('[value=other]');
      await submitForm();
      await capture(`moderation-web-report${suffix}`);
      await page.check('[value=spam]');
      await submitForm();
      await capture(`moderation-web-report-sent${suffix}`);
    },
  };
}

export const webFormScenes: Scene[] = [
  createWebFormScene(''),
  createWebFormScene('-korean-320', { language: 'ko', width: 320 }),
];
