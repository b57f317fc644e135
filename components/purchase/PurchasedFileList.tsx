import { router } from 'expo-router';
import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import { formatFileSize } from '@/domain/files';
import type { PublishedProduct } from '@/domain/product';
import { sumFileBytes } from '@/services/downloads/Download';

import { DownloadAllButton } from '../downloads/DownloadAllButton';
import { DownloadRow } from '../downloads/DownloadRow';
import { ProductCover } from '../products/ProductCover';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { CardList } from '../ui/CardList';

interface PurchasedFileListProps {
  entitlementId: string;
  product: PublishedProduct;
}

export function PurchasedFileList({ entitlementId, product }: PurchasedFileListProps) {
  const { translate } = useTranslation();
  const { assets } = product;

  return (
    <CardList
      data={assets}
      keyExtractor={(asset) => asset.id}
      ListHeaderComponent={
        <View className="gap-4 pb-3">
          <ProductCover type={product.type} coverKey={product.coverKey} size="wide" />
          <View className="flex-row items-center gap-3">
            <View className="flex-1">
              <AppText role="heading" variant="heading">
                {translate('library.fileCount', { count: assets.length })}
              </AppText>
              <AppText variant="detail" color="secondary">
                {formatFileSize(sumFileBytes(assets))}
              </AppText>
            </View>
            <DownloadAllButton product={product} />
          </View>
        </View>
      }
      renderItem={({ item: asset }) => (
        <Card isDense>
          <DownloadRow
            file={asset}
            productId={product.id}
            onOpen={() => router.push(`/purchases/${entitlementId}/files/${asset.id}`)}
          />
        </Card>
      )}
    />
  );
}
