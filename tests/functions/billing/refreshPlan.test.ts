import { purchaseProduct } from '@/dev/fakes/payment/purchaseProduct';
import { getCollections } from '@/functions/src/firestore/collections';
import { startAppStore } from '@/tests/adapters/stores/startAppStore';
import { createTestContext, type TestContext } from '@/tests/support/server/createTestContext';
import { createProduct } from '@/tests/support/server/productFactories';
import { createSeller, createUser } from '@/tests/support/server/userFactories';

import { createCustomer } from './createCustomer';

jest.mock('firebase-functions/logger');

const { firestore } = createTestContext();
let context: TestContext;
let customer: Awaited<ReturnType<typeof createCustomer>>;
let productId: string;

beforeEach(async () => {
  context = createTestContext({ firestore });
  const seller = await createSeller(context);
  productId = (await createProduct(context, seller)).id;
  customer = await createCustomer(context, seller);
});

async function sellProduct() {
  const { userId: buyerId } = await createUser(context);
  const orderId = await purchaseProduct(context, { buyerId, productId });
  return (await getCollections(firestore).orders.doc(orderId).get()).data();
}

async function sellAfterRenewal(hourCount: number) {
  await customer.setClockAfterRenewal(hourCount);
  return sellProduct();
}

describe('a sale after the renewal time of a Premium plan', () => {
  beforeEach(() => customer.purchaseProduct('premium_monthly'));

  test('keeps the rate if the store renewed while the app was closed', async () => {
    await customer.store.applySubscriptionEvent('renew');

    expect(await sellAfterRenewal(100)).toMatchObject({ commissionKrw: 0 });
  });

  test('has the Free rate if the subscription lapsed', async () => {
    await customer.store.applySubscriptionEvent('lapse');

    expect(await sellAfterRenewal(1)).toMatchObject({ commissionKrw: 2_000 });
  });

  test('has the plan rate again once the store recovers the payment', async () => {
    await sellAfterRenewal(1);
    await customer.store.applySubscriptionEvent('renew');

    expect(await sellAfterRenewal(2)).toMatchObject({ commissionKrw: 0 });
  });

  test.each([
    ['stall', 71, 0],
    ['error', 72, 2_000],
  ] as const)(
    'in an outage (%s) at hour %p has commission %p',
    async (outage, hourCount, commissionKrw) => {
      await customer.store.setOutage(outage);

      expect(await sellAfterRenewal(hourCount)).toMatchObject({ commissionKrw });
    },
  );
});

describe('when the App Store charges the renewal of a downgrade an hour early', () => {
  let appStore: Awaited<ReturnType<typeof startAppStore>>;

  beforeEach(async () => {
    appStore = await startAppStore();
    context.billing.verifiers['app-store'] = appStore.verifier;
    const appAccountToken = customer.accountToken;
    const receipt = appStore.purchasePlan('premium_monthly', { appAccountToken });
    await customer.recordReceipt(receipt);
    await customer.setClockAfterRenewal(-1);

    const { subscription } = appStore.state;
    const purchaseDate = subscription.transaction.expiresDate;
    appStore.downgradePlan('basic_monthly');
    appStore.applySubscriptionEvent('renew');
    subscription.transaction.purchaseDate = purchaseDate;
    await customer.recordReceipt(receipt);
  });

  afterEach(() => appStore.stop());

  test('a sale in that hour has the Premium rate', async () => {
    expect(await sellProduct()).toMatchObject({ commissionKrw: 0 });
  });

  test('a sale at the renewal time has the Basic rate', async () => {
    expect(await sellAfterRenewal(0)).toMatchObject({ commissionKrw: 1_400 });
  });
});
