import * as z from 'zod';

import { emailSchema } from './account';
import { timestampSchema } from './documents';
import { limits } from './limits';
import { createTextSchema, failWith } from './validation';

/** The number of a thread's latest messages that a report copies for staff. */
export const EVIDENCE_MESSAGE_COUNT = 20;

export const reportCategorySchema = z.enum(
  ['fraud', 'copyright', 'harassment', 'explicit', 'spam', 'other'],
  failWith('category-required'),
);
export type ReportCategory = z.infer<typeof reportCategorySchema>;

/** What a reporter enters, in the app and on the web. */
export const reportInputSchema = z
  .object({
    category: reportCategorySchema,
    details: createTextSchema(limits.maxReasonLength, 'reason-too-long'),
  })
  .refine(({ category, details }) => category !== 'other' || details !== '', {
    ...failWith('details-required'),
    path: ['details'],
  });

/** A visitor has no account, and may leave an address for questions. */
export const webReportInputSchema = reportInputSchema.safeExtend({
  email: z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(emailSchema.nullable()),
});

export const reportStatusSchema = z.enum(['open', 'taken_down', 'dismissed']);
export type ReportStatus = z.infer<typeof reportStatusSchema>;

/** `reports/{id}`. Names, the handle and the title are as they were at `createdAt`. */
export const reportSchema = z.object({
  id: z.string(),
  kind: z.enum(['page', 'product', 'thread']),
  category: reportCategorySchema,
  details: z.string(),
  reportedUserId: z.string(),
  reportedName: z.string(),
  /** `null` if the reported user has no page. */
  handle: z.string().nullable(),
  /** The reported product, or the product of a thread whose seller is reported. */
  product: z.object({ id: z.string(), title: z.string() }).nullable(),
  /** `null` for a report from the web. */
  reporter: z.object({ id: z.string(), name: z.string() }).nullable(),
  reporterEmail: z.string().nullable(),
  status: reportStatusSchema,
  decision: z.object({ staffId: z.string(), decidedAt: timestampSchema }).nullable(),
  createdAt: timestampSchema,
});
export type Report = z.infer<typeof reportSchema>;

const evidenceMessageSchema = z.object({
  id: z.string(),
  senderId: z.string(),
  text: z.string(),
  imageKey: z.string().nullable(),
  sentAt: timestampSchema,
});
export type EvidenceMessage = z.infer<typeof evidenceMessageSchema>;

/** `reportEvidence/{reportId}`: staff cannot read threads, so they read this copy, oldest first. */
export const reportEvidenceSchema = z.object({
  inquiryId: z.string(),
  messages: z.array(evidenceMessageSchema),
});
