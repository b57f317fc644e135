import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import { formatSeoulDate } from '@/domain/dates';
import type { Entitlement } from '@/domain/order';
import { formatKrw } from '@/domain/price';

import { ProductCover } from '../products/ProductCover';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';

/** What was bought and paid, with `children` below it. */
export function PurchaseSummary({
  entitlement,
  children,
}: PropsWithChildren<{ entitlement: Entitlement }>) {
  const { language, translate } = useTranslation();
  const { productType, productTitle, coverKey, amountKrw, createdAt } = entitlement;

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <ProductCover type={productType} coverKey={coverKey} size={56} />
        <View className="flex-1">
          <AppText variant="caption" color="secondary">
            {translate(`productTypes.${productType}`)}
          </AppText>
          <AppText variant="strong">{productTitle}</AppText>
          <AppText variant="detail" color="secondary">
            {translate('purchase.paid', {
              amount: formatKrw(amountKrw),
              date: formatSeoulDate(createdAt, language),
            })}
          </AppText>
        </View>
      </View>
      {children}
    </Card>
  );
}
