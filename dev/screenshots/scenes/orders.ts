import { getCollections } from '@/functions/src/firestore/collections';
import { createTranslator } from '@/i18n/createTranslator';

import { scrollList } from './librarySteps';
import { createBuyerScene } from './orderPurchases';
import {
  blockPushMessages,
  createArrangementFile,
  createOrderShop,
  SHOP_TITLES,
} from './orderShop';
import { chooseFiles } from './productFormSteps';
import { METRO_URL } from '../../addresses';
import { accounts } from '../../seed/accounts';
import type { Scene, SceneTools } from '../Scene';
import { signInToSell } from '../sceneAccounts';

const DARK_KOREAN = { colorScheme: 'dark', language: 'ko', width: 320 } as const;
const ANY_BUYER = { buyer: '.+' };

type Translate = ReturnType<typeof createTranslator>;

async function deliverCommission(tools: SceneTools, translate: Translate) {
  const { page, capture, fill, press, waitForText } = tools;
  await press(new RegExp(translate('orders.to-deliverTitle')));
  await press(new RegExp(`^${SHOP_TITLES.commission}`));
  await capture('commission');
  await press(translate('refunds.decline'));
  await capture('decline');
  await press(translate('refunds.keepOrder'));
  await press(translate('orderActions.markDelivered'));
  await fill(translate('orderActions.note'), 'Here is your Arirang. Take it slowly.');
  await page.context().setOffline(true);
  await chooseFiles(tools, translate('posts.addFile'), [await createArrangementFile()]);
  await waitForText('Arirang.pdf');
  await capture('deliver-offline');
  await page.context().setOffline(false);
  await page
    .getByRole('button', { name: translate('orderActions.confirmDelivery') })
    .click({ trial: true });
  await capture('deliver');
  await press(translate('orderActions.confirmDelivery'));
  await waitForText(translate('orders.number'));
  await scrollList(page, 2_000);
  await capture('delivered');
  await page
    .getByText(new RegExp(translate('orderActions.delivered', ANY_BUYER)))
    .waitFor({ state: 'hidden' });
  await press(translate('common.back'));
  await capture('queue-empty');
  await press(translate('common.back'));
}

async function moveBooking(
  { page, capture, press, waitForText }: SceneTools,
  translate: Translate,
) {
  await press(new RegExp(translate('orders.upcomingTitle')));
  await capture('upcoming');
  await press(new RegExp(`^${SHOP_TITLES.booking}`));
  await press(translate('orderActions.move'));
  await page.getByRole('radio').nth(1).click();
  await capture('move');
  await press(new RegExp(translate('orderActions.moveTo', { time: '.+' })));
  await waitForText(new RegExp(translate('orders.movedFrom', { time: '.+' })));
  await capture('moved');
  await page
    .getByText(new RegExp(translate('orderActions.moved', ANY_BUYER)))
    .waitFor({ state: 'hidden' });
  await page.context().setOffline(true);
  await capture('booking-offline');
  await page.context().setOffline(false);
  await press(translate('common.back'));
  await press(translate('common.back'));
}

async function refundLecture({ capture, press, waitForText }: SceneTools, translate: Translate) {
  await press(new RegExp(`^.?${translate('orders.refund-requestsTitle')}`));
  await press(new RegExp(`^${SHOP_TITLES.lecture}`));
  await capture('request');
  await press(translate('refunds.refund'));
  await capture('refund');
  await press(new RegExp(translate('refunds.refundConfirm', { amount: '₩.+' })));
  await waitForText(translate('refunds.accepted'));
  await capture('refunded');
}

function createSellerScene(suffix: string, appearance: Partial<Scene> = {}): Scene {
  const language = appearance.language ?? 'en';
  const translate = createTranslator(language);

  async function run(sceneTools: SceneTools) {
    const capture = (name: string) => sceneTools.capture(`order-seller-${name}${suffix}`);
    const tools = { ...sceneTools, capture };
    await blockPushMessages(tools.page);
    await signInToSell(tools, (await createOrderShop(language)).seller, language);
    await tools.waitForText(translate('orders.to-deliverCount', { count: 1 }));
    await capture('tile');
    await tools.press(new RegExp(translate('orders.to-deliverCount', { count: 1 })));
    await tools.waitForText(SHOP_TITLES.score);
    await capture('list');
    await deliverCommission(tools, translate);
    await moveBooking(tools, translate);
    await refundLecture(tools, translate);
  }

  return { ...appearance, name: `order-seller${suffix}`, run };
}

const staffScene: Scene = {
  name: 'order-staff',
  login: accounts.staff,
  async run({ page, capture, press, waitForText }) {
    const { context, lecture } = await createOrderShop('en');
    await page.goto(`${METRO_URL}/refund-requests`);
    await waitForText('Refund requested');
    await capture('order-staff-requests');
    await page.goto(`${METRO_URL}/orders/${lecture.orderId}`);
    await press('Close without refund');
    await capture('order-staff-close');
    await press('Keep it open');
    const refund = { status: 'pending', issuedBy: 'staff', startedAt: new Date() } as const;
    await getCollections(context.firestore)
      .orders.doc(lecture.orderId)
      .update({ refund: { ...refund, completedAt: null } });
    await waitForText('Refund in progress');
    await capture('order-staff-refund-pending');
  },
};

export const orderScenes: Scene[] = [
  createSellerScene(''),
  createSellerScene('-dark-korean-320', DARK_KOREAN),
  createBuyerScene(''),
  createBuyerScene('-dark-korean-320', DARK_KOREAN),
  staffScene,
];
