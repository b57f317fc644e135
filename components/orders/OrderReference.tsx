import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';

import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';

/** The order number and the intermediary notice, which end the details of both parties. */
export function OrderReference({ orderId }: { orderId: string }) {
  const { translate } = useTranslation();

  return (
    <>
      <Card className="gap-0.5">
        <AppText variant="detail" color="secondary">
          {translate('orders.number')}
        </AppText>
        <AppText selectable>{orderId}</AppText>
      </Card>
      <View className="flex-row gap-2 px-1">
        <Icon name="information-circle-outline" size={18} color="secondary" />
        <AppText variant="detail" color="secondary" className="flex-1">
          {translate('orders.intermediaryNotice')}
        </AppText>
      </View>
    </>
  );
}
