import type { Browser } from 'playwright-core';

import { openScene } from './openScene';
import { accountScenes } from './scenes/account';
import { editorScenes } from './scenes/editor';
import { firstSaleScene } from './scenes/firstSale';
import { lectureScenes } from './scenes/lecture';
import { libraryScenes } from './scenes/library';
import { postScenes } from './scenes/posts';
import { productListScenes } from './scenes/productList';
import { productScenes } from './scenes/products';
import { reviewScenes } from './scenes/review';
import { reviewTypesScene } from './scenes/reviewTypes';
import { sellScenes } from './scenes/sell';
import { sellerDetailsScenes } from './scenes/sellerDetails';
import { viewerScenes } from './scenes/viewers';
import { settlementScenes } from './scenes/settlements';
import { orderScenes } from './scenes/orders';
import { notificationScenes } from './scenes/notifications';
import { billingScenes } from './scenes/billing';
import { inquiryScenes } from './scenes/inquiries';
import { moderationScenes } from './scenes/moderation';
import { webFormScenes } from './scenes/webForms';
import { accountDeletionScenes } from './scenes/accountDeletion';
import { insightScenes } from './scenes/insights';
import { promotionScenes } from './scenes/promotions';
import { stampScenes } from './scenes/stamps';
import { discountScenes } from './scenes/discounts';
import { payoutScenes } from './scenes/payouts';
import { moneyStateScenes } from './scenes/moneyStates';
import { moderationStateScenes } from './scenes/moderationStates';

const scenes = [
  ...accountScenes,
  ...editorScenes,
  ...lectureScenes,
  ...libraryScenes,
  ...postScenes,
  ...productListScenes,
  ...productScenes,
  ...reviewScenes,
  reviewTypesScene,
  ...sellScenes,
  ...sellerDetailsScenes,
  ...viewerScenes,
  ...settlementScenes,
  ...orderScenes,
  ...notificationScenes,
  ...billingScenes,
  ...inquiryScenes,
  ...moderationScenes,
  ...webFormScenes,
  ...accountDeletionScenes,
  ...insightScenes,
  ...promotionScenes,
  ...stampScenes,
  ...discountScenes,
  ...payoutScenes,
  ...moneyStateScenes,
  ...moderationStateScenes,
  firstSaleScene,
];

/** Runs the scenes whose name contains `nameFilter`. */
export async function captureApp(browser: Browser, outputDirectory: string, nameFilter: string) {
  for (const scene of scenes.filter(({ name }) => name.includes(nameFilter))) {
    const tools = await openScene(browser, scene, outputDirectory);
    try {
      await scene.run(tools);
    } catch (error) {
      await tools.capture(`${scene.name}-failed`);
      throw error;
    }
    await tools.page.context().close();
  }
}
