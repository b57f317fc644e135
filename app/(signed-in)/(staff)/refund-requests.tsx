import { OrderQueueScreen } from '@/components/orders/OrderQueueScreen';
import { useAllRefundRequests } from '@/hooks/orders/useOrders';

export default function RefundRequestsScreen() {
  return <OrderQueueScreen queue="refund-requests" query={useAllRefundRequests()} />;
}
