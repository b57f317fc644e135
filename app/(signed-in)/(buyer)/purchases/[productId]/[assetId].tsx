import { useLocalSearchParams } from 'expo-router';

import { NotFoundState } from '@/components/ui/NotFoundState';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { PdfDocument } from '@/components/viewer/PdfDocument';
import { PdfSkeleton } from '@/components/viewer/PdfSkeleton';
import { useTranslation } from '@/contexts/language';
import { usePurchasedProduct } from '@/hooks/library/useLibrary';

export default function PurchasedFileScreen() {
  const { translate } = useTranslation();
  const { productId, assetId } = useLocalSearchParams<{ productId: string; assetId: string }>();
  const productQuery = usePurchasedProduct(productId);
  const asset = productQuery.data?.assets.find(({ id }) => id === assetId);

  return (
    <Screen>
      <ScreenHeader
        title={asset?.fileName ?? translate('library.title')}
        subtitle={productQuery.data?.title}
        offlineMessage={translate('library.offlineMessage')}
      />
      <QueryContent query={productQuery} skeleton={<PdfSkeleton />}>
        {() => (asset ? <PdfDocument file={asset} /> : <NotFoundState />)}
      </QueryContent>
    </Screen>
  );
}
