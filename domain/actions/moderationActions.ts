import * as z from 'zod';

import { type ActionTable, noOutput } from './actionContract';
import { documentIdSchema } from '../documents';
import { reportInputSchema } from '../report';

export const moderationActions = {
  /** Reports the thread's other party. Repeating the call with the same `reportId` succeeds. */
  reportInquiry: {
    access: 'user',
    input: reportInputSchema.safeExtend({ reportId: documentIdSchema, inquiryId: documentIdSchema }),
    output: noOutput,
  },
} as const satisfies ActionTable;
