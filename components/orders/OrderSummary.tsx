import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import type { Order } from '@/domain/order';

import { OpeningStatusRow } from './OpeningStatusRow';
import { OrderStatusBadge } from './OrderStatusBadge';
import { ContactButton } from '../inquiries/ContactButton';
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
        <View className="flex-1 gap-0.5">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
            <AppText variant="caption" color="secondary">
              {translate(`productTypes.${order.productType}`)}
            </AppText>
            <OrderStatusBadge order={order} />
          </View>
          <AppText variant="strong">{order.productTitle}</AppText>
        </View>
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
        <ContactButton
          buyerId={order.buyerId}
          sellerId={order.sellerId}
          productId={order.productId}
          productTitle={order.productTitle}
          counterpartName={order.buyerName}
        />
      </View>
      <OpeningStatusRow order={order} />
    </Card>
  );
}
