import { isPlanProductId } from '@/domain/billing';

import { parseAppStorePack, parseAppStoreSubscription } from './appStorePurchases';
import { type AppStoreConfig, createAppStoreApi } from './createAppStoreApi';
import type { Clock } from '../../context';
import type { PurchaseVerifier } from '../PurchaseVerifier';

const TRANSACTION_ID_PATTERN = /^\d+$/;

export function createAppStoreVerifier(config: AppStoreConfig, clock: Clock): PurchaseVerifier {
  const api = createAppStoreApi(config, clock);

  return {
    async verifyReceipt({ productId, token }, signal) {
      if (!TRANSACTION_ID_PATTERN.test(token)) {
        return { kind: 'invalid', reason: 'The token is not a transaction id.' };
      }
      const isPlan = isPlanProductId(productId);
      const path = isPlan ? `subscriptions/${token}` : `transactions/${token}`;
      const response = await api.getResource(path, signal);
      if (!response) return { kind: 'invalid', reason: `Transaction ${token} is unknown.` };
      return isPlan
        ? parseAppStoreSubscription(response, config.bundleId)
        : parseAppStorePack(response, config.bundleId);
    },
    acknowledgePurchase: () => Promise.resolve(),
  };
}
