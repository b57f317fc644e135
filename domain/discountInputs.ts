import * as z from 'zod';

import { documentIdSchema } from './documents';
import { limits } from './limits';
import { krwInputSchema } from './price';
import { failWith, type ValidationCode } from './validation';

/** Text that is copied from a post or a chat can contain zero-width characters. */
const INVISIBLE_CHARACTER_PATTERN = /[\s\u200b-\u200d\u2060]/g;

/** Converts a code as typed, such as ` ｓｐｒｉｎｇ20 `, to its stored form. */
export const discountCodeSchema = z
  .string()
  .normalize('NFKC')
  .overwrite((input) => input.replace(INVISIBLE_CHARACTER_PATTERN, ''))
  .toUpperCase()
  .regex(/^[A-Z0-9가-힣_-]*$/, failWith('discount-code-characters'))
  .min(limits.minDiscountCodeLength, failWith('discount-code-length'))
  .max(limits.maxDiscountCodeLength, failWith('discount-code-length'));

function createRangeSchema(min: number, max: number, code: ValidationCode) {
  return z
    .number(failWith(code))
    .int(failWith(code))
    .min(min, failWith(code))
    .max(max, failWith(code));
}

const percentSchema = createRangeSchema(1, limits.maxDiscountPercent, 'discount-percent');
const amountSchema = createRangeSchema(
  limits.minDiscountKrw,
  limits.maxPriceKrw,
  'discount-amount',
);
const useCountSchema = createRangeSchema(1, limits.maxDiscountUseCount, 'discount-use-limit');

const draftFields = {
  code: discountCodeSchema,
  productId: documentIdSchema.nullable(),
  lastDate: z.iso.date().nullable(),
  maxUseCount: useCountSchema.nullable(),
};

export const discountDraftSchema = z.discriminatedUnion('kind', [
  z.object({ ...draftFields, kind: z.literal('percent'), value: percentSchema }),
  z.object({ ...draftFields, kind: z.literal('amount'), value: amountSchema }),
]);
export type DiscountDraft = z.infer<typeof discountDraftSchema>;

const COUNT_PATTERN = /^(\d+|\d{1,3}(?:,\d{3})+)\s*[%회번명]?$/;

/** Reads a whole number as typed, such as `1,000` or `20 %`. Any other text is `NaN`. */
function parseCount(input: string): number {
  return Number(COUNT_PATTERN.exec(input.normalize('NFKC').trim())?.[1]?.replaceAll(',', ''));
}

const formFields = {
  ...draftFields,
  maxUseCount: z
    .string()
    .transform((input) => (input.trim() === '' ? null : parseCount(input)))
    .pipe(draftFields.maxUseCount),
};

/** The form's `value` field, by `kind`. */
export const reductionInputSchemas = {
  percent: z.string().transform(parseCount).pipe(percentSchema),
  amount: z
    .string()
    .transform((input) => krwInputSchema.safeParse(input).data ?? NaN)
    .pipe(amountSchema),
};

/** Converts the form's text to a `DiscountDraft`. An empty `maxUseCount` means no limit. */
export const discountFormSchema = z.discriminatedUnion('kind', [
  z.object({ ...formFields, kind: z.literal('percent'), value: reductionInputSchemas.percent }),
  z.object({ ...formFields, kind: z.literal('amount'), value: reductionInputSchemas.amount }),
]);
export type DiscountFormValues = z.input<typeof discountFormSchema>;
