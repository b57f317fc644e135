import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import type { Entitlement } from '@/domain/order';
import { useCachedProduct } from '@/hooks/library/useLibrary';
import type { ColorName } from '@/theme/tokens';

import { openPurchase, openPurchaseDetails } from './openPurchase';
import { ProductCover } from '../products/ProductCover';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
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
  const { productId, productType, productTitle, coverKey, sellerName, refundRequest } = entitlement;
  const { translate } = useTranslation();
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
            {refundRequest?.status === 'open' && (
              <AppText variant="label" color="warning">
                {translate('refunds.open')}
              </AppText>
            )}
          </View>
        </ScalePressable>
        {trailing}
        {/* Refund terms depend on unopened content, so the details open without the viewer. */}
        <ScalePressable
          aria-label={translate('purchase.details')}
          accessibilityHint={productTitle}
          hitSlop={{ right: 8 }}
          onPress={() => openPurchaseDetails(entitlement)}
          className="-mx-3 h-11 w-9 items-center justify-center"
        >
          <Icon name="ellipsis-vertical" size={18} color="secondary" />
        </ScalePressable>
      </View>
      {children}
    </Card>
  );
}
