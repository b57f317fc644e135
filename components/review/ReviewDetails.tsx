import { router } from 'expo-router';

import { useTranslation } from '@/contexts/language';
import { formatFileSize } from '@/domain/files';
import type { Product } from '@/domain/product';

import { SubmissionSummary } from './SubmissionSummary';
import { ProductCover } from '../products/ProductCover';
import { RichTextView } from '../rich-text/RichTextView';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconRow } from '../ui/IconRow';
import { SectionTitle } from '../ui/SectionTitle';

/** Everything that a buyer of `product` would see and receive. */
export function ReviewDetails({ product }: { product: Product }) {
  const { translate } = useTranslation();

  function openAsset(assetId: string) {
    router.push({
      pathname: '/review/[productId]/[assetId]',
      params: { productId: product.id, assetId },
    });
  }

  return (
    <>
      <ProductCover type={product.type} coverKey={product.coverKey} size="wide" />
      <SubmissionSummary isHeading product={product} />
      <SectionTitle title={translate('review.files')} />
      {product.assets.map((asset) => (
        <Card key={asset.id} isDense onPress={() => openAsset(asset.id)}>
          <IconRow
            icon="document-text-outline"
            tone="info"
            title={asset.fileName}
            detail={formatFileSize(asset.bytes)}
          >
            <Icon name="chevron-forward" size={18} color="secondary" />
          </IconRow>
        </Card>
      ))}
      <SectionTitle title={translate('review.description')} />
      <Card>
        {product.descriptionHtml === '' ? (
          <AppText color="secondary">{translate('review.noDescription')}</AppText>
        ) : (
          <RichTextView
            html={product.descriptionHtml}
            accessibilityLabel={translate('review.description')}
          />
        )}
      </Card>
    </>
  );
}
