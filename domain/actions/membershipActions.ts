import * as z from 'zod';

import { type ActionTable, noOutput } from './actionContract';
import { documentIdSchema } from '../documents';

export const membershipActions = {
  /** Idempotent. Stops the caller's renewals. Her access lasts until the end of the paid month. */
  cancelMembership: {
    access: 'user',
    input: z.object({ productId: documentIdSchema }),
    output: noOutput,
  },
} as const satisfies ActionTable;
