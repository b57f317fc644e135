import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import { formatSeoulDate, formatSeoulWeekday } from '@/domain/dates';
import type { Order } from '@/domain/order';
import { getSortTime, type OrderQueue } from '@/domain/orderQueues';
import type { PagedLiveQuery } from '@/hooks/queries/usePagedLiveQuery';

import { OrderRow } from './OrderRow';
import { AppText } from '../ui/AppText';
import { CardList } from '../ui/CardList';
import { QueryContent } from '../ui/QueryContent';

interface OrderListProps {
  query: PagedLiveQuery<Order>;
  /** Selects the time by which the orders are grouped. */
  queue?: OrderQueue;
  header?: ReactElement;
  emptyState: ReactElement;
}

/** The first order of each day in Seoul carries the date heading. */
export function OrderList({ query, queue, header, emptyState }: OrderListProps) {
  const { language } = useTranslation();

  function formatDate(order: Order | undefined) {
    if (!order) return undefined;
    const time = getSortTime(order, queue);
    return queue === 'upcoming'
      ? formatSeoulWeekday(time, language, new Date())
      : formatSeoulDate(time, language);
  }

  return (
    <QueryContent query={query}>
      {({ items: orders, hasMore }) =>
        orders.length === 0 ? (
          emptyState
        ) : (
          <CardList
            data={orders}
            keyExtractor={(order) => order.id}
            ListHeaderComponent={header}
            isLoadingMore={hasMore && !query.error}
            onEndReached={query.loadMore}
            renderItem={({ item: order, index }) => (
              <View className="gap-2">
                {formatDate(order) !== formatDate(orders[index - 1]) && (
                  <AppText role="heading" variant="label" color="secondary" className="pt-1">
                    {formatDate(order)}
                  </AppText>
                )}
                <OrderRow order={order} queue={queue} />
              </View>
            )}
          />
        )
      }
    </QueryContent>
  );
}
