import { HTTPException } from 'hono/http-exception';

import type { BillingProductId, Receipt } from '@/domain/billing';

import type { Customer } from './customers';
import { createSignedReceipt } from './signedReceipts';

/** The transaction stays unfinished until the app finishes it. */
export function addTransaction(
  customer: Customer,
  productId: BillingProductId,
  accountToken: string,
): Receipt {
  const receipt = createSignedReceipt({ customerId: customer.id, productId, accountToken });
  customer.transactions.push({
    receipt,
    isFinished: false,
    isAcknowledged: false,
    isRefunded: false,
  });
  return receipt;
}

export function findTransaction(customer: Customer, { token }: Receipt) {
  return customer.transactions.find(({ receipt }) => receipt.token === token);
}

export function getTransaction(customer: Customer, receipt: Receipt) {
  const transaction = findTransaction(customer, receipt);
  if (transaction) return transaction;
  throw new HTTPException(404, { message: `Customer ${customer.id} has no such transaction.` });
}
