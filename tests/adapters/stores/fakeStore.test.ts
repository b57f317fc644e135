import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import dayjs from 'dayjs';
import { Hono } from 'hono';

import { createBillingRoutes } from '@/dev/fakes/billing/server/createBillingRoutes';
import { createFakePurchaseVerifier } from '@/dev/fakes/billing/server/createFakePurchaseVerifier';
import { createFakeStoreClient } from '@/dev/fakes/billing/server/createFakeStoreClient';
import type { BillingProductId } from '@/domain/billing';

import {
  ACCOUNT_TOKEN,
  testPurchaseVerifierContract,
  verifyInStore,
} from './purchaseVerifierContract';
import { startLocalServer } from './startLocalServer';

async function startFakeStore(dataDirectory: string) {
  const routes = new Hono().route('/billing', createBillingRoutes({ dataDirectory }));
  const { url, stop } = await startLocalServer(routes);
  const client = createFakeStoreClient(url, 'customer');
  const purchaseProduct = (productId: BillingProductId, purchasedAt?: Date) =>
    client.purchaseProduct({ productId, accountToken: ACCOUNT_TOKEN, purchasedAt });
  return {
    ...client,
    verifier: createFakePurchaseVerifier(url),
    purchasePack: purchaseProduct,
    purchasePlan: purchaseProduct,
    downgradePlan: purchaseProduct,
    stop,
  };
}

let dataDirectory: string;
let store: Awaited<ReturnType<typeof startFakeStore>>;

beforeEach(async () => {
  dataDirectory = mkdtempSync(join(tmpdir(), 'madang-store-'));
  store = await startFakeStore(dataDirectory);
});

afterEach(() => {
  store.stop();
  rmSync(dataDirectory, { recursive: true });
});

testPurchaseVerifierContract(() => store);

test('the store sells four plans and four packs', async () => {
  const prices = (await store.listProducts()).map(({ priceKrw }) => priceKrw);

  expect(prices).toEqual([9_900, 99_000, 39_000, 390_000, 10_000, 30_000, 50_000, 100_000]);
});

test('an unfinished transaction survives a restart', async () => {
  const receipt = await store.purchasePack('ad_credit_10000');

  store.stop();
  store = await startFakeStore(dataDirectory);

  expect((await store.getCustomer()).unfinishedReceipts).toEqual([receipt]);
});

test('a finished transaction is no longer listed', async () => {
  await store.finishTransaction(await store.purchasePack('ad_credit_10000'));

  expect((await store.getCustomer()).unfinishedReceipts).toEqual([]);
});

test('a subscription renews when its period has passed', async () => {
  const receipt = await store.purchasePlan('basic_monthly', dayjs().subtract(70, 'day').toDate());

  expect(await verifyInStore(store, receipt)).toMatchObject({ hasEnded: false });
});
