import dayjs from 'dayjs';

import type { Outage } from '@/dev/fakes/billing/server/protocol';
import type { PackProductId, PlanProductId, Receipt } from '@/domain/billing';
import type { PurchaseVerifier } from '@/functions/src/adapters/PurchaseVerifier';

export const ACCOUNT_TOKEN = '7e3fb20b-4cdb-47cc-936d-99d65f608138';

/** One store account, whose purchases carry `ACCOUNT_TOKEN`. Each step may be asynchronous. */
export interface TestStore {
  verifier: PurchaseVerifier;
  purchasePack(productId: PackProductId): Receipt | Promise<Receipt>;
  purchasePlan(productId: PlanProductId): Receipt | Promise<Receipt>;
  /** Returns the receipt that the app receives for the change. */
  downgradePlan(productId: PlanProductId): Receipt | Promise<Receipt>;
  applySubscriptionEvent(event: 'renew' | 'cancel' | 'lapse' | 'revoke'): unknown;
  refundPack(receipt: Receipt): unknown;
  setOutage(outage: Outage): unknown;
}

export function verifyInStore({ verifier }: TestStore, receipt: Receipt, timeoutMs = 10_000) {
  return verifier.verifyReceipt(receipt, AbortSignal.timeout(timeoutMs));
}

/** `getStore` returns a store without purchases in each test. */
export function testPurchaseVerifierContract(getStore: () => TestStore) {
  const verifyReceipt = (receipt: Receipt) => verifyInStore(getStore(), receipt);

  async function verifySubscription(receipt: Receipt) {
    const verification = await verifyReceipt(receipt);
    if (verification.kind === 'subscription') return verification;
    throw new Error(`Expected kind subscription; received ${verification.kind}.`);
  }

  test('a pack has its product, quantity and account token', async () => {
    const receipt = await getStore().purchasePack('ad_credit_30000');

    expect(await verifyReceipt(receipt)).toMatchObject({
      kind: 'pack',
      productId: 'ad_credit_30000',
      quantity: 1,
      accountToken: ACCOUNT_TOKEN,
      isTest: false,
    });
  });

  test('two purchases of one pack are distinct', async () => {
    const first = await getStore().purchasePack('ad_credit_10000');
    const second = await getStore().purchasePack('ad_credit_10000');

    expect(await verifyReceipt(first)).not.toEqual(await verifyReceipt(second));
  });

  test('the product comes from the store and not from the receipt', async () => {
    const receipt = await getStore().purchasePack('ad_credit_10000');

    const verification = await verifyReceipt({ ...receipt, productId: 'ad_credit_100000' });

    expect(verification).toMatchObject({ productId: 'ad_credit_10000' });
  });

  test('a pack that is presented as a plan is not a subscription', async () => {
    const receipt = await getStore().purchasePack('ad_credit_10000');

    const verification = await verifyReceipt({ ...receipt, productId: 'premium_yearly' });

    expect(verification.kind).not.toBe('subscription');
  });

  test('a token that the store never issued is invalid', async () => {
    const receipt = await getStore().purchasePack('ad_credit_10000');

    expect(await verifyReceipt({ ...receipt, token: '999' })).toMatchObject({ kind: 'invalid' });
  });

  test('a refunded pack has quantity 0', async () => {
    const receipt = await getStore().purchasePack('ad_credit_10000');

    await getStore().refundPack(receipt);

    expect(await verifyReceipt(receipt)).toMatchObject({ kind: 'pack', quantity: 0 });
  });

  test('a new subscription is active and renews', async () => {
    const receipt = await getStore().purchasePlan('premium_monthly');

    expect(await verifyReceipt(receipt)).toMatchObject({
      productId: 'premium_monthly',
      accountToken: ACCOUNT_TOKEN,
      hasEnded: false,
      willRenew: true,
      pendingProductId: null,
    });
  });

  test('the first receipt reports the expiry of a later renewal, under the same id', async () => {
    const receipt = await getStore().purchasePlan('basic_monthly');
    const { id, expiresAt } = await verifySubscription(receipt);

    await getStore().applySubscriptionEvent('renew');

    const renewed = await verifySubscription(receipt);
    expect(renewed.id).toBe(id);
    expect(dayjs(renewed.expiresAt).diff(expiresAt, 'week')).toBe(4);
  });

  test('a downgrade is pending until the renewal', async () => {
    await getStore().purchasePlan('premium_monthly');

    const receipt = await getStore().downgradePlan('basic_monthly');

    expect(await verifyReceipt(receipt)).toMatchObject({
      productId: 'premium_monthly',
      pendingProductId: 'basic_monthly',
      willRenew: true,
    });
  });

  test('a downgrade applies at the renewal', async () => {
    await getStore().purchasePlan('premium_monthly');
    const receipt = await getStore().downgradePlan('basic_monthly');

    await getStore().applySubscriptionEvent('renew');

    const expected = { productId: 'basic_monthly', pendingProductId: null };
    expect(await verifyReceipt(receipt)).toMatchObject(expected);
  });

  test.each([
    ['cancel', false],
    ['lapse', true],
    ['revoke', true],
  ] as const)('after %s, renewal is off and hasEnded is %p', async (event, hasEnded) => {
    const receipt = await getStore().purchasePlan('basic_monthly');

    await getStore().applySubscriptionEvent(event);

    expect(await verifyReceipt(receipt)).toMatchObject({ hasEnded, willRenew: false });
  });

  test.each([
    ['pack', () => getStore().purchasePack('ad_credit_10000')],
    ['plan', () => getStore().purchasePlan('basic_monthly')],
  ])('a %s can be acknowledged twice', async (_kind, purchaseProduct) => {
    const receipt = await purchaseProduct();

    await getStore().verifier.acknowledgePurchase(receipt, AbortSignal.timeout(10_000));
    await getStore().verifier.acknowledgePurchase(receipt, AbortSignal.timeout(10_000));

    expect(await verifyReceipt(receipt)).toMatchObject({ isAcknowledged: true });
  });

  test('a server error rejects', async () => {
    const receipt = await getStore().purchasePlan('basic_monthly');

    await getStore().setOutage('error');

    await expect(verifyReceipt(receipt)).rejects.toThrow('503');
  });

  test('a stalled request rejects when the signal aborts', async () => {
    const receipt = await getStore().purchasePlan('basic_monthly');

    await getStore().setOutage('stall');

    const verification = verifyInStore(getStore(), receipt, 50);
    await expect(verification).rejects.toMatchObject({ name: 'TimeoutError' });
  });
}
