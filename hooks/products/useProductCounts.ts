import { useServices } from '@/contexts/services';
import { useSession } from '@/contexts/session';
import { queryKeys } from '@/services/account/queryKeys';

import { useBadge } from '../notifications/useBadge';
import { useFocusQuery } from '../queries/useFocusQuery';

/** Firestore has no listener for counts, so they are fetched at focus and after each review. */
export function useProductCounts() {
  const { productsRepository } = useServices().backend;
  const { userId } = useSession();
  return useFocusQuery({
    queryKey: queryKeys.productCounts,
    revision: useBadge('reviews').newestId,
    queryFn: async () => {
      const [approvedCount, inReviewCount] = await Promise.all([
        productsRepository.countOwnProducts(userId, 'approved'),
        productsRepository.countOwnProducts(userId, 'in_review'),
      ]);
      return { approvedCount, inReviewCount };
    },
  }).data;
}
