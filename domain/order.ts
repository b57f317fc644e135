import * as z from 'zod';

import { answerSchema } from './brief';
import { redemptionSchema } from './discount';
import { timestampSchema } from './documents';
import { storedFileSchema } from './files';
import { isBoughtRepeatedly, type ProductType, productTypeSchema } from './product';

export const orderStatusSchema = z.enum(['paid', 'delivered', 'refunded', 'cancelled']);
export type OrderStatus = z.infer<typeof orderStatusSchema>;

const slotTimeSchema = z.object({ startsAt: timestampSchema, minutes: z.int() });
export type SlotTime = z.infer<typeof slotTimeSchema>;

/** What the buyer chose or wrote: the slot of a booking, or the brief of a commission. */
export const selectionSchema = z.object({
  slotId: z.string().nullable().default(null),
  slotTime: slotTimeSchema.nullable().default(null),
  answers: z.array(answerSchema).default([]),
});
export type Selection = z.infer<typeof selectionSchema>;

export const EMPTY_SELECTION: Selection = { slotId: null, slotTime: null, answers: [] };

/** The product as it was at the time of the purchase. */
export const purchasedItemSchema = selectionSchema.extend({
  productId: z.string(),
  productType: productTypeSchema,
  productTitle: z.string(),
  coverKey: z.string().nullable(),
  sellerId: z.string(),
  buyerId: z.string(),
  /** The amount paid, after the discount of `redemption`. */
  amountKrw: z.int(),
  redemption: redemptionSchema.nullable().default(null),
  /** Whether the product had stamps on, and its checkout announced them. */
  isStampEnabled: z.boolean().default(false),
  createdAt: timestampSchema,
});

const deliverySchema = z.object({
  note: z.string(),
  files: z.array(storedFileSchema),
  deliveredAt: timestampSchema,
});
export type Delivery = z.infer<typeof deliverySchema>;

/** The seller or staff have `closed` a request without a refund, or `accepted` it with one. */
const refundRequestSchema = z.object({
  status: z.enum(['open', 'closed', 'accepted']),
  reason: z.string(),
  requestedAt: timestampSchema,
});
export type RefundRequest = z.infer<typeof refundRequestSchema>;

/** What happens after the payment. An entitlement has the values of its current order. */
const fulfillmentSchema = z.object({
  delivery: deliverySchema.nullable().default(null),
  /** The `storageKey` of each file of `delivery`, for `array-contains` queries. */
  deliveryKeys: z.array(z.string()).default([]),
  /** The `slotTime` of a booking before its last move. */
  previousSlotTime: slotTimeSchema.nullable().default(null),
  openedAt: timestampSchema.nullable().default(null),
  refundRequest: refundRequestSchema.nullable().default(null),
});

export const EMPTY_FULFILLMENT = fulfillmentSchema.parse({});

/** The order keeps its `status` while the refund is `pending` at the gateway. */
const refundSchema = z.object({
  status: z.enum(['pending', 'completed']),
  issuedBy: z.enum(['seller', 'staff']),
  startedAt: timestampSchema,
  completedAt: timestampSchema.nullable(),
});

/** `orders/{checkoutId}`: the seller's record of a sale. */
export const orderSchema = purchasedItemSchema.extend({
  ...fulfillmentSchema.shape,
  id: z.string(),
  buyerName: z.string(),
  commissionRate: z.number(),
  commissionKrw: z.int(),
  netKrw: z.int(),
  status: orderStatusSchema,
  settlementId: z.string().nullable(),
  /** `false` for an order that predates `openedAt`, whose content may have been opened. */
  isOpeningTracked: z.boolean().default(false),
  /** When the buyer was last notified of the booking's time, by a reminder or a move. */
  remindedAt: timestampSchema.nullable().default(null),
  refund: refundSchema.nullable().default(null),
});
export type Order = z.infer<typeof orderSchema>;

const positionSchema = z.number().nonnegative();

/** Drops invalid values: the buyer's client writes this map, and the rules do not check them. */
const progressSchema = z
  .record(z.string(), positionSchema.nullable().catch(null))
  .catch({})
  .transform((positions) =>
    Object.fromEntries(
      Object.entries(positions).filter((entry): entry is [string, number] => entry[1] !== null),
    ),
  );

const renewalSchema = z.object({
  nextChargeAt: timestampSchema,
  priceKrw: z.int(),
  /** Whether the charge that was due at `nextChargeAt` has been declined. */
  hasFailed: z.boolean(),
});

/** `entitlements/{id}`: the buyer's access, and her view of the order. */
export const entitlementSchema = purchasedItemSchema.extend({
  ...fulfillmentSchema.shape,
  id: z.string(),
  /** For a membership, the order with which the buyer joined. */
  orderId: z.string(),
  sellerName: z.string(),
  activeUntil: timestampSchema.nullable(),
  /** `null` unless this is a membership that still renews. */
  renewal: renewalSchema.nullable().default(null),
  meetingDetails: z.string().default(''),
  progress: progressSchema,
});
export type Entitlement = z.infer<typeof entitlementSchema>;

/** The id of the entitlement to a product that is bought once. */
export function getEntitlementId(buyerId: string, productId: string): string {
  return `${buyerId}_${productId}`;
}

/** Each order of a booking or a commission has an entitlement of its own. */
export function getOrderEntitlementId(order: {
  id: string;
  buyerId: string;
  productId: string;
  productType: ProductType;
}): string {
  return isBoughtRepeatedly(order.productType)
    ? order.id
    : getEntitlementId(order.buyerId, order.productId);
}

export function isEntitlementActive({ activeUntil }: Entitlement, now: Date): boolean {
  return activeUntil === null || activeUntil > now;
}
