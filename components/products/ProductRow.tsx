import { router } from 'expo-router';
import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import type { Product } from '@/domain/product';
import { hasOpenRevision } from '@/domain/productChanges';

import { ProductCover } from './ProductCover';
import { ProductMenu } from './ProductMenu';
import { ProductPrice } from './ProductPrice';
import { ProductStatusBadge } from './ProductStatusBadge';
import { RefusedSaveNotice } from './RefusedSaveNotice';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { ScalePressable } from '../ui/ScalePressable';
import { UnsavedEditsBadge } from '../ui/UnsavedEditsBadge';
import { UnsentBadge } from '../ui/UnsentBadge';

export function ProductRow({ product }: { product: Product }) {
  const { translate } = useTranslation();
  const { id: productId, type, title, status, rejectReason, isHidden, takedownReason } = product;
  const openForm = () => router.push({ pathname: '/products/[productId]', params: { productId } });

  return (
    <Card isDense className="gap-3">
      <View>
        <ScalePressable onPress={openForm} className="flex-row items-center gap-3">
          <ProductCover type={type} coverKey={product.coverKey} size={72} />
          <View className="flex-1 gap-0.5">
            <View className="flex-row flex-wrap items-center justify-end gap-1">
              <AppText variant="caption" color="secondary" className="grow">
                {translate(`productTypes.${type}`)}
              </AppText>
              <UnsavedEditsBadge resource={`product/${productId}`} />
              <UnsentBadge resource={`product/${productId}`} />
              <ProductStatusBadge product={product} />
            </View>
            <AppText variant="row" color={title ? 'primary' : 'secondary'} numberOfLines={2}>
              {title || translate('products.untitled')}
            </AppText>
            <View className="flex-row flex-wrap items-center justify-between gap-x-2 pr-9">
              <ProductPrice product={product} />
              <AppText variant="caption" color="secondary">
                {translate('products.sold', { count: product.salesCount })}
              </AppText>
            </View>
          </View>
        </ScalePressable>
        <View className="absolute -bottom-2.5 -right-2">
          {/* The list recycles rows, and the key keeps an open menu from reaching another product. */}
          <ProductMenu key={productId} isPlain product={product} />
        </View>
      </View>
      {takedownReason !== null && <Notice tone="danger" icon="ban" message={takedownReason} />}
      {takedownReason === null && status === 'rejected' && rejectReason && (
        <Notice tone="danger" message={rejectReason}>
          <Button
            isCompact
            variant="on-tint"
            label={translate('products.resubmit')}
            onPress={openForm}
          />
        </Notice>
      )}
      {takedownReason === null && hasOpenRevision(product) && (
        <Notice
          tone="neutral"
          icon={isHidden ? 'eye-off' : 'storefront'}
          message={translate(isHidden ? 'products.earlierHidden' : 'products.earlierOnSale')}
        />
      )}
      <RefusedSaveNotice productId={productId} />
    </Card>
  );
}
