import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import type { ProductInsight } from '@/domain/insights';
import { formatCount, formatPercent } from '@/i18n/formatInsights';

import { ProductCover } from '../products/ProductCover';
import { AppText } from '../ui/AppText';

export function ProductConversionRow({ product }: { product: ProductInsight }) {
  const { translate } = useTranslation();
  const { viewCount, orderCount, renewalCount, conversionRate } = product;
  const title = product.title || translate('editor.untitledProduct');
  const detail = [
    formatCount(translate, 'views', viewCount),
    formatCount(translate, 'orders', orderCount - renewalCount),
    ...(renewalCount > 0 ? [formatCount(translate, 'renewals', renewalCount)] : []),
  ].join(' · ');
  const percent = conversionRate === null ? null : formatPercent(conversionRate);

  return (
    <View
      accessible
      role="listitem"
      aria-label={`${title}, ${detail}, ${percent ?? translate('insights.noConversion')}`}
      className="flex-row items-center gap-3"
    >
      <ProductCover type={product.type} coverKey={product.coverKey} size={44} />
      <View className="flex-1">
        <AppText variant="label" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="caption" color="secondary">
          {detail}
        </AppText>
      </View>
      <AppText variant="strong" color={conversionRate ? 'accent' : 'secondary'}>
        {percent ?? '–'}
      </AppText>
    </View>
  );
}
