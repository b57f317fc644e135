import * as z from 'zod';

import { timestampSchema } from './documents';

/** `adCreditBalances/{userId}`, the sum of the account's ledger. Without it the balance is 0. */
export const adCreditBalanceSchema = z.object({
  userId: z.string(),
  balanceKrw: z.int().nonnegative(),
});

/** `adCreditLedger/{id}`. Immutable. A positive `spend` returns unused credit, and a negative `topup` is a store refund. */
export const adCreditEntrySchema = z.object({
  id: z.string(),
  userId: z.string(),
  deltaKrw: z.int(),
  reason: z.enum(['topup', 'spend']),
  /** The promoted product of a `spend` entry. */
  productTitle: z.string().nullable().default(null),
  createdAt: timestampSchema,
});
export type AdCreditEntry = z.infer<typeof adCreditEntrySchema>;
