import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsOnline } from '@/contexts/connectivity';
import { useTranslation } from '@/contexts/language';
import type { BillingProductId } from '@/domain/billing';
import type { StoreProductsQuery } from '@/hooks/billing/useStoreProducts';
import type { StoreProduct } from '@/services/BillingService';

import { MessageCard } from './MessageCard';
import { Button } from '../ui/Button';
import { SkeletonGroup } from '../ui/SkeletonBlock';

interface StoreProductsContentProps<ProductId extends BillingProductId> {
  query: StoreProductsQuery<ProductId>;
  skeleton: ReactNode;
  children: (products: StoreProduct<ProductId>[]) => ReactNode;
}

/** Renders `children` only with prices, and otherwise says why there are none. */
export function StoreProductsContent<ProductId extends BillingProductId>(
  props: StoreProductsContentProps<ProductId>,
) {
  const { query, skeleton, children } = props;
  const { products, error, isFetching, retry } = query;
  const { translate, translateError } = useTranslation();
  const isOnline = useIsOnline();

  if (products?.length) return children(products);
  if (!isOnline) {
    return (
      <MessageCard
        icon="cloud-offline-outline"
        tone="warning"
        title={translate('billing.offlineTitle')}
        message={translate('billing.offlineMessage')}
      />
    );
  }
  if (isFetching) {
    // Cancels the screen padding that `SkeletonGroup` adds.
    return (
      <View className="-mx-5 -mt-4">
        <SkeletonGroup>{skeleton}</SkeletonGroup>
      </View>
    );
  }
  return (
    <MessageCard
      icon="bag-outline"
      tone="warning"
      title={translate('billing.unavailableTitle')}
      message={error ? translateError(error) : translate('errors.billing-unavailable')}
    >
      <Button
        isCompact
        variant="secondary"
        icon="refresh"
        label={translate('common.retry')}
        onPress={retry}
        className="mt-3"
      />
    </MessageCard>
  );
}
