import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import type { ProductBlock } from '@/domain/block';
import { countLessons } from '@/domain/countLessons';
import type { PageTheme } from '@/domain/pageThemes';
import { isProductPublic } from '@/domain/productStatus';
import { useProduct } from '@/hooks/products/useProducts';
import type { Translate } from '@/i18n/createTranslator';

import { BlockBadges } from './BlockBadges';
import { BlockCard } from './BlockCard';
import { ProductBlockPrice } from './ProductBlockPrice';
import { TapCount } from './TapCount';
import { ProductCover } from '../../products/ProductCover';
import { AppText } from '../../ui/AppText';
import { StatusBadge } from '../../ui/StatusBadge';
import { getProductAbsenceKey } from '../getProductAbsenceKey';

const THUMBNAIL_SIZE = 76;

/** Returns the line above the title, which explains the absence of a product that has no data. */
function formatDetail(translate: Translate, productQuery: ReturnType<typeof useProduct>) {
  const { data } = productQuery;
  if (!data) return translate(getProductAbsenceKey(productQuery));
  const typeName = translate(`productTypes.${data.type}`);
  const count = countLessons(data);
  return count > 0 ? `${typeName} · ${translate('editor.lessonCount', { count })}` : typeName;
}

export function ProductBlockCard({ block, theme }: { block: ProductBlock; theme: PageTheme }) {
  const { translate } = useTranslation();
  const productQuery = useProduct(block.productId);
  const product = productQuery.data;
  const isLarge = block.cardSize === 'large';
  const price = product && <ProductBlockPrice product={product} theme={theme} isFilled={isLarge} />;
  const cover = product ? (
    <ProductCover
      type={product.type}
      coverKey={product.coverKey}
      size={isLarge ? 'banner' : THUMBNAIL_SIZE}
    />
  ) : (
    <View
      className={isLarge ? 'aspect-video' : 'size-[76px] rounded-tile'}
      style={{ backgroundColor: theme.accentTint }}
    />
  );

  return (
    <BlockCard theme={theme} isVisible={block.visible} banner={isLarge && cover}>
      {!isLarge && cover}
      <View className="shrink grow basis-32">
        <View className="flex-row flex-wrap items-center gap-x-1.5 gap-y-1">
          <AppText variant="detail" className="shrink grow" style={{ color: theme.secondaryText }}>
            {formatDetail(translate, productQuery)}
          </AppText>
          {product?.takedownReason && (
            <StatusBadge tone="danger" label={translate('moderation.takenDown')} />
          )}
          {product?.takedownReason === null && !isProductPublic(product) && (
            <StatusBadge tone="warning" label={translate('editor.notPublic')} />
          )}
          <BlockBadges block={block} />
          <TapCount blockId={block.id} theme={theme} />
        </View>
        {product && (
          <AppText variant="row" style={{ color: theme.text }}>
            {product.title || translate('editor.untitledProduct')}
          </AppText>
        )}
        {!isLarge && price}
      </View>
      {isLarge && price}
    </BlockCard>
  );
}
