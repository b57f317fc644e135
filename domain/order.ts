import * as z from 'zod';

import { timestampSchema } from './documents';
import { productTypeSchema } from './product';

export const orderStatusSchema = z.enum(['paid', 'delivered', 'refunded', 'cancelled']);
export type OrderStatus = z.infer<typeof orderStatusSchema>;

/** The product as it was at the time of the purchase. */
const purchasedItemSchema = z.object({
  productId: z.string(),
  productType: productTypeSchema,
  productTitle: z.string(),
  coverKey: z.string().nullable(),
  sellerId: z.string(),
  buyerId: z.string(),
  amountKrw: z.int(),
  createdAt: timestampSchema,
});

/** `orders/{checkoutId}`: the seller's record of a sale. */
export const orderSchema = purchasedItemSchema.extend({
  id: z.string(),
  buyerName: z.string(),
  commissionRate: z.number(),
  commissionKrw: z.int(),
  netKrw: z.int(),
  status: orderStatusSchema,
  settlementId: z.string().nullable(),
});
export type Order = z.infer<typeof orderSchema>;

/** `entitlements/{buyerId}_{productId}`: the buyer's access, and her view of the order. */
export const entitlementSchema = purchasedItemSchema.extend({
  id: z.string(),
  orderId: z.string(),
  sellerName: z.string(),
  activeUntil: timestampSchema.nullable(),
  progress: z.record(z.string(), z.number()),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export function getEntitlementId(buyerId: string, productId: string): string {
  return `${buyerId}_${productId}`;
}

export function isEntitlementActive({ activeUntil }: Entitlement, now: Date): boolean {
  return activeUntil === null || activeUntil > now;
}
