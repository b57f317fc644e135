import { useTranslation } from '@/contexts/language';
import { getDiscountStatus } from '@/domain/discountRules';
import { useDiscounts } from '@/hooks/discounts/useDiscounts';
import { useCurrentTime } from '@/hooks/library/useCurrentTime';

import { OverviewTile } from '../sell/OverviewTile';

export function DiscountsTile() {
  const { translate } = useTranslation();
  const now = useCurrentTime();
  const discounts = useDiscounts().data ?? [];
  const count = discounts.filter((item) => getDiscountStatus(item, now) === 'active').length;

  return (
    <OverviewTile
      href="/discounts"
      icon="pricetag-outline"
      tone="warning"
      title={translate('discounts.title')}
      detail={
        count > 0
          ? translate('discounts.activeCount', { count })
          : translate('discounts.tileDetail')
      }
    />
  );
}
