import { router } from 'expo-router';

import { useTranslation } from '@/contexts/language';
import type { ProductBlock } from '@/domain/block';
import { isProductPublic } from '@/domain/productStatus';
import { useProduct } from '@/hooks/products/useProducts';

import { CardSizePicker } from './CardSizePicker';
import { SheetRow } from './SheetRow';
import { TakedownNotice } from '../../moderation/TakedownNotice';
import { FailureNotice } from '../../ui/FailureNotice';
import { Notice } from '../../ui/Notice';
import { SkeletonBlock } from '../../ui/SkeletonBlock';

export function ProductBlockSettings({ block }: { block: ProductBlock }) {
  const { translate } = useTranslation();
  const { data: product, error, retry } = useProduct(block.productId);

  if (product === null) {
    return <Notice tone="warning" message={translate('editor.productMissing')} />;
  }
  if (product === undefined) {
    if (error) return <FailureNotice error={error} onRetry={retry} />;
    return <SkeletonBlock className="h-24 rounded-input" />;
  }
  return (
    <>
      {product.takedownReason !== null && (
        <TakedownNotice kind="product" reason={product.takedownReason} />
      )}
      {product.takedownReason === null && !isProductPublic(product) && (
        <Notice
          tone="warning"
          icon="eye-off"
          message={translate(
            product.isHidden ? 'editor.hiddenProductReason' : 'editor.notApprovedReason',
          )}
        />
      )}
      {isProductPublic(product) && product.reviewState !== 'approved' && (
        <Notice tone="info" message={translate('editor.unapprovedChangesReason')} />
      )}
      <CardSizePicker block={block} />
      <SheetRow
        icon="create-outline"
        label={translate('editor.editProduct')}
        value={translate('editor.productSource')}
        onPress={() => router.push(`/products/${block.productId}`)}
      />
    </>
  );
}
