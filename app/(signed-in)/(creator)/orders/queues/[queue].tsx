import { Redirect, useLocalSearchParams } from 'expo-router';

import { OrderQueueScreen } from '@/components/orders/OrderQueueScreen';
import { type OrderQueue, orderQueueSchema } from '@/domain/orderQueues';
import { useOrderList } from '@/hooks/orders/useOrders';

function SellerQueue({ queue }: { queue: OrderQueue }) {
  return <OrderQueueScreen queue={queue} query={useOrderList(queue)} />;
}

export default function SellerQueueScreen() {
  const queue = orderQueueSchema.safeParse(useLocalSearchParams().queue).data;
  return queue ? <SellerQueue queue={queue} /> : <Redirect href="/orders" />;
}
