import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import type { ProductType } from '@/domain/product';

import { ProductCover } from '../products/ProductCover';
import { AppText } from '../ui/AppText';

interface PromotionHeadingProps extends PropsWithChildren {
  type: ProductType;
  coverKey: string | null;
  title: string;
  caption: string;
}

/** A product's cover and title, below `caption` and the badge in `children`. */
export function PromotionHeading(props: PromotionHeadingProps) {
  const { type, coverKey, title, caption, children } = props;

  return (
    <View className="flex-row items-center gap-3">
      <ProductCover type={type} coverKey={coverKey} size={56} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <AppText variant="caption" color="secondary" className="shrink">
            {caption}
          </AppText>
          {children}
        </View>
        <AppText variant="row" numberOfLines={2}>
          {title}
        </AppText>
      </View>
    </View>
  );
}
