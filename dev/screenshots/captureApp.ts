import type { Browser } from 'playwright-core';

import { openScene } from './openScene';
import { accountScenes } from './scenes/account';
import { accountDeletionScenes } from './scenes/accountDeletion';
import { billingScenes } from './scenes/billing';
import { discountScenes } from './scenes/discounts';
import { editorScenes } from './scenes/editor';
import { firstSaleScene } from './scenes/firstSale';
import { inquiryScenes } from './scenes/inquiries';
import { insightScenes } from './scenes/insights';
import { lectureScenes } from './scenes/lecture';
import { libraryScenes } from './scenes/library';
import { moderationScenes } from './scenes/moderation';
import { moderationStateScenes } from './scenes/moderationStates';
import { moneyStateScenes } from './scenes/moneyStates';
import { notificationScenes } from './scenes/notifications';
import { orderScenes } from './scenes/orders';
import { payoutScenes } from './scenes/payouts';
import { postScenes } from './scenes/posts';
import { productListScenes } from './scenes/productList';
import { productScenes } from './scenes/products';
import { promotionScenes } from './scenes/promotions';
import { reviewScenes } from './scenes/review';
import { reviewTypesScene } from './scenes/reviewTypes';
import { sellScenes } from './scenes/sell';
import { sellerDetailsScenes } from './scenes/sellerDetails';
import { settlementScenes } from './scenes/settlements';
import { stampScenes } from './scenes/stamps';
import { viewerScenes } from './scenes/viewers';
import { webFormScenes } from './scenes/webForms';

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
