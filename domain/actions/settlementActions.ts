import * as z from 'zod';

import { type ActionTable, noOutput } from './actionContract';
import { documentIdSchema } from '../documents';
import { duePayoutSchema, pendingTransferSchema } from '../settlementPayout';

/** A seller has one settlement a month, so this is a hundred years. */
const MAX_SETTLEMENT_COUNT = 1_200;

const payoutReferenceSchema = z.object({ payoutId: documentIdSchema });

export const settlementActions = {
  /** Returns a page of the sellers with pending settlements. `cursor` is the last `nextCursor`. */
  listDuePayouts: {
    access: 'staff',
    input: z.object({ cursor: documentIdSchema.nullable() }),
    output: z.object({
      /** The first page has all of them. */
      transfers: z.array(pendingTransferSchema),
      payouts: z.array(duePayoutSchema),
      nextCursor: z.string().nullable(),
    }),
  },
  /** Marks the settlements as paid. The client generates `payoutId`, so a replay is harmless. */
  recordPayout: {
    access: 'staff',
    input: z.object({
      payoutId: documentIdSchema,
      sellerId: documentIdSchema,
      settlementIds: z.array(documentIdSchema).min(1).max(MAX_SETTLEMENT_COUNT),
      amountKrw: z.int(),
    }),
    output: noOutput,
  },
  /** Makes the caller the assignee of a recorded payout's bank transfer. */
  takeOverTransfer: { access: 'staff', input: payoutReferenceSchema, output: noOutput },
  completeTransfer: { access: 'staff', input: payoutReferenceSchema, output: noOutput },
} as const satisfies ActionTable;
