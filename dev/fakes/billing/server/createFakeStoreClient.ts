import { type Receipt, receiptSchema } from '@/domain/billing';

import {
  customerViewSchema,
  type Outage,
  productListSchema,
  type PurchaseRequest,
  type SubscriptionEvent,
} from './protocol';
import { fetchOrThrow } from '../../fetchOrThrow';

export type FakeStoreClient = ReturnType<typeof createFakeStoreClient>;

/** The fake store as one store account, `customerId`, uses it. It runs on a phone and in Node. */
export function createFakeStoreClient(fakesUrl: string, customerId: string) {
  const storeUrl = `${fakesUrl}/billing`;
  const customerUrl = `${storeUrl}/customers/${customerId}`;

  function postJson(path: string, body: object): Promise<Response> {
    return fetchOrThrow(`${customerUrl}/${path}`, { method: 'POST', body: JSON.stringify(body) });
  }

  return {
    async listProducts() {
      return productListSchema.parse(await (await fetchOrThrow(`${storeUrl}/products`)).json());
    },
    async getCustomer() {
      return customerViewSchema.parse(await (await fetchOrThrow(customerUrl)).json());
    },
    async purchaseProduct(request: PurchaseRequest): Promise<Receipt> {
      return receiptSchema.parse(await (await postJson('purchases', request)).json());
    },
    async finishTransaction(receipt: Receipt): Promise<void> {
      await postJson('finish', receipt);
    },
    async refundPack(receipt: Receipt): Promise<void> {
      await postJson('refund', receipt);
    },
    async applySubscriptionEvent(event: SubscriptionEvent): Promise<void> {
      await postJson('subscription', { event });
    },
    async setOutage(outage: Outage): Promise<void> {
      await postJson('outage', { outage });
    },
  };
}
