import dayjs from 'dayjs';

import type { Store } from '@/domain/billing';
import { getSettlementPeriod } from '@/domain/dates';
import { appendAdCreditEntries } from '@/functions/src/billing/appendAdCreditEntries';
import { getCollections } from '@/functions/src/firestore/collections';
import { addSales } from '@/tests/support/server/settlementFactories';
import { createSeller } from '@/tests/support/server/userFactories';

import { openTile } from './billingSteps';
import { scrollList } from './librarySteps';
import { METRO_URL } from '../../addresses';
import type { Scene, SceneTools } from '../Scene';
import { createSceneContext, signInToSell } from '../sceneAccounts';

/** Three pages. */
const ROW_COUNT = 65;
const MAX_SCROLL_COUNT = 100;

async function scrollToText({ page }: SceneTools, text: RegExp) {
  const target = page.getByText(text);
  for (let count = 0; count < MAX_SCROLL_COUNT && !(await target.isVisible()); count++) {
    await scrollList(page, 800);
    await page.waitForTimeout(250);
  }
  await target.scrollIntoViewIfNeeded();
}

const loadingScene: Scene = {
  name: 'money-loading',
  async run(tools) {
    const { page, capture, press } = tools;
    await page.route(/runAggregationQuery/, () => undefined);
    await signInToSell(tools, await createSeller(createSceneContext()));
    await openTile(tools, 'settlements');
    await capture('settlements-loading');
    await press('Back');
    await page.route(/Listen\/channel/, () => undefined);
    await openTile(tools, 'orders');
    await capture('order-seller-list-loading');
  },
};

const pagingScene: Scene = {
  name: 'money-paging',
  async run(tools) {
    const context = createSceneContext();
    const { firestore } = context;
    const seller = await createSeller(context);
    const rows = Array.from({ length: ROW_COUNT }, (_, index) => ({
      productTitle: `Etude ${index + 1}`,
      createdAt: dayjs()
        .subtract(ROW_COUNT - index, 'second')
        .toDate(),
    }));
    await addSales(context, seller.userId, rows);
    const entries = rows.map((row, index) => ({
      ...row,
      id: `${seller.userId}_${index}`,
      reason: 'spend' as const,
      deltaKrw: 1_000,
    }));
    await firestore.runTransaction((transaction) =>
      appendAdCreditEntries(firestore, transaction, seller.userId, entries),
    );
    await signInToSell(tools, seller);

    for (const [name, path] of [
      ['order-seller-list-end', '/orders'],
      ['settlements-period-end', `/settlements/${getSettlementPeriod(new Date())}`],
      ['ad-credit-end', '/ad-credit'],
    ] as const) {
      await tools.page.goto(`${METRO_URL}${path}`);
      await scrollToText(tools, /Etude 1\b/);
      await tools.capture(name);
    }
  },
};

function createPlanScene(name: string, store: Store, hasPaymentIssue: boolean): Scene {
  async function run(tools: SceneTools) {
    const context = createSceneContext();
    const seller = await createSeller(context);
    const now = new Date();
    await getCollections(context.firestore)
      .plans.doc(seller.userId)
      .set({
        userId: seller.userId,
        tier: 'basic',
        period: 'monthly',
        renewsAt: dayjs().add(5, 'day').toDate(),
        source: store,
        willRenew: true,
        pendingProductId: null,
        hasPaymentIssue,
        subscription: {
          id: seller.userId,
          receipt: { store, productId: 'basic_monthly', token: seller.userId },
          purchasedAt: now,
          verifiedAt: now,
          nextCheckAt: null,
        },
      });
    await signInToSell(tools, seller);
    // The fake store does not know the receipt, so `syncPlan` would end the plan.
    await tools.page.route(/dispatchAction/, (route) => route.abort());
    await openTile(tools, 'plan');
    await tools.waitForText('Premium yearly');
    await tools.capture(name);
  }

  return { name: `money-${name}`, run };
}

export const moneyStateScenes: Scene[] = [
  loadingScene,
  pagingScene,
  createPlanScene('plan-payment-issue', 'app-store', true),
  createPlanScene('plan-other-store', 'google-play', false),
];
