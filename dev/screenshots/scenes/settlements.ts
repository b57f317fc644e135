import { addSeoulMonths, getSettlementPeriod } from '@/domain/dates';
import { createTranslator } from '@/i18n/createTranslator';
import { callAction } from '@/tests/support/server/callAction';
import {
  addSales,
  closePeriods,
  createPayoutInput,
  type Sale,
} from '@/tests/support/server/settlementFactories';
import { createSeller, createStaff } from '@/tests/support/server/userFactories';

import { METRO_URL } from '../../addresses';
import type { Scene, SceneTools } from '../Scene';
import { createSceneContext, signInToSell } from '../sceneAccounts';

const ITEMS = [
  { productTitle: 'Jazz piano from zero', buyerName: 'Daniel Cho', amountKrw: 20_000 },
  {
    productTitle: '밤에 배우는 코드 반주, 처음부터 끝까지',
    buyerName: '김서연',
    amountKrw: 149_000,
  },
  { productTitle: 'Left-hand voicings', buyerName: 'Emma Laurent', amountKrw: 49_000 },
  { productTitle: 'Your song, arranged', buyerName: '박민준', amountKrw: 320_000 },
];

const getPastTime = (monthsAgo: number) => addSeoulMonths(new Date(), -monthsAgo);
const getPastPeriod = (monthsAgo: number) => getSettlementPeriod(getPastTime(monthsAgo));

/** Has a paid month, a pending month with a refund, and the current month. */
async function createSettledSeller(extraSales: Sale[] = []) {
  const context = createSceneContext();
  const [seller, staff] = await Promise.all([createSeller(context), createStaff(context)]);
  const sales = [2, 1, 0].flatMap((monthsAgo) =>
    ITEMS.slice(0, 4 - (monthsAgo % 2)).map((item) => ({
      ...item,
      createdAt: getPastTime(monthsAgo),
    })),
  );
  const refundedSale = { createdAt: getPastTime(2), refundedAt: getPastTime(1) };
  await addSales(context, seller.userId, [...sales, refundedSale, ...extraSales]);
  await closePeriods(context, seller.userId, [getPastPeriod(2)]);
  const input = await createPayoutInput(context, seller.userId);
  await callAction(context, staff, 'recordPayout', input);
  await callAction(context, staff, 'completeTransfer', { payoutId: input.payoutId });
  await closePeriods(context, seller.userId, [getPastPeriod(1)]);
  return seller;
}

async function openPath({ page }: SceneTools, path: string) {
  await page.goto(`${METRO_URL}${path}`);
}

function createSellerScene(
  name: string,
  extraSales: () => Sale[],
  options: Partial<Scene> = {},
): Scene {
  const translate = createTranslator(options.language ?? 'en');
  return {
    ...options,
    name,
    async run(tools) {
      const { page, capture, press, waitForText } = tools;
      await signInToSell(tools, await createSettledSeller(extraSales()), options.language);
      await openPath(tools, '/settlements');
      await waitForText('····');
      await capture(name);
      await press(translate('settlements.export'));
      await capture(`${name}-export`);
      await press(translate('common.close'));
      await press(new RegExp(translate('settlements.pending')));
      await waitForText('Daniel Cho');
      await capture(`${name}-period`);
      await press(translate('common.back'));
      await page.context().setOffline(true);
      await press(new RegExp(translate('settlements.inProgress')));
      await capture(`${name}-period-offline`);
    },
  };
}

export const settlementScenes: Scene[] = [
  createSellerScene('settlements', () => []),
  createSellerScene(
    'settlements-ko-dark',
    () => [1, 0].map((monthsAgo) => ({ createdAt: getPastTime(monthsAgo), amountKrw: 10_000_000 })),
    { language: 'ko', colorScheme: 'dark', width: 320 },
  ),
  {
    name: 'settlements-empty',
    async run(tools) {
      await signInToSell(tools, await createSeller(createSceneContext(), { sellerDetails: null }));
      await openPath(tools, '/settlements');
      await tools.waitForText('Add one to get paid');
      await tools.capture('settlements-empty');
    },
  },
];
