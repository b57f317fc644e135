import * as z from 'zod';

import { type ActionTable, noOutput } from './actionContract';
import { discountDraftSchema } from '../discountInputs';
import { documentIdSchema } from '../documents';

const discountInputSchema = z.object({ discountId: documentIdSchema });

export const discountActions = {
  /** Creates the discount `discountId`, or replaces its terms and keeps its uses. */
  saveDiscount: {
    access: 'user',
    input: discountInputSchema.extend({ draft: discountDraftSchema }),
    output: noOutput,
  },
  setDiscountPaused: {
    access: 'user',
    input: discountInputSchema.extend({ isPaused: z.boolean() }),
    output: noOutput,
  },
  deleteDiscount: { access: 'user', input: discountInputSchema, output: noOutput },
} as const satisfies ActionTable;
