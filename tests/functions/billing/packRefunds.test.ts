import dayjs from 'dayjs';

import type { Receipt } from '@/domain/billing';
import { getBillingCollections } from '@/functions/src/billing/collections';
import { reconcileBilling } from '@/functions/src/billing/reconcileBilling';
import { startGooglePlay } from '@/tests/adapters/stores/startGooglePlay';
import { createEmptyTestContext } from '@/tests/support/server/createEmptyTestContext';
import type { TestContext } from '@/tests/support/server/createTestContext';
import { createProduct } from '@/tests/support/server/productFactories';
import { getPromotion, startPromotion } from '@/tests/support/server/promotionFactories';
import { createSeller } from '@/tests/support/server/userFactories';

import { createCustomer } from './createCustomer';

let googlePlay: Awaited<ReturnType<typeof startGooglePlay>>;
let context: TestContext;
let customer: Awaited<ReturnType<typeof createCustomer>>;
/** Three units of ₩10,000, already granted. */
let receipt: Receipt;

beforeEach(async () => {
  [googlePlay, context] = await Promise.all([startGooglePlay(), createEmptyTestContext()]);
  context.billing.verifiers['google-play'] = googlePlay.verifier;
  customer = await createCustomer(context, await createSeller(context));
  const fields = { obfuscatedExternalAccountId: customer.accountToken };
  receipt = googlePlay.purchasePack('ad_credit_10000', fields, { quantity: 3 });
  await customer.recordReceipt(receipt);
});

afterEach(() => googlePlay.stop());

function setRefundableQuantity(refundableQuantity: number): void {
  googlePlay.state.packs.get(receipt.token)!.offerDetails.refundableQuantity = refundableQuantity;
}

function runJobInDays(dayCount: number): Promise<void> {
  context.clock.setCurrentTime(
    dayjs()
      .add(dayCount * 24, 'hour')
      .toDate(),
  );
  return reconcileBilling(context);
}

test('a refund is deducted once', async () => {
  googlePlay.refundPack(receipt);

  await runJobInDays(1);
  await runJobInDays(2);

  const deltasKrw = (await customer.listLedgerEntries()).map(({ deltaKrw }) => deltaKrw);
  expect(deltasKrw).toEqual([30_000, -30_000]);
});

test('a partial refund is deducted, also after a replay of the receipt', async () => {
  setRefundableQuantity(2);
  await customer.recordReceipt(receipt);

  await runJobInDays(1);

  expect(await customer.getBalanceKrw()).toBe(20_000);
});

test('a refund that the store reverses is credited again', async () => {
  setRefundableQuantity(0);
  await runJobInDays(1);
  setRefundableQuantity(3);

  await runJobInDays(2);

  expect(await customer.getBalanceKrw()).toBe(30_000);
});

test('the refund of spent credit leaves a balance of 0', async () => {
  await customer.spendCredit(25_000);
  googlePlay.refundPack(receipt);

  await runJobInDays(1);

  expect(await customer.getBalanceKrw()).toBe(0);
});

test('the refund of spent credit is deducted from a later top-up', async () => {
  await customer.spendCredit(25_000);
  googlePlay.refundPack(receipt);
  await runJobInDays(1);
  await customer.purchaseProduct('ad_credit_30000');

  await runJobInDays(2);

  expect(await customer.getBalanceKrw()).toBe(5_000);
});

describe('with a promotion of 20 days', () => {
  let promotionId: string;

  beforeEach(async () => {
    const product = await createProduct(context, customer.user, { type: 'commission' });
    promotionId = await startPromotion(context, product, { dayCount: 20 });
  });

  test('a refund above the balance stops it, and deducts its unused days', async () => {
    googlePlay.refundPack(receipt);

    await runJobInDays(1);

    expect(await getPromotion(context, promotionId)).toMatchObject({
      stopReason: 'credit_refunded',
      returnedKrw: 18_000,
    });
    expect(await customer.getBalanceKrw()).toBe(0);
  });

  test('a refund that the balance covers leaves it running', async () => {
    setRefundableQuantity(2);

    await runJobInDays(1);

    expect(await getPromotion(context, promotionId)).toMatchObject({ stopReason: null });
  });
});

test('a pack that the store no longer knows keeps its credit', async () => {
  googlePlay.state.packs.clear();

  await runJobInDays(1);

  expect(await customer.getBalanceKrw()).toBe(30_000);
});

test('the checks end 120 days after the grant', async () => {
  await runJobInDays(120);

  expect((await getBillingCollections(context.firestore).packChecks.get()).size).toBe(0);
});
