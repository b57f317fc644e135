import {
  ACCOUNT_TOKEN,
  testPurchaseVerifierContract,
  verifyInStore,
} from './purchaseVerifierContract';
import { startGooglePlay } from './startGooglePlay';

let store: Awaited<ReturnType<typeof startGooglePlay>>;

beforeEach(async () => {
  store = await startGooglePlay();
});

afterEach(() => store.stop());

testPurchaseVerifierContract(() => store);

test.each([
  ['PENDING', { kind: 'pending' }],
  ['PENDING_PURCHASE_CANCELED', { kind: 'invalid' }],
  ['IN_GRACE_PERIOD', { hasEnded: false, hasPaymentIssue: true }],
  ['ON_HOLD', { hasEnded: true, hasPaymentIssue: true }],
  ['PAUSED', { hasEnded: true, hasPaymentIssue: false }],
])('a subscription in state %s is %j', async (state, expected) => {
  const subscriptionState = `SUBSCRIPTION_STATE_${state}`;
  const receipt = store.purchasePlan('basic_monthly', { subscriptionState });

  expect(await verifyInStore(store, receipt)).toMatchObject(expected);
});

test('a plan change names the purchase token that it replaced', async () => {
  const receipt = store.purchasePlan('premium_monthly', { linkedPurchaseToken: 'old-token' });

  expect(await verifyInStore(store, receipt)).toMatchObject({ replacedId: 'old-token' });
});

test('a timestamp can have nanoseconds', async () => {
  const startTime = '2027-01-02T15:01:23.045123456Z';
  const receipt = store.purchasePlan('basic_monthly', { startTime });

  const purchasedAt = new Date('2027-01-02T15:01:23.045Z');
  expect(await verifyInStore(store, receipt)).toMatchObject({ purchasedAt });
});

test('a resubscription in the Play Store keeps its account through the acknowledgement', async () => {
  const expiredExternalAccountIdentifiers = { obfuscatedExternalAccountId: ACCOUNT_TOKEN };
  const receipt = store.purchasePlan('basic_monthly', {
    externalAccountIdentifiers: undefined,
    outOfAppPurchaseContext: { expiredExternalAccountIdentifiers },
  });

  await store.verifier.acknowledgePurchase(receipt, AbortSignal.timeout(10_000));

  expect(await verifyInStore(store, receipt)).toMatchObject({ accountToken: ACCOUNT_TOKEN });
});

test.each([
  [
    'pack',
    () => store.purchasePack('ad_credit_10000', { testPurchaseContext: { fopType: 'TEST' } }),
  ],
  ['plan', () => store.purchasePlan('basic_monthly', { testPurchase: {} })],
])('the %s of a license tester is a test', async (_kind, purchaseProduct) => {
  expect(await verifyInStore(store, purchaseProduct())).toMatchObject({ isTest: true });
});

test('an unpaid pack is pending', async () => {
  const purchaseStateContext = { purchaseState: 'PENDING' };
  const receipt = store.purchasePack('ad_credit_10000', { purchaseStateContext });

  expect(await verifyInStore(store, receipt)).toEqual({ kind: 'pending' });
});

test.each([
  [{ quantity: 3, refundableQuantity: 3 }, { quantity: 3 }],
  [{ quantity: 3, refundableQuantity: 2 }, { quantity: 2 }],
  [{ quantity: 3, refundableQuantity: 0 }, { quantity: 0 }],
])('a pack with %j is %j', async (offerDetails, expected) => {
  const receipt = store.purchasePack('ad_credit_10000', {}, offerDetails);

  expect(await verifyInStore(store, receipt)).toMatchObject(expected);
});

test.each([
  [404, 'purchaseTokenNotFound'],
  [410, 'purchaseTokenNoLongerValid'],
] as const)('status %p with reason %s is an invalid receipt', async (code, reason) => {
  const receipt = store.purchasePlan('basic_monthly');
  store.state.failure = { code, reason };

  expect(await verifyInStore(store, receipt)).toMatchObject({ kind: 'invalid' });
});

test.each([
  [400, 'purchaseTokenDoesNotMatchPackageName'],
  [401, 'permissionDenied'],
  [403, 'quotaExceeded'],
  [404, 'applicationNotFound'],
  [429, 'rateLimitExceeded'],
] as const)('status %p with reason %s rejects', async (code, reason) => {
  const receipt = store.purchasePlan('basic_monthly');
  store.state.failure = { code, reason };

  await expect(verifyInStore(store, receipt)).rejects.toThrow(reason);
});

test('a refunded pack is not consumed', async () => {
  const receipt = store.purchasePack('ad_credit_10000');
  store.refundPack(receipt);

  await store.verifier.acknowledgePurchase(receipt, AbortSignal.timeout(10_000));

  expect(await verifyInStore(store, receipt)).toMatchObject({ isAcknowledged: false });
});

test('two requests share one access token', async () => {
  const receipt = store.purchasePlan('basic_monthly');

  await verifyInStore(store, receipt);
  await verifyInStore(store, receipt);

  expect(store.state.tokenRequestCount).toBe(1);
});
