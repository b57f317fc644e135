import { useTranslation } from '@/contexts/language';

import { OverviewTile } from '../sell/OverviewTile';

/** Shows no count, which would need every discount and exceed the Sell tab's read budget. */
export function DiscountsTile() {
  const { translate } = useTranslation();

  return (
    <OverviewTile
      href="/discounts"
      icon="pricetag-outline"
      tone="warning"
      title={translate('discounts.title')}
      detail={translate('discounts.tileDetail')}
    />
  );
}
