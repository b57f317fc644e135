import { useLocalSearchParams } from 'expo-router';

import { FileQueryScreen } from '@/components/viewer/FileQueryScreen';
import { useTranslation } from '@/contexts/language';
import { useProgressSave } from '@/hooks/library/useProgressSave';
import { usePurchase } from '@/hooks/library/usePurchase';

export default function PurchasedFileScreen() {
  const { translate } = useTranslation();
  const { entitlementId, assetId } = useLocalSearchParams<{
    entitlementId: string;
    assetId: string;
  }>();
  const purchaseQuery = usePurchase(entitlementId);
  const saveProgress = useProgressSave(entitlementId);
  const { entitlement, product } = purchaseQuery.data ?? {};

  return (
    <FileQueryScreen
      query={purchaseQuery}
      fallbackTitle={translate('library.title')}
      file={product?.assets.find(({ id }) => id === assetId)}
      subtitle={product?.title}
      initialPosition={entitlement?.progress[assetId]}
      onPositionChange={(position) => saveProgress(assetId, position)}
    />
  );
}
