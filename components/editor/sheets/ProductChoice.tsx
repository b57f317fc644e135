import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import type { Product } from '@/domain/product';
import { isProductPublic } from '@/domain/productStatus';
import { formatProductPrice } from '@/i18n/formatProductPrice';

import { ProductCover } from '../../products/ProductCover';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { StatusBadge } from '../../ui/StatusBadge';

interface ProductChoiceProps {
  product: Product;
  isOnPage: boolean;
  onPress: () => void;
}

export function ProductChoice({ product, isOnPage, onPress }: ProductChoiceProps) {
  const { translate } = useTranslation();
  const { type, title, priceKrw, coverKey } = product;

  return (
    <Card isDense onPress={onPress} className="flex-row items-center gap-3">
      <ProductCover type={type} coverKey={coverKey} size={48} />
      <View className="flex-1 gap-0.5">
        <AppText variant="row" numberOfLines={2}>
          {title || translate('editor.untitledProduct')}
        </AppText>
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <AppText variant="detail" color="secondary">
            {priceKrw === null
              ? translate(`productTypes.${type}`)
              : formatProductPrice(translate, type, priceKrw)}
          </AppText>
          {isOnPage && <StatusBadge tone="accent" label={translate('editor.onPage')} />}
          {!isOnPage && !isProductPublic(product) && (
            <StatusBadge tone="warning" label={translate('editor.notPublic')} />
          )}
        </View>
      </View>
      {isOnPage ? (
        <Icon name="chevron-forward" size={16} color="secondary" />
      ) : (
        <Icon name="add-circle" size={26} color="accent" />
      )}
    </Card>
  );
}
