import * as z from 'zod';

import { timestampSchema } from './documents';
import { storageKeySchema, storedFileSchema } from './files';
import { limits } from './limits';
import { priceKrwSchema } from './price';
import { createTextSchema, failWith, type ValidationCode } from './validation';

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

/** What a creator edits. A draft may be incomplete; see `listMissingFields`. */
export const productDraftSchema = z.object({
  type: productTypeSchema.extract(['pdf']),
  title: createTextSchema(limits.maxTitleLength, 'title-too-long'),
  descriptionHtml: z
    .string()
    .refine(
      (html) => new TextEncoder().encode(html).length <= limits.maxDescriptionBytes,
      failWith('description-too-large'),
    ),
  priceKrw: priceKrwSchema.nullable(),
  coverKey: storageKeySchema.nullable(),
  assets: z.array(storedFileSchema).max(limits.maxAssetCount, failWith('too-many-files')),
});
export type ProductDraft = z.infer<typeof productDraftSchema>;

const assetSchema = storedFileSchema.extend({
  id: z.string(),
  kind: z.enum(['video', 'file']),
  position: z.int(),
});
export type Asset = z.infer<typeof assetSchema>;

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
  /** Increments with each change to what staff review: the title, the price or the assets. */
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

export interface MissingField {
  field: 'title' | 'price' | 'assets';
  code: ValidationCode;
}

/** Lists what a product needs before it can be reviewed. */
export function listMissingFields(
  product: Pick<ProductDraft, 'title' | 'priceKrw' | 'assets'>,
): MissingField[] {
  const missingFields: MissingField[] = [];
  if (product.title === '') missingFields.push({ field: 'title', code: 'title-required' });
  if (product.priceKrw === null) missingFields.push({ field: 'price', code: 'price-required' });
  if (product.assets.length === 0) missingFields.push({ field: 'assets', code: 'file-required' });
  return missingFields;
}
