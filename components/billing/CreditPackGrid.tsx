import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import { PACK_VALUES_KRW, type PackProductId } from '@/domain/billing';
import type { StoreProductsQuery } from '@/hooks/billing/useStoreProducts';

import { OptionCard } from './OptionCard';
import { StoreProductsContent } from './StoreProductsContent';
import { AmountText } from '../ui/AmountText';
import { AppText } from '../ui/AppText';
import { SkeletonBlock } from '../ui/SkeletonBlock';

interface CreditPackGridProps {
  query: StoreProductsQuery<PackProductId>;
  selectedId: PackProductId | undefined;
  isDisabled: boolean;
  onSelect: (productId: PackProductId) => void;
}

export function CreditPackGrid({ query, selectedId, isDisabled, onSelect }: CreditPackGridProps) {
  const { translate } = useTranslation();
  const skeleton = (
    <View className="flex-row flex-wrap gap-3">
      {Object.keys(PACK_VALUES_KRW).map((productId) => (
        <SkeletonBlock key={productId} className="h-[70px] grow basis-2/5 rounded-card" />
      ))}
    </View>
  );

  return (
    <StoreProductsContent query={query} skeleton={skeleton}>
      {(packs) => (
        <View
          role="radiogroup"
          aria-label={translate('adCredit.packs')}
          className="flex-row flex-wrap gap-3"
        >
          {packs.map(({ productId, displayPrice }) => (
            <OptionCard
              key={productId}
              isSelected={productId === selectedId}
              isDisabled={isDisabled}
              onSelect={() => onSelect(productId)}
              className="grow basis-[150px]"
            >
              <AmountText amountKrw={PACK_VALUES_KRW[productId]} />
              <AppText variant="caption" color="secondary">
                {translate('adCredit.packPrice', { price: displayPrice })}
              </AppText>
            </OptionCard>
          ))}
        </View>
      )}
    </StoreProductsContent>
  );
}
