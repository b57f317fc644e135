import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import { formatSeoulDateTime } from '@/domain/dates';
import type { Product } from '@/domain/product';

import { AmountText } from '../ui/AmountText';
import { AppText } from '../ui/AppText';
import { StatusBadge } from '../ui/StatusBadge';

interface SubmissionSummaryProps {
  product: Product;
  isHeading?: boolean;
}

export function SubmissionSummary({ product, isHeading = false }: SubmissionSummaryProps) {
  const { language, translate } = useTranslation();
  const { type, sellerHandle, title, priceKrw, submittedAt } = product;
  const detailVariant = isHeading ? 'detail' : 'caption';

  return (
    <View className={isHeading ? 'gap-1' : 'flex-1 gap-0.5'}>
      <View className="flex-row items-center gap-2">
        <AppText
          variant={detailVariant}
          color="secondary"
          numberOfLines={isHeading ? undefined : 1}
          className="shrink"
        >
          {translate(`productTypes.${type}`)}
          {sellerHandle && ` · @${sellerHandle}`}
        </AppText>
        {product.hasPublishedCopy && <StatusBadge tone="info" label={translate('review.update')} />}
      </View>
      <AppText role={isHeading ? 'heading' : undefined} variant={isHeading ? 'title' : 'row'}>
        {title}
      </AppText>
      {priceKrw !== null && (
        <AmountText amountKrw={priceKrw} variant={isHeading ? 'total' : 'strong'} />
      )}
      {submittedAt && (
        <AppText variant={detailVariant} color="secondary">
          {translate('review.submittedAt', { time: formatSeoulDateTime(submittedAt, language) })}
        </AppText>
      )}
    </View>
  );
}
