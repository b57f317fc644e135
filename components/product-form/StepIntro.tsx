import { View } from 'react-native';

import { useProductFormContext } from './productFormContext';
import { ProductStatusSection } from './ProductStatusSection';
import { RefusedSaveNotice } from '../products/RefusedSaveNotice';
import { AppText } from '../ui/AppText';

/** The top of every step: what needs the creator's attention, then the step's heading. */
export function StepIntro({ title, hint }: { title: string; hint: string }) {
  const { productId, product } = useProductFormContext();

  return (
    <View className="gap-3">
      <RefusedSaveNotice productId={productId} />
      {product && <ProductStatusSection product={product} />}
      <View className="gap-0.5 pb-1">
        <AppText role="heading" variant="total">
          {title}
        </AppText>
        <AppText variant="detail" color="secondary">
          {hint}
        </AppText>
      </View>
    </View>
  );
}
