import { useLocalSearchParams } from 'expo-router';

import { ReviewActions } from '@/components/review/ReviewActions';
import { ReviewDetails } from '@/components/review/ReviewDetails';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { navigateBack, ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SkeletonRows } from '@/components/ui/SkeletonBlock';
import { useTranslation } from '@/contexts/language';
import { useReviewedProduct } from '@/hooks/review/useReviewQueue';

export default function ProductReviewScreen() {
  const { translate } = useTranslation();
  const { productId } = useLocalSearchParams<{ productId: string }>();
  const productQuery = useReviewedProduct(productId);

  return (
    <Screen>
      <ScreenHeader
        title={translate('review.detailTitle')}
        offlineMessage={translate('review.offline')}
      />
      <QueryContent query={productQuery} skeleton={<SkeletonRows rowCount={2} />}>
        {(product) => (
          <ScrollContent
            footer={<ReviewActions key={product.id} product={product} onDecided={navigateBack} />}
          >
            <ReviewDetails product={product} />
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
