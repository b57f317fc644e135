import { useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';

import { CommissionBreakdown } from '@/components/orders/CommissionBreakdown';
import { OrderBrief } from '@/components/orders/OrderBrief';
import { OrderSlot } from '@/components/orders/OrderSlot';
import { OrderSummary } from '@/components/orders/OrderSummary';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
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
        {(order) => (
          <ScrollContent>
            <OrderSummary order={order} />
            {order.slotTime && <OrderSlot slotTime={order.slotTime} />}
            {order.answers.length > 0 && <OrderBrief answers={order.answers} />}
            <CommissionBreakdown
              split={order}
              amountLabel={translate('orders.amount')}
              netLabel={translate('orders.net')}
            />
            <Card className="gap-0.5">
              <AppText variant="detail" color="secondary">
                {translate('orders.number')}
              </AppText>
              <AppText selectable>{order.id}</AppText>
            </Card>
            <View className="flex-row gap-2 px-1">
              <Icon name="information-circle-outline" size={18} color="secondary" />
              <AppText variant="detail" color="secondary" className="flex-1">
                {translate('orders.intermediaryNotice')}
              </AppText>
            </View>
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
