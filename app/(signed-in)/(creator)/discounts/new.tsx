import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useState } from 'react';

import { DiscountForm } from '@/components/discounts/form/DiscountForm';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useTranslation } from '@/contexts/language';

export default function NewDiscountScreen() {
  const { translate } = useTranslation();
  // One id for every attempt, so that a retry after a lost response saves the same discount.
  const [discountId] = useState(() => randomUUID());
  const openDetails = () =>
    router.replace({ pathname: '/discounts/[discountId]', params: { discountId } });

  return (
    <Screen>
      <ScreenHeader
        title={translate('discounts.newTitle')}
        offlineMessage={translate('discounts.offline')}
      />
      <DiscountForm discountId={discountId} discount={null} onSaved={openDetails} />
    </Screen>
  );
}
