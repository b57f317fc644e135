import { useServices } from '@/contexts/services';
import type { Order } from '@/domain/order';
import { queryKeys } from '@/services/account/queryKeys';

import { useLiveQuery } from '../queries/useLiveQuery';

/** For the seller: the buyer's latest order of the thread's product. */
export function useRelatedOrder(inquiryId: string): Order | undefined {
  const { inquiriesRepository } = useServices().backend;
  return useLiveQuery({
    queryKey: queryKeys.inquiryOrders(inquiryId),
    source: inquiriesRepository.watchRelatedOrders(inquiryId),
  }).data?.[0];
}
