import * as z from 'zod';

import { type ActionTable, noOutput } from './actionContract';
import { documentIdSchema } from '../documents';
import { promotionDayCountSchema } from '../promotion';

export const promotionActions = {
  /** The client chooses `promotionId`, so a repeated call is charged once. */
  startPromotion: {
    access: 'user',
    input: z.object({
      promotionId: documentIdSchema,
      productId: documentIdSchema,
      dayCount: promotionDayCountSchema,
    }),
    output: noOutput,
  },
  /** Idempotent. `returnedKrw` is that of the first stop, or 0 for a promotion that has expired. */
  stopPromotion: {
    access: 'user',
    input: z.object({ promotionId: documentIdSchema }),
    output: z.object({ returnedKrw: z.int() }),
  },
  getPromotionResults: {
    access: 'user',
    input: z.object({ promotionId: documentIdSchema }),
    output: z.object({ viewCount: z.int(), tapCount: z.int() }),
  },
} as const satisfies ActionTable;
