import { Redirect, useLocalSearchParams } from 'expo-router';

import { MissingPurchase } from '@/components/purchase/MissingPurchase';
import { PurchaseContent } from '@/components/purchase/PurchaseContent';
import { PurchaseHeaderActions } from '@/components/purchase/PurchaseHeaderActions';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { FileScreen } from '@/components/viewer/FileScreen';
import { NotDownloadedState } from '@/components/viewer/NotDownloadedState';
import { useIsOnline } from '@/contexts/connectivity';
import { useTranslation } from '@/contexts/language';
import { useEntitlement, usePurchase } from '@/hooks/library/usePurchase';
import { useMarkPurchaseNotificationsRead } from '@/hooks/notifications/usePurchaseNotifications';
import { useReadingProgress } from '@/hooks/viewer/useReadingProgress';

export default function PurchaseScreen() {
  const { translate } = useTranslation();
  const { entitlementId } = useLocalSearchParams<{ entitlementId: string }>();
  const isOnline = useIsOnline();
  const purchaseQuery = usePurchase(entitlementId);
  const getPositionProps = useReadingProgress(
    entitlementId,
    purchaseQuery.data?.entitlement.progress,
  );
  // Known before the product is.
  const entitlement = useEntitlement(entitlementId).data;
  const product = purchaseQuery.data?.product;
  const onlyAsset = product?.assets.length === 1 ? product.assets[0] : undefined;
  useMarkPurchaseNotificationsRead(entitlementId);

  if (entitlement?.productType === 'lecture') {
    return <Redirect href={`/purchases/${entitlementId}/lecture`} />;
  }
  if (entitlement && product && onlyAsset) {
    return (
      <FileScreen
        file={onlyAsset}
        subtitle={product.title}
        entitlement={entitlement}
        {...getPositionProps(onlyAsset.id)}
      />
    );
  }
  return (
    <Screen>
      <ScreenHeader
        title={product?.title ?? entitlement?.productTitle ?? translate('library.title')}
        subtitle={entitlement?.sellerName}
        actions={entitlement && <PurchaseHeaderActions entitlement={entitlement} />}
        offlineMessage={translate('library.offlineMessage')}
      />
      {!isOnline && entitlement && purchaseQuery.data === undefined ? (
        <NotDownloadedState onRetry={purchaseQuery.retry} />
      ) : (
        <QueryContent
          query={purchaseQuery}
          missing={<MissingPurchase entitlementId={entitlementId} />}
        >
          {(purchase) => <PurchaseContent {...purchase} />}
        </QueryContent>
      )}
    </Screen>
  );
}
