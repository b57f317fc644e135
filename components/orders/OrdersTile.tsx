import { useTranslation } from '@/contexts/language';
import { useUnreadOrderNotifications } from '@/hooks/notifications/useOrderNotifications';
import { useOrderQueueCounts } from '@/hooks/orders/useOrderQueueCounts';

import { OverviewTile } from '../sell/OverviewTile';

export function OrdersTile() {
  const { translate } = useTranslation();
  const counts = useOrderQueueCounts().data ?? [];
  const notifications = useUnreadOrderNotifications();
  const newOrderCount = notifications.filter(({ kind }) => kind === 'order-paid').length;
  const lines = counts.map(({ queue, count }) => translate(`orders.${queue}Count`, { count }));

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
