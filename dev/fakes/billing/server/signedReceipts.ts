import { createHmac, randomUUID } from 'node:crypto';

import * as z from 'zod';

import { billingProductIdSchema, type Receipt } from '@/domain/billing';

import { FAKE_STORE } from './protocol';

const SIGNING_SECRET = 'fake-store-signing-secret';

const receiptClaimsSchema = z.object({
  transactionId: z.string(),
  customerId: z.string(),
  productId: billingProductIdSchema,
  accountToken: z.string(),
});
export type ReceiptClaims = z.infer<typeof receiptClaimsSchema>;

function signPayload(payload: string): string {
  return createHmac('sha256', SIGNING_SECRET).update(payload).digest('base64url');
}

export function createSignedReceipt(claims: Omit<ReceiptClaims, 'transactionId'>): Receipt {
  const json = JSON.stringify({ ...claims, transactionId: randomUUID() });
  const payload = Buffer.from(json).toString('base64url');
  const token = `${payload}.${signPayload(payload)}`;
  return { store: FAKE_STORE, productId: claims.productId, token };
}

/** Returns `null` unless the fake store signed `token`. */
export function readReceiptClaims(token: string): ReceiptClaims | null {
  const [payload = ''] = token.split('.');
  if (token !== `${payload}.${signPayload(payload)}`) return null;
  return receiptClaimsSchema.parse(JSON.parse(Buffer.from(payload, 'base64url').toString()));
}
