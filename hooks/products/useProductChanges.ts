import type { Product } from '@/domain/product';
import { listProductChanges, type ProductChange } from '@/domain/productChanges';

import { usePurchasedProduct } from '../library/useLibrary';
import type { LiveQuery } from '../queries/useLiveQuery';

/** Compares `product`, which must have an approved copy, with that copy. */
export function useProductChanges(product: Product): LiveQuery<ProductChange[]> {
  const query = usePurchasedProduct(product.id);
  return { ...query, data: query.data ? listProductChanges(query.data, product) : undefined };
}
