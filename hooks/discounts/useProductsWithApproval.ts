import { useProductList } from '../products/useProducts';

/** The loaded page of the creator's products, without those that were never approved. */
export function useProductsWithApproval() {
  const query = useProductList(null);
  const data = query.data && {
    ...query.data,
    items: query.data.items.filter(({ hasPublishedCopy }) => hasPublishedCopy),
  };
  return { ...query, data };
}
