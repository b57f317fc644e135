import { router } from 'expo-router';

import { useTranslation } from '@/contexts/language';
import { isProductPublic } from '@/domain/productStatus';
import { useProduct } from '@/hooks/products/useProducts';

import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { FailureNotice } from '../../ui/FailureNotice';
import { Notice } from '../../ui/Notice';
import { SkeletonBlock } from '../../ui/SkeletonBlock';

export function ProductBlockSettings({ productId }: { productId: string }) {
  const { translate } = useTranslation();
  const { data: product, error, retry } = useProduct(productId);

  if (product === null) {
    return <Notice tone="warning" message={translate('editor.productMissing')} />;
  }
  if (product === undefined) {
    if (error) return <FailureNotice error={error} onRetry={retry} />;
    return <SkeletonBlock className="h-24 rounded-input" />;
  }
  return (
    <>
      {!isProductPublic(product) && (
        <Notice
          tone="warning"
          icon="eye-off"
          message={translate(
            product.isHidden ? 'editor.hiddenProductReason' : 'editor.notApprovedReason',
          )}
        />
      )}
      <AppText variant="detail" color="secondary">
        {translate('editor.productSource')}
      </AppText>
      <Button
        variant="secondary"
        icon="create-outline"
        label={translate('editor.editProduct')}
        onPress={() => router.push(`/products/${productId}`)}
      />
    </>
  );
}
