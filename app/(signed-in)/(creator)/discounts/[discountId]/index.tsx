import { router, useLocalSearchParams } from 'expo-router';

import { DiscountDetails } from '@/components/discounts/DiscountDetails';
import { MissingDiscount } from '@/components/discounts/MissingDiscount';
import { Button } from '@/components/ui/Button';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { navigateBack, ScreenHeader } from '@/components/ui/ScreenHeader';
import { SkeletonRows } from '@/components/ui/SkeletonBlock';
import { useTranslation } from '@/contexts/language';
import { useDiscount } from '@/hooks/discounts/useDiscounts';
import { useAction } from '@/hooks/queries/useAction';

export default function DiscountDetailsScreen() {
  const { translate } = useTranslation();
  const { discountId } = useLocalSearchParams<{ discountId: string }>();
  const discountQuery = useDiscount(discountId);
  // The listener can report the deletion first, which unmounts the details and their dialog.
  const deletion = useAction('deleteDiscount');
  const deleteDiscount = () => deletion.mutateAsync({ discountId }, { onSuccess: navigateBack });
  const isLeaving = deletion.isPending || deletion.isSuccess;
  const openForm = () =>
    router.push({ pathname: '/discounts/[discountId]/edit', params: { discountId } });

  return (
    <Screen>
      <ScreenHeader
        title={translate('discounts.detailsTitle')}
        offlineMessage={translate('discounts.offline')}
        actions={
          discountQuery.data && (
            <Button
              isCompact
              variant="secondary"
              icon="create-outline"
              label={translate('discounts.edit')}
              onPress={openForm}
            />
          )
        }
      />
      <QueryContent
        query={discountQuery}
        missing={isLeaving ? <SkeletonRows /> : <MissingDiscount />}
      >
        {(discount) => <DiscountDetails discount={discount} deleteDiscount={deleteDiscount} />}
      </QueryContent>
    </Screen>
  );
}
