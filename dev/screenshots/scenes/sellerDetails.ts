import { createSeller } from '@/tests/support/server/userFactories';

import type { Scene } from '../Scene';
import { createSceneContext, signInToSell } from '../sceneAccounts';

export const sellerDetailsScenes: Scene[] = [
  {
    name: 'catalog-seller-details',
    async run(tools) {
      const { page, capture, fill, press, waitForText } = tools;
      await signInToSell(tools, await createSeller(createSceneContext(), { sellerDetails: null }));
      await press('Settings');
      await press(/Seller details/);
      await waitForText('Who is selling?');
      await capture('seller-details');
      await press('Choose a bank');
      await capture('seller-details-banks');
      await press('Toss Bank');
      await page.getByRole('radio', { name: 'Business' }).click();
      await fill('Business name', 'Yuri Music');
      await fill('Business registration number', '123-45');
      await press('Save');
      await capture('seller-details-invalid');
      await page.context().setOffline(true);
      await press('Back');
      await capture('seller-details-leave');
      await press('Discard and leave');
    },
  },
  {
    name: 'catalog-seller-details-dark-korean',
    colorScheme: 'dark',
    language: 'ko',
    width: 320,
    async run(tools) {
      const { page, capture, press, waitForText } = tools;
      await signInToSell(tools, await createSeller(createSceneContext(), { language: 'ko' }), 'ko');
      await press('설정');
      await waitForText('판매자 정보');
      await page.context().setOffline(true);
      await press(/판매자 정보/);
      await capture('seller-details-offline-dark-korean-320');
      await page.context().setOffline(false);
      await waitForText('누가 판매하나요?');
      await capture('seller-details-dark-korean-320');
    },
  },
];
