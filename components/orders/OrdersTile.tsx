import { useTranslation } from '@/contexts/language';
import { useBadge } from '@/hooks/notifications/useBadge';
import { useOrderQueueCounts } from '@/hooks/orders/useOrderQueueCounts';

import { OverviewTile } from '../sell/OverviewTile';

/** More lines would stretch the tile's whole row. */
const MAX_QUEUE_COUNT = 2;

export function OrdersTile() {
  const { translate } = useTranslation();
  const counts = useOrderQueueCounts().data ?? [];
  const newOrderCount = useBadge('newOrders').count ?? 0;
  const lines = counts
    .slice(0, MAX_QUEUE_COUNT)
    .map(({ queue, count }) => translate(`orders.${queue}Count`, { count }));

  return (
    <OverviewTile
      href="/orders"
      icon="receipt-outline"
      tone="info"
      title={translate('sell.orders')}
      detail={lines.join('\n') || translate('sell.ordersDetail')}
      note={newOrderCount > 0 ? translate('sell.newOrders', { count: newOrderCount }) : undefined}
      badgeCount={newOrderCount}
    />
  );
}
