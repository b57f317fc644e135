import type { ActionOutput } from '@/domain/actions';
import { addSales, closePeriods } from '@/tests/support/server/settlementFactories';
import { createStaff, SELLER_DETAILS } from '@/tests/support/server/userFactories';

import { METRO_URL } from '../../addresses';
import type { Scene } from '../Scene';
import { createSceneContext, signInToSell } from '../sceneAccounts';

const BLOCKED_WORK: ActionOutput<'listDuePayouts'> = {
  transfers: [
    {
      payoutId: '7c41e9a2',
      sellerId: 'mira',
      sellerName: '한미라',
      handle: 'mira',
      amountKrw: 1_017_330,
      assigneeId: 'colleague',
      assigneeName: '최수진',
      payoutAccount: null,
    },
  ],
  payouts: [
    {
      sellerId: 'hana',
      sellerName: '이하나',
      handle: 'hana',
      hasPayoutAccount: true,
      settlements: [
        { id: 'november', period: '2026-11', netKrw: -18_000 },
        { id: 'december', period: '2026-12', netKrw: 10_000_000 },
      ],
      amountKrw: 9_982_000,
      pendingBalanceKrw: 982_000,
    },
  ],
  nextCursor: null,
};

/** The list has the seed's sellers too and is ordered by id, in which this seller is the first. */
async function createFirstDueSeller() {
  const context = createSceneContext();
  const sellerId = `00-${Date.now()}`;
  const user = await createStaff(context);
  const profile = (await context.firestore.doc(`users/${user.userId}`).get()).data();
  await context.firestore
    .doc(`users/${sellerId}`)
    .set({ ...profile, id: sellerId, displayName: 'Mira Kim', roles: ['buyer'] });
  await context.firestore.doc(`sellerDetails/${sellerId}`).set(SELLER_DETAILS);
  await addSales(context, sellerId, [{ createdAt: '2026-12-15T00:00:00Z', amountKrw: 558_000 }]);
  await closePeriods(context, sellerId, ['2026-12']);
  return user;
}

export const payoutScenes: Scene[] = [
  {
    name: 'payouts-transfer',
    async run(tools) {
      const { page, capture, press, waitForText } = tools;
      await signInToSell(tools, await createFirstDueSeller());
      await page.goto(`${METRO_URL}/payouts`);
      await waitForText('Record payout');
      await capture('payouts');
      await page.getByRole('button', { name: 'Record payout' }).first().click();
      await capture('payouts-confirm');
      await press('Record and show account');
      await waitForText('Mark transferred');
      await capture('payouts-transfer');
      await press(/Mark transferred/);
      await page.context().setOffline(true);
      await press('Yes, I sent it');
      await waitForText('Retry');
      await capture('payouts-failed');
      await page.context().setOffline(false);
      await press('Yes, I sent it');
      await waitForText('Transferred ₩502,200');
    },
  },
  {
    name: 'payouts-refused',
    language: 'ko',
    width: 320,
    async run(tools) {
      const { page, capture, press, waitForText } = tools;
      await signInToSell(tools, await createStaff(createSceneContext()), 'ko');
      // The real list holds every seller of the shared project, so it is never empty.
      let result = BLOCKED_WORK;
      await page.route('**/dispatchAction', (route) =>
        route.request().postData()?.includes('listDuePayouts')
          ? route.fulfill({ json: { result } })
          : route.fallback(),
      );
      await page.goto(`${METRO_URL}/payouts`);
      await waitForText('@hana');
      await capture('payouts-refused');
      await press('내가 맡기');
      await capture('payouts-take-over');
      await press('취소');
      result = { transfers: [], payouts: [], nextCursor: null };
      await press('새로고침');
      await waitForText('모두 지급했어요');
      await capture('payouts-empty');
    },
  },
];
