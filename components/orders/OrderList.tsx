import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import { formatSeoulDate } from '@/domain/dates';
import type { Order } from '@/domain/order';

import { OrderRow } from './OrderRow';
import { AppText } from '../ui/AppText';
import { CardList } from '../ui/CardList';

interface OrderListProps {
  orders: Order[];
  isLoadingMore: boolean;
  onEndReached: () => void;
}

/** `orders` are newest first. The first order of each day carries the date heading. */
export function OrderList({ orders, isLoadingMore, onEndReached }: OrderListProps) {
  const { language } = useTranslation();
  const formatDate = (order?: Order) => order && formatSeoulDate(order.createdAt, language);

  return (
    <CardList
      data={orders}
      keyExtractor={(order) => order.id}
      isLoadingMore={isLoadingMore}
      onEndReached={onEndReached}
      renderItem={({ item: order, index }) => (
        <View className="gap-2">
          {formatDate(order) !== formatDate(orders[index - 1]) && (
            <AppText role="heading" variant="label" color="secondary" className="pt-1">
              {formatDate(order)}
            </AppText>
          )}
          <OrderRow order={order} />
        </View>
      )}
    />
  );
}
