import * as z from 'zod';

import { type ActionTable, noOutput } from './actionContract';
import { documentIdSchema } from '../documents';
import { storageKeySchema } from '../files';
import { inquiryIdSchema } from '../inquiry';
import { reportInputSchema } from '../report';
import { staffEmailInputSchema, staffMemberSchema } from '../staff';
import {
  takedownAddressSchema,
  takedownReasonSchema,
  takedownSubjectSchema,
  takedownTargetSchema,
} from '../takedown';

export const moderationActions = {
  /** Reports the thread's other party. Repeating the call with the same `reportId` succeeds. */
  reportInquiry: {
    access: 'user',
    input: reportInputSchema.safeExtend({
      reportId: documentIdSchema,
      inquiryId: inquiryIdSchema,
    }),
    output: noOutput,
  },
  signEvidenceImage: {
    access: 'staff',
    input: z.object({ reportId: documentIdSchema, imageKey: storageKeySchema }),
    output: z.object({ url: z.string() }),
  },
  dismissReport: {
    access: 'staff',
    input: z.object({ reportId: documentIdSchema }),
    output: noOutput,
  },
  /** `address` is the URL of a page or product, or a handle. */
  findTakedownSubject: {
    access: 'staff',
    input: z.object({ address: takedownAddressSchema }),
    output: takedownSubjectSchema.extend({ isTakenDown: z.boolean() }),
  },
  /** Also closes the report `reportId`, and every open report of `target`. */
  takeDownContent: {
    access: 'staff',
    input: z.object({
      target: takedownTargetSchema,
      reason: takedownReasonSchema,
      reportId: documentIdSchema.nullable(),
    }),
    output: noOutput,
  },
  restoreContent: {
    access: 'staff',
    input: z.object({ target: takedownTargetSchema }),
    output: noOutput,
  },
  listStaffMembers: { access: 'staff', input: z.object({}), output: z.array(staffMemberSchema) },
  addStaffMember: { access: 'staff', input: staffEmailInputSchema, output: noOutput },
  removeStaffMember: { access: 'staff', input: staffEmailInputSchema, output: noOutput },
} as const satisfies ActionTable;
