import { router } from 'expo-router';

import { DiscountRow } from '@/components/discounts/DiscountRow';
import { Button } from '@/components/ui/Button';
import { CardList } from '@/components/ui/CardList';
import { MessageState } from '@/components/ui/MessageState';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useTranslation } from '@/contexts/language';
import { limits } from '@/domain/limits';
import { useDiscounts } from '@/hooks/discounts/useDiscounts';
import { toast } from '@/services/toast';

export default function DiscountListScreen() {
  const { translate } = useTranslation();
  const discountsQuery = useDiscounts();
  const count = discountsQuery.data?.length ?? 0;
  const max = limits.maxDiscountCount;

  function openNewDiscount() {
    if (count >= max) toast.error(translate('errors.too-many-discounts'));
    else router.push('/discounts/new');
  }

  return (
    <Screen>
      <ScreenHeader
        title={translate('discounts.title')}
        subtitle={count > 0 ? translate('discounts.codeCount', { count, max }) : undefined}
        offlineMessage={translate('discounts.offline')}
        actions={
          count > 0 && (
            <Button
              isCompact
              icon="add"
              label={translate('discounts.new')}
              onPress={openNewDiscount}
            />
          )
        }
      />
      <QueryContent query={discountsQuery}>
        {(discounts) =>
          discounts.length === 0 ? (
            <MessageState
              icon="pricetag-outline"
              title={translate('discounts.emptyTitle')}
              message={translate('discounts.emptyMessage')}
            >
              <Button icon="add" label={translate('discounts.create')} onPress={openNewDiscount} />
            </MessageState>
          ) : (
            <CardList
              data={discounts}
              keyExtractor={(discount) => discount.id}
              renderItem={({ item }) => <DiscountRow discount={item} />}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
