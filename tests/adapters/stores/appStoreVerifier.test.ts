import {
  ACCOUNT_TOKEN,
  testPurchaseVerifierContract,
  verifyInStore,
} from './purchaseVerifierContract';
import { startAppStore } from './startAppStore';

let store: Awaited<ReturnType<typeof startAppStore>>;

beforeEach(async () => {
  store = await startAppStore();
});

afterEach(() => store.stop());

testPurchaseVerifierContract(() => store);

test.each([
  ['a quantity of 3', { quantity: 3 }, { quantity: 3 }],
  ['another bundle id', { bundleId: 'com.example.other' }, { kind: 'invalid' }],
  ['an unknown product', { productId: 'coins' }, { kind: 'invalid' }],
  ['no account token', { appAccountToken: undefined }, { accountToken: null }],
  [
    'an upper-case account token',
    { appAccountToken: ACCOUNT_TOKEN.toUpperCase() },
    { accountToken: ACCOUNT_TOKEN },
  ],
])('a pack with %s is read as such', async (_name, fields, expected) => {
  const receipt = store.purchasePack('ad_credit_10000', fields);

  expect(await verifyInStore(store, receipt)).toMatchObject(expected);
});

test('a subscription of another bundle id is invalid', async () => {
  const receipt = store.purchasePlan('basic_monthly', { bundleId: 'com.example.other' });

  expect(await verifyInStore(store, receipt)).toMatchObject({ kind: 'invalid' });
});

test('a grace period extends the subscription', async () => {
  const receipt = store.purchasePlan('basic_monthly', { expiresDate: Date.UTC(2027, 0, 1) });
  store.state.subscription.status = 4;
  store.state.subscription.renewal.gracePeriodExpiresDate = Date.UTC(2027, 0, 17);

  expect(await verifyInStore(store, receipt)).toMatchObject({
    expiresAt: new Date('2027-01-17T00:00:00Z'),
    hasEnded: false,
    hasPaymentIssue: true,
  });
});

test('a billing retry without a grace period ends access', async () => {
  const receipt = store.purchasePlan('basic_monthly');
  store.state.subscription.status = 3;

  const expected = { hasEnded: true, hasPaymentIssue: true };
  expect(await verifyInStore(store, receipt)).toMatchObject(expected);
});

test.each([true, false])(
  'a sandbox purchase is a test when isReleased is %p',
  async (isReleased) => {
    Object.assign(store.state, { environment: 'Sandbox', isReleased });
    const receipt = store.purchasePack('ad_credit_10000');

    expect(await verifyInStore(store, receipt)).toMatchObject({ kind: 'pack', isTest: true });
  },
);

test('status 401 from production rejects instead of invalidating a real purchase', async () => {
  const receipt = store.purchasePlan('basic_monthly');
  store.state.isReleased = false;

  await expect(verifyInStore(store, receipt)).rejects.toThrow('status 401');
});

test('a token that is not a transaction id is invalid without a request', async () => {
  const receipt = { ...store.purchasePack('ad_credit_10000'), token: 'appTransactions' };
  store.setOutage('error');

  expect(await verifyInStore(store, receipt)).toMatchObject({ kind: 'invalid' });
});
