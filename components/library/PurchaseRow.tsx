import { router } from 'expo-router';
import { View } from 'react-native';

import type { Entitlement } from '@/domain/order';
import { useCachedProduct } from '@/hooks/library/useLibrary';

import { DownloadStatus } from './DownloadStatus';
import { ProductCover } from '../products/ProductCover';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';

export function PurchaseRow({ entitlement }: { entitlement: Entitlement }) {
  const { productId, productType, productTitle, coverKey, sellerName } = entitlement;
  const product = useCachedProduct(productId);

  return (
    <Card
      isDense
      onPress={() => router.push(`/purchases/${entitlement.id}`)}
      className="flex-row items-center gap-3"
    >
      <ProductCover type={productType} coverKey={coverKey} size={56} />
      <View className="flex-1">
        <AppText variant="row" numberOfLines={2}>
          {product?.title ?? productTitle}
        </AppText>
        <AppText variant="detail" color="secondary" numberOfLines={1}>
          {sellerName}
        </AppText>
      </View>
      <DownloadStatus storageKeys={product?.assetKeys ?? []} />
    </Card>
  );
}
