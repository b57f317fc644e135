import { purchaseProduct } from '@/dev/fakes/payment/purchaseProduct';
import { getCollections } from '@/functions/src/firestore/collections';
import { createEmptyTestContext } from '@/tests/support/server/createEmptyTestContext';
import type { TestContext } from '@/tests/support/server/createTestContext';
import { createProduct } from '@/tests/support/server/productFactories';
import { createSeller, createUser } from '@/tests/support/server/userFactories';

import { createCustomer } from './createCustomer';

let context: TestContext;
let customer: Awaited<ReturnType<typeof createCustomer>>;

describe('a sale after the renewal time of a Premium plan', () => {
  let productId: string;

  beforeEach(async () => {
    context = await createEmptyTestContext();
    const seller = await createSeller(context);
    productId = (await createProduct(context, seller)).id;
    customer = await createCustomer(context, seller);
    await customer.purchaseProduct('premium_monthly');
  });

  async function sellAfterRenewal(hourCount: number) {
    await customer.setClockAfterRenewal(hourCount);
    const { userId: buyerId } = await createUser(context);
    const orderId = await purchaseProduct(context, { buyerId, productId });
    return (await getCollections(context.firestore).orders.doc(orderId).get()).data();
  }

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
