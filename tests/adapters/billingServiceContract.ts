import { randomUUID } from 'node:crypto';

import { type BillingProductId, billingProductIdSchema } from '@/domain/billing';
import type { BillingService } from '@/services/BillingService';

interface BillingFixture {
  /** Its store account has no purchases, and approves each payment by default. */
  service: BillingService;
  /** Returns a new service for the same store account, as after a restart. */
  restartService: () => BillingService;
  /** `defer` leaves the next payment pending, and approves it later. */
  setNextDecision: (decision: 'cancel' | 'fail' | 'defer') => void;
}

/** What the app relies on. An adapter runs this against its store's sandbox. */
export function testBillingServiceContract(createFixture: () => BillingFixture): void {
  let fixture: BillingFixture;
  let service: BillingService;

  beforeEach(() => {
    fixture = createFixture();
    service = fixture.service;
  });

  async function completePurchase(productId: BillingProductId) {
    const result = await service.purchase(productId, randomUUID());
    if (result.status === 'purchased') return result.receipt;
    throw new Error(`The purchase has status ${result.status}; expected purchased.`);
  }

  test('lists the four plans and the four packs, each with a price', async () => {
    const products = await service.getProducts();

    const pricedProducts = products.filter(({ displayPrice }) => /\d/.test(displayPrice));
    expect(new Set(pricedProducts.map(({ productId }) => productId))).toEqual(
      new Set(billingProductIdSchema.options),
    );
  });

  test('a receipt names the store and the product', async () => {
    expect(await completePurchase('basic_monthly')).toMatchObject({
      store: service.store,
      productId: 'basic_monthly',
    });
  });

  test('two purchases of one pack have different tokens', async () => {
    const first = await completePurchase('ad_credit_10000');
    await service.finishTransaction(first);

    expect((await completePurchase('ad_credit_10000')).token).not.toBe(first.token);
  });

  test('an unfinished transaction survives a restart', async () => {
    const receipt = await completePurchase('ad_credit_10000');

    expect(await fixture.restartService().listUnfinishedReceipts()).toEqual([receipt]);
  });

  test('finishing a transaction is idempotent', async () => {
    const receipt = await completePurchase('ad_credit_10000');

    await service.finishTransaction(receipt);
    await service.finishTransaction(receipt);

    expect(await service.listUnfinishedReceipts()).toEqual([]);
  });

  test('a cancelled purchase leaves no transaction', async () => {
    fixture.setNextDecision('cancel');

    expect(await service.purchase('basic_monthly', randomUUID())).toEqual({ status: 'cancelled' });
    expect(await service.listUnfinishedReceipts()).toEqual([]);
  });

  test('a declined payment rejects and leaves no transaction', async () => {
    fixture.setNextDecision('fail');

    await expect(completePurchase('basic_monthly')).rejects.toMatchObject({
      code: 'purchase-failed',
    });
    expect(await service.listUnfinishedReceipts()).toEqual([]);
  });

  test('the approval of a pending payment is reported as an unfinished transaction', async () => {
    const approval = new Promise<void>((resolve) => service.onEntitlementChange(resolve));
    fixture.setNextDecision('defer');

    expect(await service.purchase('basic_monthly', randomUUID())).toEqual({ status: 'pending' });
    await approval;
    expect(await service.listUnfinishedReceipts()).toMatchObject([{ productId: 'basic_monthly' }]);
  });

  test.each(['restore', 'listActiveReceipts'] as const)(
    '%s returns a finished subscription and no pack',
    async (method) => {
      const subscription = await completePurchase('premium_yearly');
      await service.finishTransaction(subscription);
      await service.finishTransaction(await completePurchase('ad_credit_10000'));

      expect(await fixture.restartService()[method]()).toEqual([subscription]);
    },
  );
}
