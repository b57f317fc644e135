import dayjs from 'dayjs';

import type { PlanProductId } from '@/domain/billing';
import { reconcileBilling } from '@/functions/src/billing/reconcileBilling';
import { verifyInStore } from '@/tests/adapters/stores/purchaseVerifierContract';
import { startGooglePlay } from '@/tests/adapters/stores/startGooglePlay';
import { callAction } from '@/tests/support/server/callAction';
import { createEmptyTestContext } from '@/tests/support/server/createEmptyTestContext';
import { createTestContext, type TestContext } from '@/tests/support/server/createTestContext';

import { createCustomer } from './createCustomer';

jest.mock('firebase-functions/logger');

const { firestore } = createTestContext();
let googlePlay: Awaited<ReturnType<typeof startGooglePlay>>;
let context: TestContext;
let customer: Awaited<ReturnType<typeof createCustomer>>;

beforeEach(async () => {
  googlePlay = await startGooglePlay();
  context = createTestContext({ firestore });
  context.billing.verifiers['google-play'] = googlePlay.verifier;
  customer = await createCustomer(context);
});

afterEach(() => googlePlay.stop());

function payForPlan(productId: PlanProductId, fields: object = {}) {
  const externalAccountIdentifiers = { obfuscatedExternalAccountId: customer.accountToken };
  return googlePlay.purchasePlan(productId, { externalAccountIdentifiers, ...fields });
}

function payForPack(fields: object = {}, offerDetails = {}) {
  const obfuscatedExternalAccountId = customer.accountToken;
  const packFields = { obfuscatedExternalAccountId, ...fields };
  return googlePlay.purchasePack('ad_credit_10000', packFields, offerDetails);
}

test('a pack counts as often as its quantity', async () => {
  await customer.recordReceipt(payForPack({}, { quantity: 3 }));

  expect(await customer.getBalanceKrw()).toBe(30_000);
});

test('an unpaid pack is pending and grants nothing', async () => {
  const receipt = payForPack({ purchaseStateContext: { purchaseState: 'PENDING' } });

  expect(await customer.recordReceipt(receipt)).toEqual({ status: 'pending' });
  expect(await customer.getBalanceKrw()).toBe(0);
});

test('a purchase without an account token is refused', async () => {
  const result = customer.recordReceipt(payForPack({ obfuscatedExternalAccountId: undefined }));

  await expect(result).rejects.toMatchObject({ code: 'receipt-other-account' });
});

test('a test purchase is refused', async () => {
  const result = customer.recordReceipt(payForPlan('premium_yearly', { testPurchase: {} }));

  await expect(result).rejects.toMatchObject({ code: 'receipt-invalid' });
});

test('a test purchase counts for a configured tester', async () => {
  context.billing.testerUserIds.push(customer.user.userId);

  await customer.recordReceipt(payForPlan('premium_yearly', { testPurchase: {} }));

  expect(await customer.getTier()).toBe('premium');
});

test('a subscription on hold is Free, whatever its expiry', async () => {
  const subscriptionState = 'SUBSCRIPTION_STATE_ON_HOLD';

  await customer.recordReceipt(payForPlan('premium_yearly', { subscriptionState }));

  expect(await customer.getTier()).toBe('free');
});

test('a granted plan is acknowledged', async () => {
  const receipt = payForPlan('basic_monthly');

  await customer.recordReceipt(receipt);

  expect(await verifyInStore(googlePlay, receipt)).toMatchObject({ isAcknowledged: true });
});

test('reconcileBilling retries an acknowledgement that failed', async () => {
  context.firestore = (await createEmptyTestContext()).firestore;
  customer = await createCustomer(context);
  const receipt = payForPack();
  jest
    .spyOn(googlePlay.verifier, 'acknowledgePurchase')
    .mockRejectedValueOnce(new Error('Timeout'));
  await customer.recordReceipt(receipt);

  await reconcileBilling(context);

  expect(await verifyInStore(googlePlay, receipt)).toMatchObject({ isAcknowledged: true });
});

test('a replaced token grants nothing, although the store still reports it as active', async () => {
  const oldReceipt = payForPlan('premium_yearly');
  await customer.recordReceipt(oldReceipt);
  const newReceipt = payForPlan('basic_monthly', { linkedPurchaseToken: oldReceipt.token });
  googlePlay.applySubscriptionEvent('lapse');
  await customer.recordReceipt(newReceipt);

  await customer.recordReceipt(oldReceipt);

  expect(await customer.getTier()).toBe('free');
});

test.each(['ACTIVE', 'EXPIRED'])('an older %s subscription leaves a newer plan', async (state) => {
  await customer.recordReceipt(payForPlan('premium_monthly'));
  const startTime = dayjs().subtract(1, 'day').toISOString();
  const subscriptionState = `SUBSCRIPTION_STATE_${state}`;

  await customer.recordReceipt(payForPlan('basic_monthly', { startTime, subscriptionState }));

  expect(await customer.getTier()).toBe('premium');
});

test('an answer that was requested earlier leaves the result of a later one', async () => {
  const receipt = payForPlan('premium_monthly');
  const activeAnswer = await verifyInStore(googlePlay, receipt);
  googlePlay.applySubscriptionEvent('revoke');
  await customer.recordReceipt(receipt);
  jest.spyOn(googlePlay.verifier, 'verifyReceipt').mockResolvedValueOnce(activeAnswer);
  context.clock.setCurrentTime(dayjs().subtract(1, 'minute').toDate());

  await customer.recordReceipt(receipt);

  expect(await customer.getPlan()).toMatchObject({ willRenew: false });
});

test('a plan whose token the store no longer knows keeps its paid period', async () => {
  await customer.recordReceipt(payForPlan('premium_monthly'));
  googlePlay.state.subscriptions.clear();

  await callAction(context, customer.user, 'syncPlan', {});

  expect(await customer.getTier()).toBe('premium');
});

test('a plan is refused while the other store bills one', async () => {
  await customer.recordReceipt(payForPlan('basic_monthly'));

  const result = customer.purchaseProduct('premium_monthly');

  await expect(result).rejects.toMatchObject({ code: 'plan-in-other-store' });
});

test('the 31st store action of a minute is refused', async () => {
  context.clock.setCurrentTime(new Date());
  const receipt = payForPack({ purchaseStateContext: { purchaseState: 'PENDING' } });
  await Promise.all(Array.from({ length: 30 }, () => customer.recordReceipt(receipt)));

  await expect(customer.recordReceipt(receipt)).rejects.toMatchObject({ code: 'rate-limited' });
});
