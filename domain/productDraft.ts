import * as z from 'zod';

import { documentIdSchema } from './documents';
import { getUploadId, storageKeySchema, storedFileSchema } from './files';
import { limits } from './limits';
import { linkUrlSchema } from './link';
import { priceKrwSchema } from './price';
import { DEFAULT_NOTICE_MINUTES, hasAssets, type Product, productTypeSchema } from './product';
import { richTextSchema } from './richText';
import { supportsStamps } from './stamp';
import { createTextSchema, failWith, type ValidationCode } from './validation';

const titleSchema = createTextSchema(limits.maxTitleLength, 'title-too-long');

const assetDraftSchema = storedFileSchema.extend({
  /** A lesson's title. Other assets are shown under their file name. */
  title: titleSchema.default(''),
  durationSec: z.int().nonnegative().nullable().default(null),
  isSample: z.boolean().default(false),
});
export type AssetDraft = z.infer<typeof assetDraftSchema>;

const questionDraftSchema = z.object({
  id: documentIdSchema,
  prompt: createTextSchema(limits.maxQuestionLength, 'question-too-long'),
  required: z.boolean(),
});

/** What a creator edits. A draft may be incomplete; see `listMissingFields`. */
export const productDraftSchema = z.object({
  type: productTypeSchema,
  title: titleSchema,
  descriptionHtml: richTextSchema,
  priceKrw: priceKrwSchema.nullable(),
  coverKey: storageKeySchema.nullable(),
  assets: z
    .array(assetDraftSchema)
    .max(limits.maxAssetCount, failWith('too-many-files'))
    .refine((assets) => assets.filter(({ isSample }) => isSample).length <= 1),
  previewKeys: z
    .array(storageKeySchema)
    .max(limits.maxPreviewCount, failWith('too-many-previews'))
    .default([]),
  videoUrl: linkUrlSchema
    .refine((url) => /^https?:/.test(url), failWith('link-invalid'))
    .nullable()
    .default(null),
  questions: z
    .array(questionDraftSchema)
    .max(limits.maxQuestionCount, failWith('too-many-questions'))
    .refine((questions) => new Set(questions.map(({ id }) => id)).size === questions.length)
    .default([]),
  noticeMinutes: z.int().min(0).max(limits.maxNoticeMinutes).default(DEFAULT_NOTICE_MINUTES),
  meetingDetails: createTextSchema(limits.maxTextLength, 'text-too-long').default(''),
  isStampEnabled: z.boolean().default(false),
});
export type ProductDraft = z.infer<typeof productDraftSchema>;

export type ProductContent = Pick<Product, keyof ProductDraft | 'assetKeys'>;

/** Returns the fields of a product that `draft` sets, without the values of other types. */
export function toProductContent(draft: ProductDraft): ProductContent {
  const { type } = draft;
  const isLecture = type === 'lecture';
  const assets = (hasAssets(type) ? draft.assets : []).map((asset, position) => ({
    ...asset,
    id: getUploadId(asset.storageKey),
    kind: isLecture ? ('video' as const) : ('file' as const),
    title: isLecture ? asset.title : '',
    durationSec: isLecture ? asset.durationSec : null,
    position,
  }));
  return {
    ...draft,
    assets,
    assetKeys: assets.map(({ storageKey }) => storageKey),
    questions: type === 'commission' ? draft.questions : [],
    noticeMinutes: type === 'booking' ? draft.noticeMinutes : DEFAULT_NOTICE_MINUTES,
    meetingDetails: type === 'booking' ? draft.meetingDetails : '',
    isStampEnabled: supportsStamps(type) && draft.isStampEnabled,
  };
}

interface MissingField {
  field: 'title' | 'price' | 'assets' | 'questions' | 'meetingDetails';
  code: ValidationCode;
}

/** Lists what a product needs before it can be reviewed. A booking also needs an open slot. */
export function listMissingFields(product: ProductDraft): MissingField[] {
  const { type, assets, questions } = product;
  const missingFields: MissingField[] = [];
  const addField = (field: MissingField['field'], code: ValidationCode) =>
    missingFields.push({ field, code });

  if (product.title === '') addField('title', 'title-required');
  if (product.priceKrw === null) addField('price', 'price-required');
  if (hasAssets(type) && assets.length === 0) {
    addField('assets', type === 'lecture' ? 'lesson-required' : 'file-required');
  }
  if (assets.length === 1 && assets[0]?.isSample) addField('assets', 'sample-only');
  if (type === 'lecture' && assets.some(({ title }) => title === '')) {
    addField('assets', 'lesson-title-required');
  }
  if (
    type === 'commission' &&
    (questions.length === 0 || questions.some(({ prompt }) => !prompt))
  ) {
    addField('questions', 'question-required');
  }
  if (type === 'booking' && product.meetingDetails === '') {
    addField('meetingDetails', 'meeting-details-required');
  }
  return missingFields;
}
