import { useTranslation } from '@/contexts/language';
import type { Product } from '@/domain/product';
import { formatProductPrice } from '@/i18n/formatProductPrice';

import { AppText } from '../ui/AppText';

interface ProductPriceProps {
  product: Product;
  variant?: 'strong' | 'total';
}

export function ProductPrice({ product, variant = 'strong' }: ProductPriceProps) {
  const { translate } = useTranslation();
  if (product.priceKrw === null) {
    return <AppText color="secondary">{translate('products.noPrice')}</AppText>;
  }
  return (
    <AppText variant={variant} style={{ fontVariant: ['tabular-nums'] }}>
      {formatProductPrice(translate, product.type, product.priceKrw)}
    </AppText>
  );
}
