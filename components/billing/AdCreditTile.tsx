import { useTranslation } from '@/contexts/language';
import { formatKrw } from '@/domain/price';
import { useAdCreditBalance } from '@/hooks/billing/useAdCredit';

import { OverviewTile } from '../sell/OverviewTile';

export function AdCreditTile() {
  const { translate } = useTranslation();
  const balanceKrw = useAdCreditBalance().data;

  return (
    <OverviewTile
      href="/ad-credit"
      icon="megaphone-outline"
      tone="warning"
      title={translate('adCredit.title')}
      detail={balanceKrw ? formatKrw(balanceKrw) : translate('adCredit.tileDetail')}
    />
  );
}
