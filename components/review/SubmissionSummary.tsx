import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import { formatSeoulDateTime } from '@/domain/dates';
import type { Product } from '@/domain/product';

import { WaitingTime } from './WaitingTime';
import { ProductPrice } from '../products/ProductPrice';
import { AppText } from '../ui/AppText';
import { StatusBadge } from '../ui/StatusBadge';

interface SubmissionSummaryProps {
  product: Product;
  isHeading?: boolean;
}

export function SubmissionSummary({ product, isHeading = false }: SubmissionSummaryProps) {
  const { language, translate } = useTranslation();
  const { type, sellerHandle, title, submittedAt, hasPublishedCopy } = product;

  return (
    <View className={isHeading ? 'gap-1' : 'flex-1 gap-0.5'}>
      <View className="flex-row items-center gap-2">
        <AppText
          variant={isHeading ? 'detail' : 'caption'}
          color="secondary"
          numberOfLines={isHeading ? undefined : 1}
          className="flex-1"
        >
          {translate(`productTypes.${type}`)}
          {sellerHandle && ` · @${sellerHandle}`}
        </AppText>
        <StatusBadge
          tone={hasPublishedCopy ? 'info' : 'accent'}
          label={translate(hasPublishedCopy ? 'review.revision' : 'review.newProduct')}
        />
      </View>
      <AppText role={isHeading ? 'heading' : undefined} variant={isHeading ? 'title' : 'row'}>
        {title}
      </AppText>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <ProductPrice product={product} variant={isHeading ? 'total' : 'strong'} />
        {submittedAt && product.status === 'in_review' && <WaitingTime since={submittedAt} />}
      </View>
      {isHeading && submittedAt && (
        <AppText variant="detail" color="secondary">
          {translate('review.submittedAt', { time: formatSeoulDateTime(submittedAt, language) })}
        </AppText>
      )}
    </View>
  );
}
