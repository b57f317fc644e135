import { useLocalSearchParams } from 'expo-router';

import { DiscountForm } from '@/components/discounts/form/DiscountForm';
import { MissingDiscount } from '@/components/discounts/MissingDiscount';
import { FormSkeleton } from '@/components/ui/FormSkeleton';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { navigateBack, ScreenHeader } from '@/components/ui/ScreenHeader';
import { useTranslation } from '@/contexts/language';
import { useDiscount } from '@/hooks/discounts/useDiscounts';

export default function EditDiscountScreen() {
  const { translate } = useTranslation();
  const { discountId } = useLocalSearchParams<{ discountId: string }>();
  const discountQuery = useDiscount(discountId);

  return (
    <Screen>
      <ScreenHeader
        title={translate('discounts.editTitle')}
        offlineMessage={translate('discounts.offline')}
      />
      <QueryContent
        query={discountQuery}
        skeleton={<FormSkeleton fieldCount={5} />}
        missing={<MissingDiscount />}
      >
        {(discount) => (
          <DiscountForm discountId={discountId} discount={discount} onSaved={navigateBack} />
        )}
      </QueryContent>
    </Screen>
  );
}
