import { router } from 'expo-router';
import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import { formatSeoulDay, formatSeoulTime } from '@/domain/dates';
import type { Order } from '@/domain/order';

import { OrderStatusBadge } from './OrderStatusBadge';
import { ProductCover } from '../products/ProductCover';
import { AmountText } from '../ui/AmountText';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';

interface OrderRowProps {
  order: Order;
  /** Shows the date instead of the time, for a row that has no date heading above it. */
  showsDate?: boolean;
}

export function OrderRow({ order, showsDate = false }: OrderRowProps) {
  const { language } = useTranslation();
  const timeText = showsDate
    ? formatSeoulDay(order.createdAt, language)
    : formatSeoulTime(order.createdAt);

  return (
    <Card
      isDense
      onPress={() => router.push({ pathname: '/orders/[orderId]', params: { orderId: order.id } })}
      className="flex-row items-center gap-3"
    >
      <ProductCover type={order.productType} coverKey={order.coverKey} size={56} />
      <View className="flex-1 gap-1">
        <View className="flex-row items-center gap-2">
          <AppText variant="row" numberOfLines={1} className="flex-1">
            {order.productTitle}
          </AppText>
          <AmountText amountKrw={order.amountKrw} />
        </View>
        <View className="flex-row items-center gap-2">
          <AppText variant="detail" color="secondary" numberOfLines={1} className="flex-1">
            {timeText} · {order.buyerName}
          </AppText>
          <OrderStatusBadge status={order.status} />
        </View>
      </View>
    </Card>
  );
}
