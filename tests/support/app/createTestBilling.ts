import { randomUUID } from 'node:crypto';

import { createFakeBillingService } from '@/dev/fakes/billing/app/createFakeBillingService';
import type { StoreSheet } from '@/dev/fakes/billing/app/StoreSheet';
import { createFakeStoreClient } from '@/dev/fakes/billing/server/createFakeStoreClient';

/** A phone's billing: one store account for all its users, whose sheet succeeds by default. */
export function createTestBilling(fakesUrl: string, customerId: string = randomUUID()) {
  const sheet: jest.MockedObject<StoreSheet> = {
    askPurchaseDecision: jest.fn().mockResolvedValue('succeed'),
    askSubscriptionEvent: jest.fn().mockResolvedValue(null),
  };
  const getCustomerId = () => Promise.resolve(customerId);

  return {
    customerId,
    sheet,
    storeClient: createFakeStoreClient(fakesUrl, customerId),
    service: createFakeBillingService({ fakesUrl, getCustomerId, sheet, delayMs: 0 }),
  };
}
