import { router } from 'expo-router';
import { View } from 'react-native';

import type { Discount } from '@/domain/discount';
import { useDiscountSummary } from '@/hooks/discounts/useDiscountSummary';

import { DiscountStatusBadge } from './DiscountStatusBadge';
import { UseProgress } from './UseProgress';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';

export function DiscountRow({ discount }: { discount: Discount }) {
  const { status, reductionText, productText, useText, expiryText } = useDiscountSummary(discount);
  const openDetails = () =>
    router.push({ pathname: '/discounts/[discountId]', params: { discountId: discount.id } });

  return (
    <Card onPress={openDetails} className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconTile icon="pricetag-outline" tone={status === 'active' ? 'accent' : 'neutral'} />
        <View className="flex-1 gap-0.5">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
            <AppText variant="strong" className="shrink">
              {discount.code}
            </AppText>
            <DiscountStatusBadge status={status} />
          </View>
          <AppText variant="detail" color="secondary" numberOfLines={2}>
            <AppText variant="label">{reductionText}</AppText> · {productText}
          </AppText>
        </View>
      </View>
      <UseProgress discount={discount} label={useText} />
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <AppText variant="caption">{useText}</AppText>
        <AppText variant="caption" color="secondary">
          {expiryText}
        </AppText>
      </View>
    </Card>
  );
}
