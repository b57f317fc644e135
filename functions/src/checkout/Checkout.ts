import * as z from 'zod';

import { redemptionSchema } from '@/domain/discount';
import { timestampSchema } from '@/domain/documents';
import { selectionSchema } from '@/domain/order';
import { productTypeSchema } from '@/domain/product';

const CHECKOUT_LIFETIME_MS = 30 * 60_000;

const checkoutFailureSchema = z.enum([
  'not-for-sale',
  'own-product',
  'already-owned',
  'price-changed',
  'discount-unavailable',
  'account-unavailable',
  'duplicate-payment',
  'slot-required',
  'slot-changed',
  'slot-closed',
  'sold-out',
  'brief-invalid',
  'declined',
  'cancelled',
  'expired',
]);
export type CheckoutFailure = z.infer<typeof checkoutFailureSchema>;

/**
 * `checkouts/{id}`. A sale moves through `pending`, `reserved` and `paid`. From either of the
 * first two it can move to `voiding`, which becomes `failed` when the gateway confirms the void.
 */
export const checkoutSchema = selectionSchema.extend({
  id: z.string(),
  status: z.enum(['pending', 'reserved', 'paid', 'voiding', 'failed']),
  failure: checkoutFailureSchema.nullable(),
  buyerId: z.string(),
  buyerName: z.string(),
  sellerId: z.string(),
  sellerName: z.string(),
  productId: z.string(),
  productType: productTypeSchema,
  productTitle: z.string(),
  coverKey: z.string().nullable(),
  amountKrw: z.int(),
  redemption: redemptionSchema.nullable().default(null),
  isStampEnabled: z.boolean().default(false),
  /** The month of membership that a renewal pays for. `null` for a purchase by the buyer. */
  renewedPeriod: z
    .object({ start: timestampSchema, end: timestampSchema })
    .nullable()
    .default(null),
  createdAt: timestampSchema,
  expiresAt: timestampSchema,
  paidAt: timestampSchema.nullable(),
});
export type Checkout = z.infer<typeof checkoutSchema>;

export const OPEN_CHECKOUT_STATUSES: Checkout['status'][] = ['pending', 'reserved', 'voiding'];

export function createPendingState(createdAt: Date) {
  const expiresAt = new Date(createdAt.getTime() + CHECKOUT_LIFETIME_MS);
  return { status: 'pending', failure: null, createdAt, expiresAt, paidAt: null } as const;
}
