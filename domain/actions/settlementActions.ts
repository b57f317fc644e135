import * as z from 'zod';

import { type ActionTable, noOutput } from './actionContract';
import { documentIdSchema } from '../documents';
import { duePayoutSchema } from '../settlementPayout';

export const settlementActions = {
  /** Returns a page of the sellers with pending settlements. `cursor` is the last `nextCursor`. */
  listDuePayouts: {
    access: 'staff',
    input: z.object({ cursor: documentIdSchema.nullable() }),
    output: z.object({ payouts: z.array(duePayoutSchema), nextCursor: z.string().nullable() }),
  },
  /** Marks the settlements as paid. The client generates `payoutId`, so a replay is harmless. */
  recordPayout: {
    access: 'staff',
    input: z.object({
      payoutId: documentIdSchema,
      sellerId: documentIdSchema,
      settlementIds: z.array(documentIdSchema).min(1),
      amountKrw: z.int(),
    }),
    output: noOutput,
  },
} as const satisfies ActionTable;
