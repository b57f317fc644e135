import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { useServices } from '@/contexts/services';
import { useSession } from '@/contexts/session';
import { queryKeys } from '@/services/account/queryKeys';

const WATCHED_PRODUCT_COUNT = 30;

/** Firestore has no listener for counts, so they are fetched at focus and after each review. */
export function useProductCounts() {
  const { productsRepository } = useServices().backend;
  const { userId } = useSession();
  const isFocused = useIsFocused();
  const { data, refetch } = useQuery({
    queryKey: queryKeys.productCounts,
    enabled: false,
    queryFn: async () => {
      const [approvedCount, inReviewCount] = await Promise.all([
        productsRepository.countOwnProducts(userId, 'approved'),
        productsRepository.countOwnProducts(userId, 'in_review'),
      ]);
      return { approvedCount, inReviewCount };
    },
  });

  useEffect(() => {
    if (!isFocused) return;
    const watchProductsInReview = productsRepository.watchOwnProducts(
      userId,
      'in_review',
      WATCHED_PRODUCT_COUNT,
    );
    // After a failure the tile keeps its cached counts, and the screen's other queries report it.
    return watchProductsInReview({ onValue: () => void refetch(), onError: () => undefined });
  }, [isFocused, productsRepository, refetch, userId]);

  return data;
}
