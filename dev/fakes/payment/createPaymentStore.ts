import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import type * as z from 'zod';

import { documentIdSchema } from '@/domain/documents';

import { billingKeyStatusSchema, paymentRequestSchema, paymentStateSchema } from './protocol';

/** `request` is `null` until the payment is created, which a void can precede. */
const paymentSchema = paymentStateSchema.extend({
  request: paymentRequestSchema.nullable(),
  billingKeyStatus: billingKeyStatusSchema.default('active'),
});
type Payment = z.infer<typeof paymentSchema>;

export type PaymentStore = ReturnType<typeof createPaymentStore>;

export function wasCaptured({ status }: Payment): boolean {
  return status === 'captured' || status === 'refunded';
}

/** One file per payment. The I/O is synchronous, so that a read and its write are atomic. */
export function createPaymentStore(directory: string) {
  mkdirSync(directory, { recursive: true });

  function getPath(checkoutId: string): string {
    return join(directory, `${documentIdSchema.parse(checkoutId)}.json`);
  }

  return {
    readPayment(checkoutId: string): Payment {
      const path = getPath(checkoutId);
      if (!existsSync(path)) return paymentSchema.parse({ status: 'pending', request: null });
      return paymentSchema.parse(JSON.parse(readFileSync(path, 'utf8')));
    },
    writePayment(checkoutId: string, payment: Payment): void {
      const path = getPath(checkoutId);
      writeFileSync(`${path}.tmp`, JSON.stringify(payment));
      renameSync(`${path}.tmp`, path);
    },
  };
}
