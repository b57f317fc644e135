import * as z from 'zod';

import { timestampSchema } from './documents';
import { storedFileSchema } from './files';
import { limits } from './limits';
import { createTextSchema, failWith } from './validation';

export const productTypeSchema = z.enum([
  'lecture',
  'pdf',
  'sheet_music',
  'ebook',
  'membership',
  'booking',
  'commission',
]);
export type ProductType = z.infer<typeof productTypeSchema>;

export const productStatusSchema = z.enum(['draft', 'in_review', 'approved', 'rejected', 'hidden']);
export type ProductStatus = z.infer<typeof productStatusSchema>;

export const rejectReasonSchema = createTextSchema(
  limits.maxRejectReasonLength,
  'reason-too-long',
).min(1, failWith('reason-required'));

export const DEFAULT_NOTICE_MINUTES = 120;

/** Whether the buyer of a product of `type` receives lessons or files. */
export function hasAssets(type: ProductType): boolean {
  return type === 'lecture' || type === 'pdf' || type === 'sheet_music' || type === 'ebook';
}

/** Whether a buyer can have several orders of one product of `type` at a time. */
export function isBoughtRepeatedly(type: ProductType): boolean {
  return type === 'booking' || type === 'commission';
}

const assetSchema = storedFileSchema.extend({
  id: z.string(),
  kind: z.enum(['video', 'file']),
  position: z.int(),
  title: z.string().default(''),
  durationSec: z.int().nullable().default(null),
  /** Anyone can open the approved sample, without a purchase. */
  isSample: z.boolean().default(false),
});
export type Asset = z.infer<typeof assetSchema>;

const questionSchema = z.object({ id: z.string(), prompt: z.string(), required: z.boolean() });
export type Question = z.infer<typeof questionSchema>;

const productContentSchema = z.object({
  id: z.string(),
  ownerId: z.string(),
  type: productTypeSchema,
  title: z.string(),
  /** Sanitized by the server. */
  descriptionHtml: z.string(),
  coverKey: z.string().nullable(),
  assets: z.array(assetSchema),
  /** The `storageKey` of each asset, for `array-contains` queries. */
  assetKeys: z.array(z.string()),
  previewKeys: z.array(z.string()).default([]),
  videoUrl: z.string().nullable().default(null),
  questions: z.array(questionSchema).default([]),
  /** How long before its start a slot closes. */
  noticeMinutes: z.int().default(DEFAULT_NOTICE_MINUTES),
  /** A booking's meeting link or address. It is copied to the entitlement, and never public. */
  meetingDetails: z.string().default(''),
  /** Whether each PDF is stamped with its buyer's name; see `listStampedAssets`. */
  isStampEnabled: z.boolean().default(false),
  /** Increments with each change that makes a review stale; see `isProductUnderReview`. */
  revision: z.int(),
});

/** `products/{id}`: the working copy. `status` is derived by `transitionProduct`. */
export const productSchema = productContentSchema.extend({
  priceKrw: z.int().nullable(),
  status: productStatusSchema,
  reviewState: z.enum(['draft', 'pending', 'rejected', 'approved']),
  rejectReason: z.string().nullable(),
  isHidden: z.boolean(),
  hasPublishedCopy: z.boolean(),
  /** Set while staff have taken the product down. */
  takedownReason: z.string().nullable().default(null),
  /** The owner's handle at the last submission, for staff, who cannot read pages. */
  sellerHandle: z.string().nullable(),
  salesCount: z.int(),
  submittedAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
});
export type Product = z.infer<typeof productSchema>;

/** `publishedProducts/{id}`: the last approved copy, which buyers see and receive. */
export const publishedProductSchema = productContentSchema.extend({
  priceKrw: z.int(),
  isVisible: z.boolean(),
  approvedAt: timestampSchema,
});
export type PublishedProduct = z.infer<typeof publishedProductSchema>;
