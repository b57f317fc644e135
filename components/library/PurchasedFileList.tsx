import { router } from 'expo-router';
import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import { formatFileSize } from '@/domain/files';
import type { PublishedProduct } from '@/domain/product';

import { DownloadStatus } from './DownloadStatus';
import { ProductCover } from '../products/ProductCover';
import { Card } from '../ui/Card';
import { CardList } from '../ui/CardList';
import { IconRow } from '../ui/IconRow';
import { SectionTitle } from '../ui/SectionTitle';

export function PurchasedFileList({
  entitlementId,
  product,
}: {
  entitlementId: string;
  product: PublishedProduct;
}) {
  const { translate } = useTranslation();

  function openAsset(assetId: string) {
    router.push({
      pathname: '/purchases/[entitlementId]/files/[assetId]',
      params: { entitlementId, assetId },
    });
  }

  return (
    <CardList
      data={product.assets}
      keyExtractor={(asset) => asset.id}
      ListHeaderComponent={
        <View className="gap-3 pb-3">
          <ProductCover type={product.type} coverKey={product.coverKey} size="wide" />
          <SectionTitle title={translate('library.fileCount', { count: product.assets.length })} />
        </View>
      }
      renderItem={({ item: asset }) => (
        <Card isDense onPress={() => openAsset(asset.id)}>
          <IconRow
            icon="document-text-outline"
            tone="info"
            title={asset.fileName}
            detail={formatFileSize(asset.bytes)}
          >
            <DownloadStatus storageKeys={[asset.storageKey]} />
          </IconRow>
        </Card>
      )}
    />
  );
}
