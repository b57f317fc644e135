import { useLocalSearchParams } from 'expo-router';

import { LecturePlayer } from '@/components/lecture/LecturePlayer';
import { LectureSkeleton } from '@/components/lecture/LectureSkeleton';
import { MissingPurchase } from '@/components/purchase/MissingPurchase';
import { PurchaseHeaderActions } from '@/components/purchase/PurchaseHeaderActions';
import { NotFoundState } from '@/components/ui/NotFoundState';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useTranslation } from '@/contexts/language';
import { usePurchase } from '@/hooks/library/usePurchase';

export default function LectureScreen() {
  const { entitlementId, assetId } = useLocalSearchParams<{
    entitlementId: string;
    assetId?: string;
  }>();
  const { translate } = useTranslation();
  const query = usePurchase(entitlementId);

  return (
    <Screen>
      <ScreenHeader
        title={query.data?.product?.title ?? translate('lecture.title')}
        subtitle={query.data?.entitlement.sellerName}
        actions={query.data && <PurchaseHeaderActions entitlement={query.data.entitlement} />}
        offlineMessage={translate('lecture.offlineBar')}
      />
      <QueryContent
        query={query}
        skeleton={<LectureSkeleton />}
        missing={<MissingPurchase entitlementId={entitlementId} />}
      >
        {({ entitlement, product }) =>
          product?.type === 'lecture' ? (
            <LecturePlayer
              key={entitlement.id}
              entitlement={entitlement}
              product={product}
              initialAssetId={assetId}
            />
          ) : (
            <NotFoundState />
          )
        }
      </QueryContent>
    </Screen>
  );
}
