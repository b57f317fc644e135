import type { BillingProductId } from '@/domain/billing';
import { ActionError } from '@/domain/errors';
import { formatKrw } from '@/domain/price';
import type { BillingService, PurchaseResult, StoreProduct } from '@/services/BillingService';

import type { StoreSheet } from './StoreSheet';
import { createFakeStoreClient, type FakeStoreClient } from '../server/createFakeStoreClient';
import { FAKE_STORE, PRICES_KRW } from '../server/protocol';

const DEFAULT_DELAY_MS = 15_000;

interface FakeBillingServiceOptions {
  fakesUrl: string;
  /** Returns the id of the store account that the device is signed in to. */
  getCustomerId: () => Promise<string>;
  sheet: StoreSheet;
  /** How long `stall` and `defer` take. */
  delayMs?: number;
}

function createStoreProduct(productId: BillingProductId, priceKrw: number): StoreProduct {
  return { productId, priceKrw, displayPrice: formatKrw(priceKrw) };
}

/** A device's side of the fake store. It runs on Hermes, in a browser and in Jest. */
export function createFakeBillingService(options: FakeBillingServiceOptions): BillingService {
  const { fakesUrl, getCustomerId, sheet, delayMs = DEFAULT_DELAY_MS } = options;
  const listeners = new Set<() => void>();
  const notifyListeners = () => listeners.forEach((listener) => listener());
  const waitForDelay = () => new Promise((resolve) => setTimeout(resolve, delayMs));

  async function callStore<Result>(request: (client: FakeStoreClient) => Promise<Result>) {
    try {
      return await request(createFakeStoreClient(fakesUrl, await getCustomerId()));
    } catch (error) {
      throw new ActionError('store-unreachable', String(error), { cause: error });
    }
  }

  async function listActiveReceipts() {
    const { subscription } = await callStore((client) => client.getCustomer());
    return subscription?.isActive ? [subscription.receipt] : [];
  }

  async function purchase(
    productId: BillingProductId,
    accountToken: string,
  ): Promise<PurchaseResult> {
    const chargeAccount = () =>
      callStore((client) => client.purchaseProduct({ productId, accountToken }));

    switch (await sheet.askPurchaseDecision(createStoreProduct(productId, PRICES_KRW[productId]))) {
      case 'succeed':
        return { status: 'purchased', receipt: await chargeAccount() };
      case 'cancel':
        return { status: 'cancelled' };
      case 'fail':
        throw new ActionError('purchase-failed', `The fake store declined ${productId}.`);
      case 'stall':
        await waitForDelay();
        return { status: 'purchased', receipt: await chargeAccount() };
      case 'defer':
        waitForDelay().then(chargeAccount).then(notifyListeners, console.error);
        return { status: 'pending' };
      case 'interrupt':
        await chargeAccount();
        return new Promise(() => undefined);
    }
  }

  return {
    store: FAKE_STORE,
    async getProducts() {
      const products = await callStore((client) => client.listProducts());
      return products.map(({ productId, priceKrw }) => createStoreProduct(productId, priceKrw));
    },
    purchase,
    restore: listActiveReceipts,
    onEntitlementChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    listActiveReceipts,
    async listUnfinishedReceipts() {
      return (await callStore((client) => client.getCustomer())).unfinishedReceipts;
    },
    finishTransaction: (receipt) => callStore((client) => client.finishTransaction(receipt)),
    async manageSubscription() {
      const event = await sheet.askSubscriptionEvent();
      if (!event) return;
      await callStore((client) => client.applySubscriptionEvent(event));
      notifyListeners();
    },
  };
}
