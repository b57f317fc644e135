import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useServices } from '@/contexts/services';
import { useSession } from '@/contexts/session';
import { queryKeys } from '@/services/account/queryKeys';

/** Firestore has no listener for counts, so they are fetched each time the screen gains focus. */
export function useProductCounts() {
  const { productsRepository } = useServices().backend;
  const { userId } = useSession();

  return useQuery({
    queryKey: queryKeys.productCounts,
    enabled: useIsFocused(),
    queryFn: async () => {
      const [approvedCount, inReviewCount] = await Promise.all([
        productsRepository.countOwnProducts(userId, 'approved'),
        productsRepository.countOwnProducts(userId, 'in_review'),
      ]);
      return { approvedCount, inReviewCount };
    },
  }).data;
}
