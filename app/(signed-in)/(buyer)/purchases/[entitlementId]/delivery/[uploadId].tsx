import { useLocalSearchParams } from 'expo-router';

import { FileQueryScreen } from '@/components/viewer/FileQueryScreen';
import { useTranslation } from '@/contexts/language';
import { findFileByUploadId } from '@/domain/library';
import { usePurchase } from '@/hooks/library/usePurchase';

export default function DeliveredFileScreen() {
  const { translate } = useTranslation();
  const { entitlementId, uploadId } = useLocalSearchParams<{
    entitlementId: string;
    uploadId: string;
  }>();
  const purchaseQuery = usePurchase(entitlementId);
  const entitlement = purchaseQuery.data?.entitlement;

  return (
    <FileQueryScreen
      query={purchaseQuery}
      fallbackTitle={translate('library.title')}
      file={findFileByUploadId(entitlement?.delivery?.files, uploadId)}
      subtitle={entitlement?.productTitle}
      entitlement={entitlement}
    />
  );
}
