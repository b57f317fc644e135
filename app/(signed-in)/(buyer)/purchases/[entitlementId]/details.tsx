import { useLocalSearchParams } from 'expo-router';

import { MissingPurchase } from '@/components/purchase/MissingPurchase';
import { PurchaseDetails } from '@/components/purchase/PurchaseDetails';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SkeletonRows } from '@/components/ui/SkeletonBlock';
import { useTranslation } from '@/contexts/language';
import { useEntitlement } from '@/hooks/library/usePurchase';

export default function PurchaseDetailsScreen() {
  const { translate } = useTranslation();
  const { entitlementId } = useLocalSearchParams<{ entitlementId: string }>();
  const entitlementQuery = useEntitlement(entitlementId);

  return (
    <Screen>
      <ScreenHeader
        title={translate('purchase.details')}
        subtitle={entitlementQuery.data?.sellerName}
      />
      <QueryContent
        query={entitlementQuery}
        skeleton={<SkeletonRows rowCount={2} />}
        missing={<MissingPurchase entitlementId={entitlementId} />}
      >
        {(entitlement) => <PurchaseDetails key={entitlement.id} entitlement={entitlement} />}
      </QueryContent>
    </Screen>
  );
}
