import type { Entitlement } from '@/domain/order';
import { hasAssets, type PublishedProduct } from '@/domain/product';

import { useEntitlements, usePurchasedProduct } from './useLibrary';
import type { LiveQuery } from '../queries/useLiveQuery';

export interface Purchase {
  entitlement: Entitlement;
  /** The approved copy of a lecture or of files, and `null` for the other types. */
  product: PublishedProduct | null;
}

/** The data is `null` if the account has no such purchase. */
export function usePurchase(entitlementId: string): LiveQuery<Purchase | null> {
  const listQuery = useEntitlements();
  const entitlement = listQuery.data?.find(({ id }) => id === entitlementId);
  const productId =
    entitlement && hasAssets(entitlement.productType) ? entitlement.productId : null;
  const productQuery = usePurchasedProduct(productId);

  if (!entitlement) return { ...listQuery, data: listQuery.data && null };
  if (productId === null) return { ...listQuery, data: { entitlement, product: null } };
  const product = productQuery.data;
  return { ...productQuery, data: product && { entitlement, product } };
}
