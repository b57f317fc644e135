import { useSession } from '@/contexts/session';
import type { Entitlement } from '@/domain/order';
import type { PublishedProduct } from '@/domain/product';
import { createSearchMatcher, createSearchText } from '@/domain/searchText';
import { queryKeys } from '@/services/account/queryKeys';

/** A hook of its own, so that the compiler memoizes it apart from the query. */
function useSearchTexts(entitlements: Entitlement[], isSearching: boolean): string[] {
  const { queryClient } = useSession();
  if (!isSearching) return [];
  return entitlements.map(({ productId, productTitle, sellerName }) => {
    const product = queryClient.getQueryData<PublishedProduct | null>(
      queryKeys.publishedProduct(productId),
    );
    return createSearchText([product?.title ?? productTitle, sellerName]);
  });
}

/** Filters by title and seller. `query` is `null` while the search is closed. */
export function useLibrarySearch(entitlements: Entitlement[], query: string | null): Entitlement[] {
  const searchTexts = useSearchTexts(entitlements, query !== null);
  if (!query) return entitlements;
  const isMatch = createSearchMatcher(query);
  return entitlements.filter((_entitlement, index) => isMatch(searchTexts[index] ?? ''));
}
