import { answerStore, openTile, selectOption, signInAsNewSeller } from './billingSteps';
import type { Scene } from '../Scene';

export const billingScenes: Scene[] = [
  {
    name: 'billing-plan',
    async run(tools) {
      const { page, capture, press, waitForText } = tools;
      await signInAsNewSeller(tools, { salesKrw: 1_381_000 });
      await openTile(tools, 'plan');
      await waitForText('Would have saved');
      await capture('plan-free');
      await press(/^Subscribe/);
      await waitForText('Fake store');
      await capture('plan-fake-store');
      await press('Fail');
      await waitForText('The store declined');
      await capture('plan-declined');
      await answerStore(tools, /^Subscribe/, 'Stall, then succeed', 'longer than usual');
      await capture('plan-slow');
      await waitForText('Your plan is updated');
      await waitForText(/^Renews \d/);
      await capture('plan-premium');
      await selectOption(tools, /Basic monthly/);
      await capture('plan-downgrade');
      await answerStore(tools, /^Switch/, 'Succeed', 'Changes to Basic');
      await capture('plan-downgrade-scheduled');
      await answerStore(tools, /Manage subscription/, 'Renew now', /^Renews \d/);
      await answerStore(tools, /Manage subscription/, 'Turn off renewal', /^Ends \d/);
      await capture('plan-ending');
      await answerStore(tools, /Manage subscription/, 'Lapse now', 'Basic ended');
      await page.getByText('Your plan is updated').waitFor({ state: 'hidden' });
      await page.context().setOffline(true);
      await capture('plan-lapsed-offline');
    },
  },
  {
    name: 'billing-ad-credit',
    async run(tools) {
      const { page, capture, press, waitForText } = tools;
      await signInAsNewSeller(tools);
      await openTile(tools, 'adCredit');
      await waitForText('Buy for');
      await capture('ad-credit-empty');
      await answerStore(tools, /^Buy for/, 'Cancel', 'Purchase cancelled');
      await capture('ad-credit-cancelled');
      await press(/^Buy for/);
      await waitForText('Fake store');
      await page.route(/dispatchAction/, (route) => route.abort());
      await press('Succeed');
      await waitForText('hasn’t confirmed yet');
      await capture('ad-credit-delayed');
      await page.unroute(/dispatchAction/);
      await waitForText('of ad credit added');
      await capture('ad-credit-recovered');
      await page.getByText('of ad credit added').waitFor({ state: 'hidden' });
      await answerStore(tools, /^Buy for/, 'Await approval, then succeed', 'to be approved');
      await capture('ad-credit-pending');
    },
  },
  {
    name: 'billing-without-store',
    async run(tools) {
      const { page, capture, press, waitForText } = tools;
      await signInAsNewSeller(tools, { hasLedger: true });
      await page.route(/billing\/products/, (route) => route.abort());
      await openTile(tools, 'plan');
      await waitForText('The store is unavailable');
      await capture('plan-unavailable');
      await page.route(/billing\/products/, () => undefined);
      await press('Retry');
      await capture('plan-loading');
      await press('Back');
      await openTile(tools, 'adCredit');
      await waitForText('Top-up');
      await capture('ad-credit-loading');
      await page.context().setOffline(true);
      await capture('ad-credit-offline');
    },
  },
  {
    name: 'billing-dark',
    colorScheme: 'dark',
    async run(tools) {
      const { page, capture, press, waitForText } = tools;
      await signInAsNewSeller(tools, { hasLedger: true });
      await openTile(tools, 'plan');
      await waitForText('No sales in the last 30 days');
      await capture('plan-no-sales-dark');
      await answerStore(tools, /^Subscribe/, 'Succeed', 'Your plan is updated');
      await press('Back');
      await page.getByText('Ad Credit').scrollIntoViewIfNeeded();
      await capture('billing-tiles-dark');
      await openTile(tools, 'adCredit');
      await waitForText('Buy for');
      await capture('ad-credit-dark');
    },
  },
  {
    name: 'billing-korean',
    language: 'ko',
    width: 320,
    async run(tools) {
      const { page, capture, press, waitForText } = tools;
      await signInAsNewSeller(tools, { salesKrw: 300_000, hasLedger: true, language: 'ko' });
      await openTile(tools, 'plan', 'ko');
      await waitForText('더 들어요');
      await capture('plan-korean-320');
      await answerStore(tools, /구독하기$/, 'Succeed', '플랜에 반영했어요');
      await selectOption(tools, /프리미엄 연간/);
      await page.getByRole('link').last().scrollIntoViewIfNeeded();
      await capture('plan-upgrade-korean-320');
      await press('뒤로');
      await openTile(tools, 'adCredit', 'ko');
      await waitForText('결제하기');
      await capture('ad-credit-korean-320');
    },
  },
];
