import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import type { Product } from '@/domain/product';

import { ProductCover } from '../../products/ProductCover';
import { AppText } from '../../ui/AppText';
import { IconRow } from '../../ui/IconRow';

interface ProductOptionProps extends PropsWithChildren {
  /** `null` for all products. */
  product: Pick<Product, 'type' | 'title' | 'coverKey'> | null;
}

/** What a discount applies to, with `children` at the right. */
export function ProductOption({ product, children }: ProductOptionProps) {
  const { translate } = useTranslation();
  if (!product) {
    return (
      <IconRow
        icon="albums-outline"
        tone="accent"
        title={translate('discounts.allProducts')}
        detail={translate('discounts.allProductsDetail')}
      >
        {children}
      </IconRow>
    );
  }
  return (
    <View className="flex-row items-center gap-3">
      <ProductCover type={product.type} coverKey={product.coverKey} size={40} />
      <View className="flex-1">
        <AppText variant="row" numberOfLines={2}>
          {product.title}
        </AppText>
        <AppText variant="detail" color="secondary">
          {translate(`productTypes.${product.type}`)}
        </AppText>
      </View>
      {children}
    </View>
  );
}
