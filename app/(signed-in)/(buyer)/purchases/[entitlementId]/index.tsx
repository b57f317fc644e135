import { useLocalSearchParams } from 'expo-router';

import { PurchasedFileList } from '@/components/library/PurchasedFileList';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { NotDownloadedState } from '@/components/viewer/NotDownloadedState';
import { PdfDocument } from '@/components/viewer/PdfDocument';
import { PdfSkeleton } from '@/components/viewer/PdfSkeleton';
import { useIsOnline } from '@/contexts/connectivity';
import { useTranslation } from '@/contexts/language';
import { useEntitlements, usePurchasedProduct } from '@/hooks/library/useLibrary';

export default function PurchaseScreen() {
  const { translate } = useTranslation();
  const { entitlementId } = useLocalSearchParams<{ entitlementId: string }>();
  const isOnline = useIsOnline();
  const entitlement = useEntitlements().data?.find((item) => item.id === entitlementId);
  const productQuery = usePurchasedProduct(entitlement?.productId ?? null);

  return (
    <Screen>
      <ScreenHeader
        title={productQuery.data?.title ?? entitlement?.productTitle ?? translate('library.title')}
        subtitle={entitlement?.sellerName}
        offlineMessage={translate('library.offlineMessage')}
      />
      {!isOnline && productQuery.data === undefined ? (
        <NotDownloadedState onRetry={productQuery.retry} />
      ) : (
        <QueryContent query={productQuery} skeleton={<PdfSkeleton />}>
          {(product) => {
            const onlyAsset = product.assets.length === 1 ? product.assets[0] : undefined;
            return onlyAsset ? (
              <PdfDocument file={onlyAsset} />
            ) : (
              <PurchasedFileList entitlementId={entitlementId} product={product} />
            );
          }}
        </QueryContent>
      )}
    </Screen>
  );
}
