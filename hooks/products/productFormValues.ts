import * as z from 'zod';

import type { StoredFile } from '@/domain/files';
import { formatKrw, priceInputSchema } from '@/domain/price';
import { type Product } from '@/domain/product';
import { listMissingFields, productDraftSchema } from '@/domain/productDraft';

interface ProductFormValues {
  title: string;
  descriptionHtml: string;
  /** As typed. */
  price: string;
  coverKey: string | null;
  assets: StoredFile[];
}

const FIELDS = ['title', 'descriptionHtml', 'price', 'coverKey', 'assets'] as const;

const optionalPriceSchema = z
  .string()
  .transform((input) => input.trim() || null)
  .pipe(priceInputSchema.nullable());

/** Converts the form's values to a draft, which may be incomplete. */
export const productFormSchema = productDraftSchema
  .omit({ type: true, priceKrw: true })
  .extend({ price: optionalPriceSchema })
  .transform(({ price, ...fields }) => ({ ...fields, type: 'pdf' as const, priceKrw: price }));

export function getFormValues(product: Product | null): ProductFormValues {
  return {
    title: product?.title ?? '',
    descriptionHtml: product?.descriptionHtml ?? '',
    price: product?.priceKrw ? formatKrw(product.priceKrw).replace('₩', '') : '',
    coverKey: product?.coverKey ?? null,
    assets: product?.assets ?? [],
  };
}

function normalizeValues(values: ProductFormValues) {
  return {
    ...values,
    title: values.title.normalize('NFC').trim(),
    price: priceInputSchema.safeParse(values.price).data ?? values.price.trim(),
    assets: values.assets.map(({ storageKey }) => storageKey).join(),
  };
}

/** Ignores differences that saving would remove, such as `15000` and `15,000`. */
export function listChangedFields(first: ProductFormValues, second: ProductFormValues) {
  const firstValues = normalizeValues(first);
  const secondValues = normalizeValues(second);
  return FIELDS.filter((field) => firstValues[field] !== secondValues[field]);
}

export function listMissingValues({ title, price, assets }: ProductFormValues) {
  const priceKrw = priceInputSchema.safeParse(price).data ?? null;
  return listMissingFields(
    productDraftSchema.parse({
      type: 'pdf',
      title: title.trim().slice(0, 100),
      priceKrw,
      assets,
      descriptionHtml: '',
      coverKey: null,
    }),
  );
}
