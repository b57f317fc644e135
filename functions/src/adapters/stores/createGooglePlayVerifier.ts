import { isPlanProductId, type Receipt } from '@/domain/billing';

import { createGooglePlayApi, type GooglePlayConfig } from './createGooglePlayApi';
import {
  findFormerAccountToken,
  parseGooglePlayPack,
  parseGooglePlaySubscription,
} from './googlePlayPurchases';
import type { Clock } from '../../context';
import type { PurchaseVerifier, Verification } from '../PurchaseVerifier';

function getTokenPath({ token }: Receipt): string {
  return `tokens/${encodeURIComponent(token)}`;
}

function parsePurchase(response: unknown, { productId, token }: Receipt): Verification {
  if (!response) return { kind: 'invalid', reason: 'The purchase token is unknown.' };
  return isPlanProductId(productId)
    ? parseGooglePlaySubscription(response, token)
    : parseGooglePlayPack(response, token);
}

export function createGooglePlayVerifier(config: GooglePlayConfig, clock: Clock): PurchaseVerifier {
  const api = createGooglePlayApi(config, clock);

  function fetchPurchase(receipt: Receipt, signal: AbortSignal): Promise<unknown> {
    const resource = isPlanProductId(receipt.productId) ? 'subscriptionsv2' : 'productsv2';
    return api.getResource(`${resource}/${getTokenPath(receipt)}`, signal);
  }

  return {
    async verifyReceipt(receipt, signal) {
      return parsePurchase(await fetchPurchase(receipt, signal), receipt);
    },
    async acknowledgePurchase(receipt, signal) {
      const response = await fetchPurchase(receipt, signal);
      const purchase = parsePurchase(response, receipt);
      if (!('isAcknowledged' in purchase) || purchase.isAcknowledged) return;
      if (purchase.kind === 'pack' && purchase.quantity === 0) return;

      const path = `${purchase.productId}/${getTokenPath(receipt)}`;
      // Consuming a pack also acknowledges it, and lets the customer buy it again.
      if (purchase.kind === 'pack') return api.postCommand(`products/${path}:consume`, signal);

      // Acknowledging removes a resubscription's former account, unless the request sets it.
      const obfuscatedAccountId = findFormerAccountToken(response);
      const body = obfuscatedAccountId ? { externalAccountIds: { obfuscatedAccountId } } : {};
      await api.postCommand(`subscriptions/${path}:acknowledge`, signal, body);
    },
  };
}
