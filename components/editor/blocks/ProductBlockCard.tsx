import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import type { ProductBlock } from '@/domain/block';
import type { PageTheme } from '@/domain/pageThemes';
import { isProductPublic } from '@/domain/productStatus';
import { useProduct } from '@/hooks/products/useProducts';
import type { MessageKey } from '@/i18n/createTranslator';

import { BlockBadges } from './BlockBadges';
import { BlockCard } from './BlockCard';
import { ProductCover } from '../../products/ProductCover';
import { AmountText } from '../../ui/AmountText';
import { AppText } from '../../ui/AppText';
import { StatusBadge } from '../../ui/StatusBadge';

const COVER_SIZE = 76;

function getPlaceholderKey({ data, error }: ReturnType<typeof useProduct>): MessageKey {
  if (data === null) return 'editor.productMissing';
  return error ? 'editor.productUnavailable' : 'common.loading';
}

export function ProductBlockCard({ block, theme }: { block: ProductBlock; theme: PageTheme }) {
  const { translate } = useTranslation();
  const productQuery = useProduct(block.productId);
  const product = productQuery.data;

  return (
    <BlockCard theme={theme} isVisible={block.visible}>
      {product ? (
        <ProductCover type={product.type} coverKey={product.coverKey} size={COVER_SIZE} />
      ) : (
        <View
          className="rounded-tile"
          style={{ width: COVER_SIZE, height: COVER_SIZE, backgroundColor: theme.accentTint }}
        />
      )}
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-1.5 gap-y-1">
          <AppText variant="detail" className="shrink grow" style={{ color: theme.secondaryText }}>
            {translate(product ? `productTypes.${product.type}` : getPlaceholderKey(productQuery))}
          </AppText>
          {product && !isProductPublic(product) && (
            <StatusBadge tone="warning" label={translate('editor.notPublic')} />
          )}
          <BlockBadges block={block} />
        </View>
        {product && (
          <AppText variant="row" style={{ color: theme.text }}>
            {product.title || translate('editor.untitledProduct')}
          </AppText>
        )}
        {product && product.priceKrw !== null && (
          <AmountText amountKrw={product.priceKrw} style={{ color: theme.accent }} />
        )}
      </View>
    </BlockCard>
  );
}
