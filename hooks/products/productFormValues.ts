import * as z from 'zod';

import { storedFileSchema } from '@/domain/files';
import { formatKrw, priceInputSchema } from '@/domain/price';
import { DEFAULT_NOTICE_MINUTES, type ProductType, productTypeSchema } from '@/domain/product';
import { isAssetAllowed } from '@/domain/productAssets';
import { type AssetDraft, type ProductDraft, productDraftSchema } from '@/domain/productDraft';
import { supportsStamps } from '@/domain/stamp';
import { getValidationCode } from '@/domain/validation';

const assetValuesSchema = storedFileSchema.extend({
  title: z.string(),
  durationSec: z.int().nullable(),
  isSample: z.boolean(),
});

/** The form's values as typed, valid or not. They are stored on the phone, so this is a format. */
export const productValuesSchema = z.object({
  type: productTypeSchema,
  title: z.string(),
  descriptionHtml: z.string(),
  price: z.string(),
  coverKey: z.string().nullable(),
  previewKeys: z.array(z.string()),
  videoUrl: z.string(),
  assets: z.array(assetValuesSchema),
  questions: z.array(z.object({ id: z.string(), prompt: z.string(), required: z.boolean() })),
  noticeMinutes: z.int(),
  meetingDetails: z.string(),
  isStampEnabled: z.boolean(),
});
export type ProductValues = z.infer<typeof productValuesSchema>;
export type ProductField = keyof ProductValues;

const optionalTextSchema = z.string().transform((input) => input.trim() || null);

const validValuesSchema = productDraftSchema.omit({ priceKrw: true }).extend({
  price: optionalTextSchema.pipe(priceInputSchema.nullable()),
  videoUrl: optionalTextSchema.pipe(productDraftSchema.shape.videoUrl.unwrap()),
});

const draftFromValuesSchema = validValuesSchema.transform(({ price, ...fields }) => ({
  ...fields,
  priceKrw: price,
}));

/** Leaves out the fields that the server adds to an asset. */
function getAssetValues(asset: AssetDraft): AssetDraft {
  const { storageKey, fileName, bytes, contentType, title, durationSec, isSample } = asset;
  return { storageKey, fileName, bytes, contentType, title, durationSec, isSample };
}

export function getFormValues(draft: Partial<ProductDraft>): ProductValues {
  return {
    type: draft.type ?? 'lecture',
    title: draft.title ?? '',
    descriptionHtml: draft.descriptionHtml ?? '',
    price: draft.priceKrw ? formatKrw(draft.priceKrw).replace('₩', '') : '',
    coverKey: draft.coverKey ?? null,
    previewKeys: draft.previewKeys ?? [],
    videoUrl: draft.videoUrl ?? '',
    assets: draft.assets?.map(getAssetValues) ?? [],
    questions: draft.questions ?? [],
    noticeMinutes: draft.noticeMinutes ?? DEFAULT_NOTICE_MINUTES,
    meetingDetails: draft.meetingDetails ?? '',
    isStampEnabled: draft.isStampEnabled ?? false,
  };
}

/** Returns the code of the field's first issue, or `undefined` if it can be saved. */
export function validateField(values: ProductValues, field: ProductField) {
  return getValidationCode(validValuesSchema.shape[field].safeParse(values[field]).error?.issues);
}

export function listInvalidFields(values: ProductValues) {
  return productValuesSchema.keyof().options.flatMap((field) => {
    const code = validateField(values, field);
    return code ? [{ field, code }] : [];
  });
}

function pickInvalidFields(values: ProductValues, source: ProductValues): Partial<ProductValues> {
  return Object.fromEntries(listInvalidFields(values).map(({ field }) => [field, source[field]]));
}

/**
 * Returns what can be saved of `values`. An invalid field keeps its value in `savedValues`, except
 * the price, which becomes empty: its last valid value is only a prefix of what was typed.
 */
export function toProductDraft(values: ProductValues, savedValues: ProductValues): ProductDraft {
  const { data: draft } = draftFromValuesSchema.safeParse(values);
  if (draft) return draft;
  const fallbackValues = pickInvalidFields(values, { ...savedValues, price: '' });
  return draftFromValuesSchema.parse({ ...values, ...fallbackValues });
}

/** Removes the differences that saving would remove, such as that of `15000` and `15,000`. */
export function normalizeValues(values: ProductValues): ProductValues {
  const { data: draft } = draftFromValuesSchema.safeParse(values);
  if (draft) return getFormValues(draft);
  const validValues = getFormValues(toProductDraft(values, getFormValues({})));
  return { ...validValues, ...pickInvalidFields(values, values) };
}

export function listUploadKeys(
  values: Pick<ProductValues, 'coverKey' | 'previewKeys' | 'assets'>,
): string[] {
  const assetKeys = values.assets.map(({ storageKey }) => storageKey);
  return [values.coverKey ?? [], values.previewKeys, assetKeys].flat();
}

/** Returns `values` for `type`, without the content that it cannot have. */
export function convertValues(values: ProductValues, type: ProductType): ProductValues {
  return {
    ...values,
    type,
    assets: values.assets.filter((asset) => isAssetAllowed(type, asset)),
    questions: type === 'commission' ? values.questions : [],
    noticeMinutes: type === 'booking' ? values.noticeMinutes : DEFAULT_NOTICE_MINUTES,
    meetingDetails: type === 'booking' ? values.meetingDetails : '',
    isStampEnabled: supportsStamps(type) && values.isStampEnabled,
  };
}
