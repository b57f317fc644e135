import { addSeoulMonths, getSettlementPeriod } from '@/domain/dates';
import type { DuePayout } from '@/domain/settlementPayout';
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

const OVERDRAWN_PAYOUT: DuePayout = {
  sellerId: 'hana',
  sellerName: '이하나',
  handle: 'hana',
  payoutAccount: null,
  settlements: [
    { id: 'november', period: '2026-11', netKrw: -18_000 },
    { id: 'december', period: '2026-12', netKrw: 10_000_000 },
  ],
  amountKrw: 9_982_000,
  pendingBalanceKrw: 982_000,
};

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
  await callAction(context, staff, 'recordPayout', await createPayoutInput(context, seller.userId));
  await closePeriods(context, seller.userId, [getPastPeriod(1)]);
  return { context, seller, staff };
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
      await signInToSell(tools, (await createSettledSeller(extraSales())).seller, options.language);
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
  {
    name: 'settlements-payouts',
    async run(tools) {
      const { page, capture, press, waitForText } = tools;
      await signInToSell(tools, (await createSettledSeller()).staff);
      await openPath(tools, '/payouts');
      await waitForText('Record payout');
      await capture('payouts');
      await page.getByRole('button', { name: 'Record payout' }).first().click();
      await capture('payouts-confirm');
      // The list has the seed's sellers too, so the request must not reach the server.
      await page.context().setOffline(true);
      await press('Yes, mark as paid');
      await waitForText('Retry');
      await capture('payouts-failed');
    },
  },
  {
    name: 'settlements-payouts-refused',
    language: 'ko',
    width: 320,
    async run(tools) {
      const { page, capture, press, waitForText } = tools;
      await signInToSell(tools, await createStaff(createSceneContext()), 'ko');
      // The real list holds every seller of the shared project, so it is never empty.
      let payouts = [OVERDRAWN_PAYOUT];
      await page.route('**/dispatchAction', (route) =>
        route.request().postData()?.includes('listDuePayouts')
          ? route.fulfill({ json: { result: { payouts, nextCursor: null } } })
          : route.fallback(),
      );
      await openPath(tools, '/payouts');
      await waitForText('@hana');
      await capture('payouts-refused');
      payouts = [];
      await press('새로고침');
      await waitForText('모두 지급했어요');
      await capture('payouts-empty');
    },
  },
];
