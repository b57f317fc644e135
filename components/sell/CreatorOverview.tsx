import { useEffect } from 'react';
import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import type { Page } from '@/domain/page';
import { useBadge } from '@/hooks/notifications/useBadge';
import { usePushPermissionRequest } from '@/hooks/notifications/usePushPermission';
import { useProductCounts } from '@/hooks/products/useProductCounts';

import { LatestOrders } from './LatestOrders';
import { OverviewTile } from './OverviewTile';
import { PageCard } from './PageCard';
import { SalesSummary } from './SalesSummary';
import { AdCreditTile } from '../billing/AdCreditTile';
import { PlanTile } from '../billing/PlanTile';
import { DiscountsTile } from '../discounts/DiscountsTile';
import { InquiriesTile } from '../inquiries/InquiriesTile';
import { OrdersTile } from '../orders/OrdersTile';
import { SettlementsTile } from '../settlements/SettlementsTile';

export function CreatorOverview({ page }: { page: Page }) {
  const { translate } = useTranslation();
  const productCounts = useProductCounts();
  const newResultCount = useBadge('reviews').count ?? 0;
  const hasSubmittedProducts =
    productCounts && productCounts.approvedCount + productCounts.inReviewCount > 0;
  const requestPermission = usePushPermissionRequest();

  // A submission also asks, but a creator on a new phone may never make another.
  useEffect(() => {
    if (hasSubmittedProducts) requestPermission();
  }, [hasSubmittedProducts, requestPermission]);

  return (
    <>
      <PageCard page={page} />
      <SalesSummary page={page} />
      <View className="flex-row flex-wrap gap-3">
        <OverviewTile
          href="/products"
          icon="cube-outline"
          tone="accent"
          title={translate('sell.products')}
          detail={
            hasSubmittedProducts
              ? translate('sell.productCounts', productCounts)
              : translate('sell.productsDetail')
          }
          note={
            newResultCount > 0
              ? translate('sell.newReviewResults', { count: newResultCount })
              : undefined
          }
          badgeCount={newResultCount}
        />
        <OrdersTile />
        <InquiriesTile />
        <SettlementsTile />
        <OverviewTile
          href="/insights"
          icon="stats-chart-outline"
          tone="accent"
          title={translate('insights.title')}
          detail={translate('insights.tileDetail')}
        />
        <DiscountsTile />
        <PlanTile />
        <AdCreditTile />
      </View>
      <LatestOrders />
    </>
  );
}
