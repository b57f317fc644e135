import { useQuery } from '@tanstack/react-query';

import { useIsOnline } from '@/contexts/connectivity';
import { useServices } from '@/contexts/services';
import type { BillingProductId } from '@/domain/billing';
import { queryKeys } from '@/services/account/queryKeys';
import type { StoreProduct } from '@/services/BillingService';

/** Finite, so that prices are never read from the cache file. */
const PRICE_LIFETIME_MS = 300_000;

export interface StoreProductsQuery<ProductId extends BillingProductId> {
  products: StoreProduct<ProductId>[] | undefined;
  error: Error | null;
  isFetching: boolean;
  retry: () => void;
}

/** Returns those of `productIds` that the store sells, in the order of `productIds`. */
export function useStoreProducts<ProductId extends BillingProductId>(
  productIds: ProductId[],
): StoreProductsQuery<ProductId> {
  const { billingService } = useServices();
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: queryKeys.storeProducts,
    queryFn: () => billingService.getProducts(),
    enabled: useIsOnline(),
    gcTime: PRICE_LIFETIME_MS,
  });

  const products =
    data &&
    productIds.flatMap((productId) => {
      const product = data.find((candidate) => candidate.productId === productId);
      return product ? [{ ...product, productId }] : [];
    });
  return { products, error, isFetching, retry: () => void refetch() };
}
