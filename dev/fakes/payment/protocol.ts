import { createHmac } from 'node:crypto';

import * as z from 'zod';

import { languageSchema } from '@/domain/language';

export const SIGNATURE_HEADER = 'x-payment-signature';
export const BILLING_KEY_PREFIX = 'billing-key-';
const WEBHOOK_SECRET = 'fake-payment-webhook-secret';

export const paymentRequestSchema = z.object({
  checkoutId: z.string(),
  amountKrw: z.int().positive(),
  productTitle: z.string(),
  isRecurring: z.boolean().default(false),
  language: languageSchema,
  returnUrl: z.url(),
  webhookUrl: z.url(),
});

export const paymentStateSchema = z.object({
  status: z.enum([
    'pending',
    'authorized',
    'declined',
    'cancelled',
    'captured',
    'voided',
    'refunded',
  ]),
});

/** `deleted` is final. */
export const billingKeyStatusSchema = z.enum(['active', 'declining', 'deleted']);
export type BillingKeyStatus = z.infer<typeof billingKeyStatusSchema>;

/** What the buyer chooses on the hosted page. `timeout` leaves the payment without a result. */
export const decisionSchema = z.enum(['approve', 'decline', 'cancel', 'timeout']);
export type Decision = z.infer<typeof decisionSchema>;

export function signWebhook(body: string): string {
  return createHmac('sha256', WEBHOOK_SECRET).update(body).digest('hex');
}
