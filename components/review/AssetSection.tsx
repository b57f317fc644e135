import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import { formatFileSize } from '@/domain/files';
import { formatDuration } from '@/domain/formatDuration';
import type { Asset, Product } from '@/domain/product';
import { getAssetName, hasOpenRevision, type ProductChange } from '@/domain/productChanges';
import { useProductChanges } from '@/hooks/products/useProductChanges';

import { ExpandableRows } from './ExpandableRows';
import { ReviewedFileRow } from './ReviewedFileRow';
import { Card } from '../ui/Card';
import { SectionTitle } from '../ui/SectionTitle';
import { StatusBadge } from '../ui/StatusBadge';

function formatAssetDetail({ durationSec, bytes, title, fileName }: Asset): string {
  const duration = durationSec === null ? '' : formatDuration(durationSec);
  return [duration, formatFileSize(bytes), title && fileName].filter(Boolean).join(' · ');
}

function AssetRows({ product, changes = [] }: { product: Product; changes?: ProductChange[] }) {
  const { translate } = useTranslation();

  function renderAsset(asset: Asset, index: number) {
    const change = changes.find((item) => 'asset' in item && item.asset.id === asset.id);
    const number = product.type === 'lecture' ? `${index + 1}. ` : '';
    return (
      <Card key={asset.id} isDense>
        <ReviewedFileRow
          productId={product.id}
          file={asset}
          title={number + getAssetName(asset)}
          detail={formatAssetDetail(asset)}
        >
          {(change ?? asset.isSample) && (
            <View className="flex-row flex-wrap gap-1 pl-[52px]">
              {change?.kind === 'added' && (
                <StatusBadge tone="accent" label={translate('products.added')} />
              )}
              {change?.kind === 'renamed' && (
                <StatusBadge tone="info" label={translate('products.renamed')} />
              )}
              {asset.isSample && (
                <StatusBadge tone="warning" label={translate('products.sample')} />
              )}
            </View>
          )}
        </ReviewedFileRow>
      </Card>
    );
  }

  return <ExpandableRows items={product.assets} renderRow={renderAsset} />;
}

function RevisedAssetRows({ product }: { product: Product }) {
  return <AssetRows product={product} changes={useProductChanges(product).data} />;
}

export function AssetSection({ product }: { product: Product }) {
  const { translate } = useTranslation();

  return (
    <>
      <SectionTitle
        title={translate(product.type === 'lecture' ? 'review.lessons' : 'review.files')}
      />
      {hasOpenRevision(product) ? (
        <RevisedAssetRows product={product} />
      ) : (
        <AssetRows product={product} />
      )}
    </>
  );
}
