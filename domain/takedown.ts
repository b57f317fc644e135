import dayjs from 'dayjs';
import * as z from 'zod';

import { documentIdSchema, timestampSchema } from './documents';
import { limits } from './limits';
import type { Report } from './report';
import { createTextSchema, failWith } from './validation';

const TAKEN_DOWN_HANDLE_HOLD_DAYS = 365;

export const takedownReasonSchema = createTextSchema(limits.maxReasonLength, 'reason-too-long').min(
  1,
  failWith('reason-required'),
);

/** One product of `ownerId`, or the whole page if `productId` is `null`. */
export const takedownTargetSchema = z.object({
  ownerId: documentIdSchema,
  productId: documentIdSchema.nullable(),
});
export type TakedownTarget = z.infer<typeof takedownTargetSchema>;

export const takedownSubjectSchema = takedownTargetSchema.extend({
  handle: z.string(),
  title: z.string(),
});
/** A target with the names by which staff recognize it. */
export type TakedownSubject = z.infer<typeof takedownSubjectSchema>;

/** `takedowns/{id}` exists until its target is restored or deleted. */
export const takedownSchema = takedownSubjectSchema.extend({
  id: z.string(),
  reason: z.string(),
  staffId: z.string(),
  createdAt: timestampSchema,
});
export type Takedown = z.infer<typeof takedownSchema>;

export function getTakedownId({ ownerId, productId }: TakedownTarget): string {
  return productId === null ? `page_${ownerId}` : `product_${productId}`;
}

/** A taken-down handle is held longer, so that its owner cannot revive its links from a new account. */
export function getHandleReleaseTime(now: Date, isTakenDown: boolean): Date {
  const dayCount = isTakenDown ? TAKEN_DOWN_HANDLE_HOLD_DAYS : limits.handleRedirectDays;
  return dayjs(now)
    .add(dayCount * 24, 'hour')
    .toDate();
}

/** What staff can take down on `report`: its product, if any, then the reported user's page. */
export function listReportSubjects(report: Report): TakedownSubject[] {
  const { reportedUserId: ownerId, reportedName, handle, product } = report;
  if (handle === null) return [];
  const page = { ownerId, handle, productId: null, title: reportedName };
  return product
    ? [{ ownerId, handle, productId: product.id, title: product.title }, page]
    : [page];
}

export const takedownAddressSchema = createTextSchema(limits.maxLinkLength, 'link-too-long').min(
  1,
  failWith('address-required'),
);
