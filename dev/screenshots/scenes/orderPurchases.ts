import { getEntitlementId } from '@/domain/order';
import { getCollections } from '@/functions/src/firestore/collections';
import { createTranslator } from '@/i18n/createTranslator';
import { callAction } from '@/tests/support/server/callAction';
import { uploadFile } from '@/tests/support/server/uploadFactories';

import {
  blockPushMessages,
  createArrangementFile,
  createOrderShop,
  SHOP_TITLES,
} from './orderShop';
import type { Scene, SceneTools } from '../Scene';
import { signInToSell } from '../sceneAccounts';

async function createFulfilledShop(language: 'en' | 'ko') {
  const shop = await createOrderShop(language);
  const { context, seller, buyer, commission, booking, lecture } = shop;
  const { name: fileName, buffer: content } = await createArrangementFile();
  await callAction(context, seller, 'markOrderDelivered', {
    orderId: commission.orderId,
    note: 'Here is your Arirang. I kept every chord within an octave.',
    files: [await uploadFile(context, seller, { fileName, content })],
  });
  const slotId = booking.slotIds[1] ?? '';
  await callAction(context, seller, 'moveBooking', { orderId: booking.orderId, slotId });
  await getCollections(context.firestore)
    .entitlements.doc(getEntitlementId(buyer.userId, lecture.productId))
    .update({ progress: { lesson: 1 } });
  return shop;
}

export function createBuyerScene(suffix: string, appearance: Partial<Scene> = {}): Scene {
  const language = appearance.language ?? 'en';
  const translate = createTranslator(language);

  async function run(tools: SceneTools) {
    const { page, fill, press, waitForText } = tools;
    const capture = (name: string) => tools.capture(`order-buyer-${name}${suffix}`);
    const pressBack = () => press(translate('common.back'));
    await blockPushMessages(page);
    await signInToSell(tools, (await createFulfilledShop(language)).buyer, language);
    await press(new RegExp(translate('common.libraryTab')), 'tab');
    await waitForText(SHOP_TITLES.score);
    await capture('library');

    await press(new RegExp(`^${SHOP_TITLES.commission}`));
    await capture('delivered');
    await press(/Arirang\.pdf.*KB/);
    await page.frameLocator('iframe').locator('canvas').first().waitFor();
    await capture('delivered-file');
    await pressBack();
    await pressBack();
    await press(new RegExp(`^${SHOP_TITLES.booking}`));
    await capture('moved');
    await press(translate('purchase.details'));
    await capture('details');
    await press(translate('refunds.request'));
    await press(translate('refunds.send'));
    await capture('request-invalid');
    await fill(translate('refunds.reason'), "I can't make the new time.");
    await press(translate('refunds.send'));
    await waitForText(translate('refunds.sent'));
    await capture('requested');
  }

  return { ...appearance, name: `order-buyer${suffix}`, run };
}
