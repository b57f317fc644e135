import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import type { Entitlement } from '@/domain/order';
import { useCachedProduct } from '@/hooks/library/useLibrary';
import type { ColorName } from '@/theme/tokens';

import { openPurchase } from './openPurchase';
import { PurchaseDetailsButton } from './PurchaseDetailsButton';
import { RefundRequestLabel } from './RefundRequestLabel';
import { ProductCover } from '../products/ProductCover';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { ScalePressable } from '../ui/ScalePressable';

interface PurchaseCardProps extends PropsWithChildren {
  entitlement: Entitlement;
  /** A line below the seller's name. */
  detail?: string;
  detailColor?: ColorName;
  /** A badge or a button at the right. */
  trailing?: ReactNode;
}

/** A row that opens its purchase, with `children` below it. */
export function PurchaseCard(props: PurchaseCardProps) {
  const { entitlement, detail, detailColor = 'secondary', trailing, children } = props;
  const { productId, productType, productTitle, coverKey, sellerName } = entitlement;
  const product = useCachedProduct(productId);

  return (
    <Card isDense className="gap-3">
      <View className="flex-row items-center gap-3">
        <ScalePressable
          hitSlop={{ top: 12, bottom: 12, left: 12 }}
          onPress={() => openPurchase(entitlement)}
          className="flex-1 flex-row items-center gap-3"
        >
          <ProductCover
            type={productType}
            coverKey={product ? product.coverKey : coverKey}
            size={56}
          />
          <View className="flex-1">
            <AppText variant="row" numberOfLines={2}>
              {product?.title ?? productTitle}
            </AppText>
            <AppText variant="detail" color="secondary" numberOfLines={1}>
              {sellerName}
            </AppText>
            {detail && (
              <AppText variant="label" color={detailColor}>
                {detail}
              </AppText>
            )}
            <RefundRequestLabel entitlement={entitlement} />
          </View>
        </ScalePressable>
        {trailing}
        <PurchaseDetailsButton entitlement={entitlement} />
      </View>
      {children}
    </Card>
  );
}
