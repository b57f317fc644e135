import dayjs from 'dayjs';

import { reconcileBilling } from '@/functions/src/billing/reconcileBilling';
import { callAction } from '@/tests/support/server/callAction';
import { createEmptyTestContext } from '@/tests/support/server/createEmptyTestContext';
import { createTestContext, type TestContext } from '@/tests/support/server/createTestContext';

import { createCustomer } from './createCustomer';

jest.mock('firebase-functions/logger');

let context: TestContext;
let customer: Awaited<ReturnType<typeof createCustomer>>;

describe('in the app', () => {
  beforeAll(() => {
    context = createTestContext();
  });

  beforeEach(async () => {
    customer = await createCustomer(context);
  });

  test('a subscription stores its option and renewal time', async () => {
    await customer.purchaseProduct('basic_yearly');

    expect(await customer.getPlan()).toMatchObject({
      tier: 'basic',
      period: 'yearly',
      renewsAt: (await customer.store.getCustomer()).subscription?.expiresAt,
      willRenew: true,
    });
  });

  test('an upgrade applies at once', async () => {
    await customer.purchaseProduct('basic_monthly');

    await customer.purchaseProduct('premium_monthly');

    expect(await customer.getTier()).toBe('premium');
  });

  test('a downgrade is pending', async () => {
    await customer.purchaseProduct('premium_monthly');

    await customer.purchaseProduct('basic_monthly');

    const expected = { tier: 'premium', pendingProductId: 'basic_monthly' };
    expect(await customer.getPlan()).toMatchObject(expected);
  });

  test('the receipt from before an upgrade leaves the upgrade', async () => {
    const oldReceipt = await customer.purchaseProduct('basic_monthly');
    await customer.purchaseProduct('premium_monthly');

    await customer.recordReceipt(oldReceipt);

    expect(await customer.getTier()).toBe('premium');
  });

  test('a replayed receipt does not revive a lapsed plan', async () => {
    const receipt = await customer.purchaseProduct('premium_monthly');
    await customer.store.applySubscriptionEvent('lapse');

    expect(await customer.recordReceipt(receipt)).toEqual({ status: 'inactive' });
    expect(await customer.getTier()).toBe('free');
  });

  test("another account's subscription grants nothing", async () => {
    const owner = await createCustomer(context);

    const result = customer.recordReceipt(await owner.purchaseProduct('premium_monthly'));

    await expect(result).rejects.toMatchObject({ code: 'receipt-other-account' });
    expect(await customer.getPlan()).toBeNull();
  });

  test('syncPlan finds a cancellation, which keeps the paid period', async () => {
    await customer.purchaseProduct('basic_monthly');
    await customer.store.applySubscriptionEvent('cancel');

    await callAction(context, customer.user, 'syncPlan', {});

    expect(await customer.getPlan()).toMatchObject({ willRenew: false });
    expect(await customer.getTier()).toBe('basic');
  });
});

describe('reconcileBilling', () => {
  beforeEach(async () => {
    context = await createEmptyTestContext();
    customer = await createCustomer(context);
    await customer.purchaseProduct('premium_monthly');
  });

  function runJobInHours(hourCount: number) {
    context.clock.setCurrentTime(dayjs().add(hourCount, 'hour').toDate());
    return reconcileBilling(context);
  }

  test('applies a downgrade at the renewal', async () => {
    await customer.purchaseProduct('basic_monthly');
    await customer.store.applySubscriptionEvent('renew');
    await customer.setClockAfterRenewal(0);

    await reconcileBilling(context);

    expect(await customer.getPlan()).toMatchObject({ tier: 'basic', pendingProductId: null });
  });

  test('finds a late renewal an hour after the expiry', async () => {
    await customer.setClockAfterRenewal(0);
    await reconcileBilling(context);
    await customer.store.applySubscriptionEvent('renew');
    await customer.setClockAfterRenewal(1);

    await reconcileBilling(context);

    expect(await customer.getTier()).toBe('premium');
  });

  test('stops asking about a plan 120 days after its expiry', async () => {
    await customer.setClockAfterRenewal(120 * 24);

    await reconcileBilling(context);

    expect(await customer.getPlan()).toMatchObject({ subscription: { nextCheckAt: null } });
  });

  test('finds a revocation within a day', async () => {
    await customer.store.applySubscriptionEvent('revoke');

    await runJobInHours(24);

    expect(await customer.getTier()).toBe('free');
  });

  test('ends a plan whose subscription moved to another account', async () => {
    const { accountToken } = await createCustomer(context);
    await customer.store.applySubscriptionEvent('lapse');
    await customer.store.purchaseProduct({ productId: 'premium_monthly', accountToken });

    await runJobInHours(24);

    expect(await customer.getTier()).toBe('free');
  });

  test('fails during an outage, and leaves the plan due', async () => {
    const plan = await customer.getPlan();
    await customer.store.setOutage('error');

    await expect(runJobInHours(24)).rejects.toThrow('1 store checks failed');

    expect(await customer.getPlan()).toEqual(plan);
  });
});
