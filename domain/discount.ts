import * as z from 'zod';

import { timestampSchema } from './documents';

/** `value` is a whole percentage for the kind `percent`, and won for the kind `amount`. */
const reductionSchema = z.object({ kind: z.enum(['percent', 'amount']), value: z.int() });
export type Reduction = z.infer<typeof reductionSchema>;

/** `discounts/{id}`: a creator's discount code. */
export const discountSchema = reductionSchema.extend({
  id: z.string(),
  ownerId: z.string(),
  /** Normalized by `discountCodeSchema`, and unique among the owner's discounts. */
  code: z.string(),
  /** `null` for all of the owner's products. */
  productId: z.string().nullable(),
  /** The last valid day in Seoul, as `YYYY-MM-DD`. */
  lastDate: z.string().nullable(),
  maxUseCount: z.int().nullable(),
  /** Reserved and paid checkouts. A refund does not lower it. */
  useCount: z.int(),
  isPaused: z.boolean(),
  createdAt: timestampSchema,
});
export type Discount = z.infer<typeof discountSchema>;

export const INITIAL_DISCOUNT_STATE = { useCount: 0, isPaused: false };

/** The use of a discount by one checkout, which its order and entitlement keep. */
export const redemptionSchema = z.object({
  discountId: z.string(),
  code: z.string(),
  discountKrw: z.int(),
});
export type Redemption = z.infer<typeof redemptionSchema>;
