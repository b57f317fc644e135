import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import type { PageTheme } from '@/domain/pageThemes';
import type { Product } from '@/domain/product';
import { formatProductPrice } from '@/i18n/formatProductPrice';

import { AppText } from '../../ui/AppText';

interface ProductBlockPriceProps {
  product: Product;
  theme: PageTheme;
  /** A large card draws its price as a button. */
  isFilled: boolean;
}

export function ProductBlockPrice({ product, theme, isFilled }: ProductBlockPriceProps) {
  const { translate } = useTranslation();
  if (product.priceKrw === null) return null;

  return (
    <View
      className={isFilled ? 'rounded-input px-3.5 py-2.5' : ''}
      style={{ backgroundColor: isFilled ? theme.accent : undefined }}
    >
      <AppText variant="strong" style={{ color: isFilled ? theme.onAccent : theme.accent }}>
        {formatProductPrice(translate, product.type, product.priceKrw)}
      </AppText>
    </View>
  );
}
