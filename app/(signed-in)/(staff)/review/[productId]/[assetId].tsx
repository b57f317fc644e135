import { useLocalSearchParams } from 'expo-router';

import { NotFoundState } from '@/components/ui/NotFoundState';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { PdfDocument } from '@/components/viewer/PdfDocument';
import { PdfSkeleton } from '@/components/viewer/PdfSkeleton';
import { useTranslation } from '@/contexts/language';
import { useReviewedProduct } from '@/hooks/review/useReviewQueue';

export default function ReviewedFileScreen() {
  const { translate } = useTranslation();
  const { productId, assetId } = useLocalSearchParams<{ productId: string; assetId: string }>();
  const productQuery = useReviewedProduct(productId);
  const file = productQuery.data?.assets.find(({ id }) => id === assetId);

  return (
    <Screen>
      <ScreenHeader
        title={file?.fileName ?? translate('review.files')}
        subtitle={productQuery.data?.title}
      />
      <QueryContent query={productQuery} skeleton={<PdfSkeleton />}>
        {() => (file ? <PdfDocument file={file} /> : <NotFoundState />)}
      </QueryContent>
    </Screen>
  );
}
