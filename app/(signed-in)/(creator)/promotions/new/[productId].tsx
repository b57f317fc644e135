import { useLocalSearchParams } from 'expo-router';

import { PromotionForm } from '@/components/promotions/PromotionForm';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SkeletonBlock, SkeletonGroup } from '@/components/ui/SkeletonBlock';
import { useTranslation } from '@/contexts/language';
import { useAdCreditBalance } from '@/hooks/billing/useAdCredit';
import { useOwnPublishedProduct } from '@/hooks/promotions/usePublicProducts';

export default function NewPromotionScreen() {
  const { productId } = useLocalSearchParams<{ productId: string }>();
  const { translate } = useTranslation();
  const productQuery = useOwnPublishedProduct(productId);
  const balanceQuery = useAdCreditBalance();
  const skeleton = (
    <SkeletonGroup>
      <SkeletonBlock className="h-20 rounded-card" />
      <SkeletonBlock className="h-44 rounded-card" />
      <SkeletonBlock className="h-32 rounded-card" />
    </SkeletonGroup>
  );

  return (
    <Screen>
      <ScreenHeader
        title={translate('promotions.promoteProduct')}
        offlineMessage={translate('promotions.offline')}
      />
      <QueryContent query={productQuery} skeleton={skeleton}>
        {(product) => (
          <QueryContent query={balanceQuery} skeleton={skeleton}>
            {(balanceKrw) => <PromotionForm product={product} balanceKrw={balanceKrw} />}
          </QueryContent>
        )}
      </QueryContent>
    </Screen>
  );
}
