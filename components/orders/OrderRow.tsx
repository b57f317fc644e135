import { router } from 'expo-router';
import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import { formatSeoulDay, formatSeoulTime } from '@/domain/dates';
import type { Order } from '@/domain/order';
import { getSortTime, type OrderQueue } from '@/domain/orderQueues';

import { OrderStatusBadge } from './OrderStatusBadge';
import { ProductCover } from '../products/ProductCover';
import { AmountText } from '../ui/AmountText';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';

interface OrderRowProps {
  order: Order;
  queue?: OrderQueue;
  /** Shows the date instead of the time, for a row that has no date heading above it. */
  showsDate?: boolean;
}

export function OrderRow({ order, queue, showsDate = false }: OrderRowProps) {
  const { language } = useTranslation();
  const time = getSortTime(order, queue);
  const timeText = showsDate ? formatSeoulDay(time, language) : formatSeoulTime(time);

  return (
    <Card isDense onPress={() => router.push(`/orders/${order.id}`)} className="gap-2.5">
      <View className="flex-row items-center gap-3">
        <ProductCover type={order.productType} coverKey={order.coverKey} size={56} />
        <View className="flex-1 gap-1">
          <View className="flex-row items-start gap-2">
            <AppText variant="row" numberOfLines={2} className="flex-1">
              {order.productTitle}
            </AppText>
            <AmountText amountKrw={order.amountKrw} />
          </View>
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
            <AppText variant="detail" color="secondary" numberOfLines={1} className="grow basis-24">
              {timeText} · {order.buyerName}
            </AppText>
            <OrderStatusBadge order={order} />
          </View>
        </View>
      </View>
      {queue === 'refund-requests' && (
        <View className="rounded-tile bg-background px-3 py-2">
          <AppText variant="detail" numberOfLines={2}>
            {order.refundRequest?.reason}
          </AppText>
        </View>
      )}
    </Card>
  );
}
