import { isPlanProductId, type Receipt } from '@/domain/billing';
import type { Verification } from '@/functions/src/adapters/PurchaseVerifier';

import type { Customer } from './customers';
import type { ReceiptClaims } from './signedReceipts';
import { findTransaction } from './transactions';

/** Any receipt of a subscription describes its current state, as in the real stores. */
export function describePurchase(
  customer: Customer,
  receipt: Receipt,
  { productId, transactionId, accountToken }: ReceiptClaims,
): Verification {
  const transaction = findTransaction(customer, receipt);
  if (!transaction) return { kind: 'invalid', reason: 'The transaction does not exist.' };
  const common = { isAcknowledged: transaction.isAcknowledged, isTest: false };

  if (!isPlanProductId(productId)) {
    const quantity = transaction.isRefunded ? 0 : 1;
    return { ...common, kind: 'pack', id: transactionId, productId, accountToken, quantity };
  }

  const { subscription } = customer;
  if (!subscription) throw new Error(`Customer ${customer.id} has no subscription.`);
  return {
    ...common,
    kind: 'subscription',
    id: customer.id,
    productId: subscription.productId,
    accountToken: subscription.accountToken,
    purchasedAt: subscription.purchasedAt,
    expiresAt: subscription.expiresAt,
    hasEnded: subscription.expiresAt <= new Date(),
    willRenew: subscription.willRenew,
    pendingProductId: subscription.pendingProductId,
    hasPaymentIssue: false,
    replacedId: null,
  };
}
