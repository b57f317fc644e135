import { useLocalSearchParams } from 'expo-router';

import { OrderDetails } from '@/components/orders/OrderDetails';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SkeletonRows } from '@/components/ui/SkeletonBlock';
import { useTranslation } from '@/contexts/language';
import { formatSeoulDateTime } from '@/domain/dates';
import { useMarkOrderNotificationsRead } from '@/hooks/notifications/useOrderNotifications';
import { useOrder } from '@/hooks/orders/useOrders';

export default function OrderDetailScreen() {
  const { language, translate } = useTranslation();
  const { orderId } = useLocalSearchParams<{ orderId: string }>();
  const orderQuery = useOrder(orderId);
  const createdAt = orderQuery.data?.createdAt;
  useMarkOrderNotificationsRead(orderId);

  return (
    <Screen>
      <ScreenHeader
        title={translate('orders.detailTitle')}
        subtitle={createdAt && formatSeoulDateTime(createdAt, language)}
      />
      <QueryContent query={orderQuery} skeleton={<SkeletonRows rowCount={2} />}>
        {(order) => <OrderDetails key={order.id} order={order} />}
      </QueryContent>
    </Screen>
  );
}
