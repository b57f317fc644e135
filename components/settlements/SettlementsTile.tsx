import { useTranslation } from '@/contexts/language';
import { formatKrw } from '@/domain/price';
import { useBadge } from '@/hooks/notifications/useBadge';
import { useSettlementBalance } from '@/hooks/settlements/useSettlements';

import { OverviewTile } from '../sell/OverviewTile';

export function SettlementsTile() {
  const { translate } = useTranslation();
  const balance = useSettlementBalance().data;
  const unreadCount = useBadge('settlements').count;

  return (
    <OverviewTile
      href="/settlements"
      icon="wallet-outline"
      tone="accent"
      title={translate('settlements.title')}
      detail={
        balance
          ? translate('settlements.tilePending', { amount: formatKrw(balance.pendingKrw) })
          : translate('settlements.tileDetail')
      }
      badgeCount={unreadCount}
    />
  );
}
