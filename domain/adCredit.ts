import * as z from 'zod';

import { timestampSchema } from './documents';

/** `adCreditBalances/{userId}`, the sum of the account's ledger. Without it the balance is 0. */
export const adCreditBalanceSchema = z.object({
  userId: z.string(),
  balanceKrw: z.int().nonnegative(),
});
export type AdCreditBalance = z.infer<typeof adCreditBalanceSchema>;

/** `adCreditLedger/{id}`. Immutable. A `spend` entry is positive when it returns unused credit. */
export const adCreditEntrySchema = z.object({
  id: z.string(),
  userId: z.string(),
  deltaKrw: z.int(),
  reason: z.enum(['topup', 'spend']),
  createdAt: timestampSchema,
});
export type AdCreditEntry = z.infer<typeof adCreditEntrySchema>;
