import { useServices } from '@/contexts/services';
import { useSession } from '@/contexts/session';
import type { Discount } from '@/domain/discount';
import { queryKeys } from '@/services/account/queryKeys';

import { type LiveQuery, useLiveQuery } from '../queries/useLiveQuery';

/** All of the creator's discounts, newest first. */
export function useDiscounts(): LiveQuery<Discount[]> {
  const { discountsRepository } = useServices().backend;
  const { userId } = useSession();
  return useLiveQuery({
    queryKey: queryKeys.discounts,
    source: discountsRepository.watchOwnDiscounts(userId),
  });
}

/** The data is `null` for a discount that does not exist. */
export function useDiscount(discountId: string): LiveQuery<Discount | null> {
  const query = useDiscounts();
  return { ...query, data: query.data && (query.data.find(({ id }) => id === discountId) ?? null) };
}
