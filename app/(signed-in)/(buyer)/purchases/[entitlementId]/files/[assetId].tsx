import { useLocalSearchParams } from 'expo-router';

import { FileQueryScreen } from '@/components/viewer/FileQueryScreen';
import { useTranslation } from '@/contexts/language';
import { usePurchase } from '@/hooks/library/usePurchase';
import { useReadingProgress } from '@/hooks/viewer/useReadingProgress';

export default function PurchasedFileScreen() {
  const { translate } = useTranslation();
  const { entitlementId, assetId } = useLocalSearchParams<{
    entitlementId: string;
    assetId: string;
  }>();
  const purchaseQuery = usePurchase(entitlementId);
  const { entitlement, product } = purchaseQuery.data ?? {};
  const getPositionProps = useReadingProgress(entitlementId, entitlement?.progress);

  return (
    <FileQueryScreen
      query={purchaseQuery}
      fallbackTitle={translate('library.title')}
      file={product?.assets.find(({ id }) => id === assetId)}
      subtitle={product?.title}
      entitlement={entitlement}
      {...getPositionProps(assetId)}
    />
  );
}
