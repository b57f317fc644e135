import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { useIsOnline } from '@/contexts/connectivity';
import { useServices } from '@/contexts/services';
import { useSession } from '@/contexts/session';
import { orderQueueSchema } from '@/domain/orderQueues';
import { queryKeys } from '@/services/account/queryKeys';

import { useUnreadOrderNotifications } from '../notifications/useOrderNotifications';

/**
 * The data lists each queue that has an order. Firestore has no listener for counts, so they are
 * fetched at focus and after each order notification.
 */
export function useOrderQueueCounts() {
  const { ordersRepository } = useServices().backend;
  const { userId } = useSession();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const newestNotificationId = useUnreadOrderNotifications()[0]?.id;
  const { data, error, refetch } = useQuery({
    queryKey: queryKeys.orderQueueCounts,
    enabled: false,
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

  useEffect(() => {
    if (isFocused && isOnline) void refetch();
  }, [isFocused, isOnline, newestNotificationId, refetch]);

  return { data, error, retry: () => void refetch() };
}
