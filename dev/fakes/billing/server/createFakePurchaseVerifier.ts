import type { Receipt } from '@/domain/billing';
import {
  type PurchaseVerifier,
  verificationSchema,
} from '@/functions/src/adapters/PurchaseVerifier';
import type { BillingAdapters } from '@/functions/src/context';

import { FAKE_STORE } from './protocol';
import { fetchOrThrow } from '../../fetchOrThrow';

export function createFakePurchaseVerifier(fakesUrl: string): PurchaseVerifier {
  function callApi(path: string, receipt: Receipt, signal: AbortSignal): Promise<Response> {
    const body = JSON.stringify(receipt);
    return fetchOrThrow(`${fakesUrl}/billing/api/${path}`, { method: 'POST', body, signal });
  }

  return {
    async verifyReceipt(receipt, signal) {
      return verificationSchema.parse(await (await callApi('verify', receipt, signal)).json());
    },
    async acknowledgePurchase(receipt, signal) {
      await callApi('acknowledge', receipt, signal);
    },
  };
}

export function createFakeBillingAdapters(fakesUrl: string): BillingAdapters {
  return { verifiers: { [FAKE_STORE]: createFakePurchaseVerifier(fakesUrl) }, testerUserIds: [] };
}
