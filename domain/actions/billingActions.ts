import * as z from 'zod';

import { type ActionTable, noOutput } from './actionContract';
import { billingProductIdSchema, receiptSchema, storeSchema } from '../billing';

export const billingActions = {
  /**
   * Runs before the store charges, and refuses a purchase that could not be recorded. The app
   * passes `accountToken` to the store, which binds the receipt to the caller.
   */
  preparePurchase: {
    access: 'user',
    input: z.object({ store: storeSchema, productId: billingProductIdSchema }),
    output: z.object({ accountToken: z.uuid() }),
  },
  /**
   * Idempotent, and also restores a purchase. `inactive` is a subscription that has ended.
   * `pending` is a purchase that is not paid yet, whose transaction must stay unfinished.
   */
  recordPurchase: {
    access: 'user',
    input: z.object({ receipt: receiptSchema }),
    output: z.object({ status: z.enum(['granted', 'inactive', 'pending']) }),
  },
  /** Asks the store about the caller's subscription now. */
  syncPlan: { access: 'user', input: z.object({}), output: noOutput },
} as const satisfies ActionTable;
