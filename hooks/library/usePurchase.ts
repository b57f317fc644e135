import type { Entitlement } from '@/domain/order';
import { hasAssets, type PublishedProduct } from '@/domain/product';
import { applyEarlierFiles } from '@/services/downloads/versions';

import { useEntitlements, usePurchasedProduct } from './useLibrary';
import { useEarlierFiles } from '../downloads/useDownload';
import type { LiveQuery } from '../queries/useLiveQuery';

export interface Purchase {
  entitlement: Entitlement;
  /** The approved copy of a lecture or of files, and `null` for the other types. */
  product: PublishedProduct | null;
}

/** The data is `null` once the server has confirmed that the account has no such purchase. */
export function useEntitlement(entitlementId: string): LiveQuery<Entitlement | null> {
  const listQuery = useEntitlements();
  const entitlement = listQuery.data?.find(({ id }) => id === entitlementId);
  const isSettled = listQuery.status === 'settled' && listQuery.error === null;
  return { ...listQuery, data: entitlement ?? (isSettled ? null : undefined) };
}

/** `useEntitlement` with the purchased product. */
export function usePurchase(entitlementId: string): LiveQuery<Purchase | null> {
  const entitlementQuery = useEntitlement(entitlementId);
  const entitlement = entitlementQuery.data;
  const productId =
    entitlement && hasAssets(entitlement.productType) ? entitlement.productId : null;
  const productQuery = usePurchasedProduct(productId);
  const earlierFiles = useEarlierFiles();

  if (!entitlement) return { ...entitlementQuery, data: entitlement };
  if (productId === null) return { ...entitlementQuery, data: { entitlement, product: null } };
  const product = productQuery.data && applyEarlierFiles(productQuery.data, earlierFiles);
  return { ...productQuery, data: product && { entitlement, product } };
}
