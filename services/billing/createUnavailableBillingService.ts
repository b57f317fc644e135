import type { Store } from '@/domain/billing';
import { ActionError } from '@/domain/errors';

import type { BillingService } from '../BillingService';

function rejectRequest(): Promise<never> {
  return Promise.reject(new ActionError('billing-unavailable', 'No BillingService is connected.'));
}

/** The release adapter until an operator connects the stores' billing. It sells nothing. */
export function createUnavailableBillingService(store: Store): BillingService {
  return {
    store,
    getProducts: rejectRequest,
    purchase: rejectRequest,
    restore: rejectRequest,
    onEntitlementChange: () => () => undefined,
    listActiveReceipts: () => Promise.resolve([]),
    listUnfinishedReceipts: () => Promise.resolve([]),
    finishTransaction: rejectRequest,
    manageSubscription: rejectRequest,
  };
}
