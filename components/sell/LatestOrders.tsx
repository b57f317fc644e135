import { useTranslation } from '@/contexts/language';
import { useLatestOrders } from '@/hooks/orders/useOrders';

import { OrderRow } from '../orders/OrderRow';
import { Card } from '../ui/Card';
import { FailureNotice } from '../ui/FailureNotice';
import { IconRow } from '../ui/IconRow';
import { SectionTitle } from '../ui/SectionTitle';
import { SkeletonBlock } from '../ui/SkeletonBlock';

export function LatestOrders() {
  const { translate } = useTranslation();
  const { data, error, retry } = useLatestOrders();

  return (
    <>
      <SectionTitle title={translate('sell.latestOrders')} />
      {!data && !error && <SkeletonBlock className="h-20 rounded-card" />}
      {!data && <FailureNotice error={error} onRetry={retry} />}
      {data?.items.length === 0 && (
        <Card>
          <IconRow
            icon="sparkles-outline"
            tone="warning"
            title={translate('orders.emptyTitle')}
            detail={translate('sell.firstSaleHint')}
          />
        </Card>
      )}
      {data?.items.map((order) => (
        <OrderRow key={order.id} order={order} showsDate />
      ))}
    </>
  );
}
