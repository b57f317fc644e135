import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import type { Product } from '@/domain/product';
import { useProductsWithApproval } from '@/hooks/discounts/useProductsWithApproval';

import { ProductOption } from './ProductOption';
import { Button } from '../../ui/Button';
import { FailureNotice } from '../../ui/FailureNotice';
import { Icon } from '../../ui/Icon';
import { ModalSheet } from '../../ui/ModalSheet';
import { ScalePressable } from '../../ui/ScalePressable';
import { SkeletonRows } from '../../ui/SkeletonBlock';

interface ProductSheetProps {
  selectedId: string | null;
  onSelect: (productId: string | null) => void;
  onClose: () => void;
}

export function ProductSheet({ selectedId, onSelect, onClose }: ProductSheetProps) {
  const { translate } = useTranslation();
  const { data, error, retry, loadMore } = useProductsWithApproval();

  function renderOption(product: Product | null) {
    const productId = product?.id ?? null;
    const isSelected = productId === selectedId;
    return (
      <ScalePressable
        key={productId}
        role="radio"
        aria-checked={isSelected}
        onPress={() => onSelect(productId)}
        className="py-1.5"
      >
        <ProductOption product={product}>
          <Icon
            name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
            size={24}
            color={isSelected ? 'accent' : 'secondary'}
          />
        </ProductOption>
      </ScalePressable>
    );
  }

  return (
    <ModalSheet
      title={translate('discounts.product')}
      message={translate('discounts.productsHint')}
      onClose={onClose}
    >
      <View role="radiogroup" aria-label={translate('discounts.product')}>
        {[null, ...(data?.items ?? [])].map(renderOption)}
      </View>
      {!data && !error && <SkeletonRows rowCount={2} />}
      {(!data || data.hasMore) && <FailureNotice error={error} onRetry={retry} />}
      {data?.hasMore && (
        <Button
          variant="secondary"
          label={translate('discounts.moreProducts')}
          onPress={loadMore}
        />
      )}
      <Button variant="on-tint" label={translate('common.cancel')} onPress={onClose} />
    </ModalSheet>
  );
}
