import * as logger from 'firebase-functions/logger';

import type { Receipt, Store } from '@/domain/billing';
import { ActionError } from '@/domain/errors';

import { getAccountToken } from './getAccountToken';
import type { PurchaseVerifier, Verification } from '../adapters/PurchaseVerifier';
import type { ServerContext } from '../context';

export const STORE_TIMEOUT_MS = 10_000;

export function getPurchaseVerifier({ billing }: ServerContext, store: Store): PurchaseVerifier {
  const verifier = billing.verifiers[store];
  if (verifier) return verifier;
  throw new ActionError('billing-unavailable', `No PurchaseVerifier is configured for ${store}.`);
}

/** Asks the store about `receipt`, and checks that the purchase may count for `userId`. */
export async function verifyReceipt(
  context: ServerContext,
  { userId, receipt }: { userId: string; receipt: Receipt },
  timeoutMs = STORE_TIMEOUT_MS,
): Promise<Verification | { kind: 'other-account' }> {
  const verification = await getPurchaseVerifier(context, receipt.store)
    .verifyReceipt(receipt, AbortSignal.timeout(timeoutMs))
    .catch((cause: unknown) => {
      const message = `The verification request to ${receipt.store} failed.`;
      logger.error(message, cause, { userId });
      throw new ActionError('store-unreachable', message, { cause });
    });

  if (verification.kind === 'invalid' || verification.kind === 'pending') return verification;
  if (verification.accountToken !== getAccountToken(userId)) return { kind: 'other-account' };
  if (verification.isTest && !context.billing.testerUserIds.includes(userId)) {
    return { kind: 'invalid', reason: `It is a test purchase, and ${userId} is not a tester.` };
  }
  return verification;
}
