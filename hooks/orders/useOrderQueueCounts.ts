import { useServices } from '@/contexts/services';
import { useSession } from '@/contexts/session';
import { orderQueueSchema } from '@/domain/orderQueues';
import { queryKeys } from '@/services/account/queryKeys';

import { useBadge } from '../notifications/useBadge';
import { useFocusQuery } from '../queries/useFocusQuery';

/**
 * The data lists each queue that has an order. Firestore has no listener for counts, so they are
 * fetched at focus and after each order notification.
 */
export function useOrderQueueCounts() {
  const { ordersRepository } = useServices().backend;
  const { userId } = useSession();
  return useFocusQuery({
    queryKey: queryKeys.orderQueueCounts,
    revision: useBadge('orders').newestId,
    queryFn: async () => {
      const counts = await Promise.all(
        orderQueueSchema.options.map(async (queue) => ({
          queue,
          count: await ordersRepository.countSellerOrders(userId, queue),
        })),
      );
      return counts.filter(({ count }) => count > 0);
    },
  });
}
