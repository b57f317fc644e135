import { View } from 'react-native';

import { useIsOnline } from '@/contexts/connectivity';
import { useTranslation } from '@/contexts/language';
import { getPeriodStatus, type PeriodSummary } from '@/domain/settlementOverview';
import { useCurrentTime } from '@/hooks/library/useCurrentTime';
import { usePeriodEntries } from '@/hooks/settlements/useSettlements';

import { EntryRow } from './EntryRow';
import { PeriodCard } from './PeriodCard';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { CardList } from '../ui/CardList';
import { FailureNotice } from '../ui/FailureNotice';
import { IconRow } from '../ui/IconRow';
import { InlineQueryContent } from '../ui/InlineQueryContent';
import { SectionTitle } from '../ui/SectionTitle';

/** The totals of a period, above its orders and refunds. */
export function PeriodDetails({ summary }: { summary: PeriodSummary }) {
  const { translate } = useTranslation();
  const isOnline = useIsOnline();
  const entriesQuery = usePeriodEntries(summary.period);
  const status = getPeriodStatus(summary, useCurrentTime());

  return (
    <CardList
      data={entriesQuery.data?.items ?? []}
      keyExtractor={(entry) => entry.id}
      isLoadingMore={entriesQuery.data?.hasMore && !entriesQuery.error}
      onEndReached={entriesQuery.loadMore}
      renderItem={({ item }) => <EntryRow entry={item} />}
      ListHeaderComponent={
        <View className="gap-3 pb-3">
          <PeriodCard summary={summary} />
          <AppText variant="detail" color="secondary" className="px-1">
            {translate(`settlements.${status}Note`)}
            {summary.refundsKrw > 0 && ` ${translate('settlements.refundNote')}`}
          </AppText>
          <SectionTitle title={translate('settlements.entriesTitle')} />
          {entriesQuery.data && isOnline && (
            <FailureNotice error={entriesQuery.error} onRetry={entriesQuery.retry} />
          )}
        </View>
      }
      ListEmptyComponent={
        <InlineQueryContent query={entriesQuery}>
          {() => (
            <Card isDense>
              <IconRow
                icon="receipt-outline"
                tone="neutral"
                title={translate('settlements.noEntriesTitle')}
                detail={translate('settlements.noEntriesMessage')}
              />
            </Card>
          )}
        </InlineQueryContent>
      }
    />
  );
}
