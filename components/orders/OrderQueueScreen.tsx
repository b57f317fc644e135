import { useTranslation } from '@/contexts/language';
import type { Order } from '@/domain/order';
import type { OrderQueue } from '@/domain/orderQueues';
import type { PagedLiveQuery } from '@/hooks/queries/usePagedLiveQuery';

import { OrderList } from './OrderList';
import { QUEUE_APPEARANCE } from './queueAppearance';
import { Button } from '../ui/Button';
import { MessageState } from '../ui/MessageState';
import { Screen } from '../ui/Screen';
import { navigateBack, ScreenHeader } from '../ui/ScreenHeader';

interface OrderQueueScreenProps {
  queue: OrderQueue;
  query: PagedLiveQuery<Order>;
}

export function OrderQueueScreen({ queue, query }: OrderQueueScreenProps) {
  const { translate } = useTranslation();

  const emptyState = (
    <MessageState
      icon={QUEUE_APPEARANCE[queue].icon}
      title={translate(`orders.${queue}EmptyTitle`)}
      message={translate(`orders.${queue}EmptyMessage`)}
    >
      <Button variant="secondary" label={translate('common.done')} onPress={navigateBack} />
    </MessageState>
  );

  return (
    <Screen>
      <ScreenHeader
        title={translate(`orders.${queue}Title`)}
        subtitle={translate(queue === 'upcoming' ? 'common.koreaTime' : 'orders.oldestFirst')}
      />
      <OrderList query={query} queue={queue} emptyState={emptyState} />
    </Screen>
  );
}
