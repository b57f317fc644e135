import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import { useReportList } from '@/hooks/moderation/useReports';
import { useAllRefundRequests } from '@/hooks/orders/useOrders';
import { useReviewQueue } from '@/hooks/review/useReviewQueue';
import { useDuePayouts } from '@/hooks/settlements/useDuePayouts';

import { QueueTile } from './QueueTile';

/** The four lists of work that waits for staff, each with its count. */
export function QueueTiles() {
  const { translate } = useTranslation();
  const reviewQuery = useReviewQueue();
  const reportsQuery = useReportList('open');
  const refundsQuery = useAllRefundRequests();
  const { data: payouts, hasMore, error, retry } = useDuePayouts();
  const payoutsQuery = { data: payouts && { items: payouts, hasMore }, error, retry };

  return (
    <>
      <View className="flex-row flex-wrap gap-3">
        <QueueTile
          href="/review"
          icon="shield-checkmark-outline"
          tone="info"
          title={translate('review.title')}
          query={reviewQuery}
        />
        <QueueTile
          href="/reports"
          icon="flag-outline"
          tone="danger"
          title={translate('staff.reports')}
          query={reportsQuery}
        />
      </View>
      <View className="flex-row flex-wrap gap-3">
        <QueueTile
          href="/refund-requests"
          icon="arrow-undo-outline"
          tone="warning"
          title={translate('staff.refundRequests')}
          query={refundsQuery}
        />
        <QueueTile
          href="/payouts"
          icon="wallet-outline"
          tone="accent"
          title={translate('staff.payouts')}
          query={payoutsQuery}
        />
      </View>
    </>
  );
}
