import { useState } from 'react';

import { OrderList } from '@/components/orders/OrderList';
import { OrderQueueLinks } from '@/components/orders/OrderQueueLinks';
import { ShareButton } from '@/components/page/ShareButton';
import { Button } from '@/components/ui/Button';
import { FilterChips } from '@/components/ui/FilterChips';
import { MessageState } from '@/components/ui/MessageState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useTranslation } from '@/contexts/language';
import { type OrderStatus, orderStatusSchema } from '@/domain/order';
import { useMarkOrderNotificationsRead } from '@/hooks/notifications/useOrderNotifications';
import { useOrderList } from '@/hooks/orders/useOrders';
import { usePage } from '@/hooks/page/usePage';

export default function OrderListScreen() {
  const { translate } = useTranslation();
  const [status, setStatus] = useState<OrderStatus | null>(null);
  const ordersQuery = useOrderList(status);
  const page = usePage().data;
  const hasNoOrders = status === null && ordersQuery.data?.items.length === 0;
  useMarkOrderNotificationsRead();

  const emptyState = status ? (
    <MessageState
      icon="filter-outline"
      title={translate('orders.noMatchTitle')}
      message={translate('orders.noMatchMessage')}
    >
      <Button
        variant="secondary"
        label={translate('orders.showAll')}
        onPress={() => setStatus(null)}
      />
    </MessageState>
  ) : (
    <MessageState
      icon="receipt-outline"
      title={translate('orders.emptyTitle')}
      message={translate('orders.emptyMessage')}
    >
      {page && <ShareButton handle={page.handle} />}
    </MessageState>
  );

  return (
    <Screen>
      <ScreenHeader title={translate('orders.title')}>
        {!hasNoOrders && (
          <FilterChips
            values={orderStatusSchema.options}
            selectedValue={status}
            getLabel={(value) => translate(`orders.${value}`)}
            onSelect={setStatus}
          />
        )}
      </ScreenHeader>
      <OrderList
        key={status}
        query={ordersQuery}
        header={status === null ? <OrderQueueLinks /> : undefined}
        emptyState={emptyState}
      />
    </Screen>
  );
}
