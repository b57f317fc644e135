import { ExportButton } from '@/components/settlements/ExportButton';
import { PayoutAccountCard } from '@/components/settlements/PayoutAccountCard';
import { PeriodList } from '@/components/settlements/PeriodList';
import { SettlementsSkeleton } from '@/components/settlements/SettlementsSkeleton';
import { MessageState } from '@/components/ui/MessageState';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useTranslation } from '@/contexts/language';
import {
  useMarkNotificationsRead,
  useUnreadNotificationsOfCategory,
} from '@/hooks/notifications/useNotificationState';
import { useSettlementOverview } from '@/hooks/settlements/useSettlements';

export default function SettlementOverviewScreen() {
  const { translate } = useTranslation();
  const overviewQuery = useSettlementOverview();
  const periods = overviewQuery.data?.periods.map(({ period }) => period) ?? [];
  useMarkNotificationsRead(useUnreadNotificationsOfCategory('settlements'));

  return (
    <Screen>
      <ScreenHeader
        title={translate('settlements.title')}
        actions={<ExportButton periods={periods} />}
      />
      <QueryContent query={overviewQuery} skeleton={<SettlementsSkeleton />}>
        {(overview) =>
          overview.periods.length === 0 ? (
            <MessageState
              icon="wallet-outline"
              title={translate('settlements.emptyTitle')}
              message={translate('settlements.emptyMessage')}
            >
              <PayoutAccountCard />
            </MessageState>
          ) : (
            <PeriodList
              overview={overview}
              isLoadingMore={overview.hasMore && !overviewQuery.error}
              onEndReached={overviewQuery.loadMore}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
