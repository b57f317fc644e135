import type { useProduct } from '@/hooks/products/useProducts';
import type { MessageKey } from '@/i18n/createTranslator';

/** Explains why a product block has no product to show. */
export function getProductAbsenceKey({ data, error }: ReturnType<typeof useProduct>): MessageKey {
  if (data === null) return 'editor.productMissing';
  return error ? 'editor.productUnavailable' : 'common.loading';
}
