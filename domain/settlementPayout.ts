import * as z from 'zod';

import { timestampSchema } from './documents';

/** `payouts/{id}`: the record of one bank transfer, which pays all pending settlements. */
export const payoutSchema = z.object({
  id: z.string(),
  sellerId: z.string(),
  settlementIds: z.array(z.string()),
  amountKrw: z.int(),
  /** The user id of the staff member. */
  recordedBy: z.string(),
  recordedAt: timestampSchema,
});
