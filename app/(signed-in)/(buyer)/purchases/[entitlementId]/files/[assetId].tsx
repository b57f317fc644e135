import { useLocalSearchParams } from 'expo-router';

import { NotFoundState } from '@/components/ui/NotFoundState';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { PdfDocument } from '@/components/viewer/PdfDocument';
import { PdfSkeleton } from '@/components/viewer/PdfSkeleton';
import { useTranslation } from '@/contexts/language';
import { usePurchase } from '@/hooks/library/usePurchase';

export default function PurchasedFileScreen() {
  const { translate } = useTranslation();
  const { entitlementId, assetId } = useLocalSearchParams<{ entitlementId: string; assetId: string }>();
  const purchaseQuery = usePurchase(entitlementId);
  const asset = purchaseQuery.data?.product?.assets.find(({ id }) => id === assetId);

  return (
    <Screen>
      <ScreenHeader
        title={asset?.fileName ?? translate('library.title')}
        subtitle={purchaseQuery.data?.product?.title}
        offlineMessage={translate('library.offlineMessage')}
      />
      <QueryContent query={purchaseQuery} skeleton={<PdfSkeleton />}>
        {() => (asset ? <PdfDocument file={asset} /> : <NotFoundState />)}
      </QueryContent>
    </Screen>
  );
}
