import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import * as z from 'zod';

import { planProductIdSchema, receiptSchema } from '@/domain/billing';
import { documentIdSchema, timestampSchema } from '@/domain/documents';

import { outageSchema } from './protocol';

const subscriptionSchema = z.object({
  /** The receipt of the latest transaction. */
  receipt: receiptSchema,
  accountToken: z.string(),
  productId: planProductIdSchema,
  pendingProductId: planProductIdSchema.nullable(),
  purchasedAt: timestampSchema,
  expiresAt: timestampSchema,
  willRenew: z.boolean(),
});
export type Subscription = z.infer<typeof subscriptionSchema>;

const transactionSchema = z.object({
  receipt: receiptSchema,
  isFinished: z.boolean().default(false),
  isAcknowledged: z.boolean().default(false),
  isRefunded: z.boolean().default(false),
});

/** A store account. As in a subscription group of the App Store, it has one subscription. */
const customerSchema = z.object({
  id: documentIdSchema,
  subscription: subscriptionSchema.nullable().default(null),
  transactions: z.array(transactionSchema).default([]),
  outage: outageSchema.default('none'),
});
export type Customer = z.infer<typeof customerSchema>;

/** One file per customer. The I/O is synchronous, so that a read and its write are atomic. */
export function createCustomerFiles(directory: string) {
  mkdirSync(directory, { recursive: true });

  return {
    /** Saves what `update` changes in the customer, and returns its result. */
    updateCustomer<Result>(customerId: string, update: (customer: Customer) => Result): Result {
      const path = join(directory, `${documentIdSchema.parse(customerId)}.json`);
      const customer = customerSchema.parse(
        existsSync(path) ? JSON.parse(readFileSync(path, 'utf8')) : { id: customerId },
      );
      const result = update(customer);
      writeFileSync(`${path}.tmp`, JSON.stringify(customer));
      renameSync(`${path}.tmp`, path);
      return result;
    },
  };
}
