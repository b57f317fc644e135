import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import type { Order } from '@/domain/order';

import { OrderStatusBadge } from './OrderStatusBadge';
import { ProductCover } from '../products/ProductCover';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { Card, CardDivider } from '../ui/Card';

export function OrderSummary({ order }: { order: Order }) {
  const { translate } = useTranslation();

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <ProductCover type={order.productType} coverKey={order.coverKey} size={56} />
        <View className="flex-1">
          <AppText variant="caption" color="secondary">
            {translate(`productTypes.${order.productType}`)}
          </AppText>
          <AppText variant="strong">{order.productTitle}</AppText>
        </View>
        <OrderStatusBadge status={order.status} />
      </View>
      <CardDivider />
      <View className="flex-row items-center gap-3">
        <Avatar name={order.buyerName} size={40} />
        <View className="flex-1">
          <AppText variant="row">{order.buyerName}</AppText>
          <AppText variant="detail" color="secondary">
            {translate('orders.buyer')}
          </AppText>
        </View>
      </View>
    </Card>
  );
}
