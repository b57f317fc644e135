import { useServices } from '@/contexts/services';
import { useSession } from '@/contexts/session';
import type { Order } from '@/domain/order';
import type { OrderFilter } from '@/domain/orderQueues';
import { queryKeys } from '@/services/account/queryKeys';

import { useLiveQuery } from '../queries/useLiveQuery';
import { findCachedItem, usePagedLiveQuery } from '../queries/usePagedLiveQuery';

const LATEST_ORDER_COUNT = 3;

export function useOrderList(filter: OrderFilter | null) {
  const { ordersRepository } = useServices().backend;
  const { userId } = useSession();
  return usePagedLiveQuery(queryKeys.orderList(filter), (itemCount) =>
    ordersRepository.watchSellerOrders(userId, filter, itemCount),
  );
}

/** The open requests of every seller, which only staff can read. */
export function useAllRefundRequests() {
  const { ordersRepository } = useServices().backend;
  return usePagedLiveQuery(queryKeys.allRefundRequests, ordersRepository.watchAllRefundRequests);
}

export function useLatestOrders() {
  const { ordersRepository } = useServices().backend;
  const { userId } = useSession();
  return useLiveQuery({
    queryKey: queryKeys.latestOrders,
    source: ordersRepository.watchSellerOrders(userId, null, LATEST_ORDER_COUNT),
  });
}

export function useOrder(orderId: string) {
  const { ordersRepository } = useServices().backend;
  const { queryClient } = useSession();
  return useLiveQuery({
    queryKey: queryKeys.order(orderId),
    source: ordersRepository.watchOrder(orderId),
    getCachedData: () => findCachedItem<Order>(queryClient, queryKeys.orderLists, orderId),
  });
}
