import { useState } from 'react';
import { View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { useTranslation } from '@/contexts/language';
import { useProduct } from '@/hooks/products/useProducts';

import { ProductOption } from './ProductOption';
import { ProductSheet } from './ProductSheet';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { IconRow } from '../../ui/IconRow';
import { ScalePressable } from '../../ui/ScalePressable';
import { useFormField } from '../../ui/useAppForm';

function Chevron() {
  return <Icon name="chevron-down" color="secondary" />;
}

function SelectedProduct({ productId }: { productId: string }) {
  const { translate } = useTranslation();
  const product = useProduct(productId).data;
  return product ? (
    <ProductOption product={product}>
      <Chevron />
    </ProductOption>
  ) : (
    <IconRow
      icon="cube-outline"
      tone="neutral"
      title={translate('discounts.oneProduct')}
      detail={translate('discounts.productUnavailable')}
    >
      <Chevron />
    </IconRow>
  );
}

export function ProductField() {
  const { translate } = useTranslation();
  const { value: productId, setValue } = useFormField<string | null>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openSheet() {
    void KeyboardController.dismiss();
    setIsSheetOpen(true);
  }

  function selectProduct(selectedId: string | null) {
    setValue(selectedId);
    setIsSheetOpen(false);
  }

  return (
    <View className="gap-2">
      <AppText variant="label" color="secondary">
        {translate('discounts.product')}
      </AppText>
      <ScalePressable
        onPress={openSheet}
        className="rounded-input border border-border bg-card py-2.5 pl-2.5 pr-4"
      >
        {productId === null ? (
          <ProductOption product={null}>
            <Chevron />
          </ProductOption>
        ) : (
          <SelectedProduct productId={productId} />
        )}
      </ScalePressable>
      {isSheetOpen && (
        <ProductSheet
          selectedId={productId}
          onSelect={selectProduct}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}
