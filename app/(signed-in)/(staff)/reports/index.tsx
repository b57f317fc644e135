import { useState } from 'react';

import { ReportRow } from '@/components/moderation/ReportRow';
import { CardList } from '@/components/ui/CardList';
import { FilterChips } from '@/components/ui/FilterChips';
import { MessageState } from '@/components/ui/MessageState';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useTranslation } from '@/contexts/language';
import { type ReportStatus, reportStatusSchema } from '@/domain/report';
import { useReportList } from '@/hooks/moderation/useReports';

export default function ReportListScreen() {
  const { translate } = useTranslation();
  const [status, setStatus] = useState<ReportStatus | null>('open');
  const reportsQuery = useReportList(status);
  const isQueue = status === 'open';

  return (
    <Screen>
      <ScreenHeader
        title={translate('staff.reports')}
        subtitle={translate(isQueue ? 'staff.oldestFirst' : 'staff.newestFirst')}
        offlineMessage={translate('staff.offline')}
      >
        <FilterChips
          values={reportStatusSchema.options}
          selectedValue={status}
          getLabel={(value) => translate(`staff.${value}`)}
          onSelect={setStatus}
        />
      </ScreenHeader>
      <QueryContent query={reportsQuery}>
        {({ items, hasMore }) =>
          items.length === 0 ? (
            <MessageState
              icon={isQueue ? 'checkmark-done-outline' : 'flag-outline'}
              title={translate(isQueue ? 'staff.noOpenReportsTitle' : 'staff.noReportsTitle')}
              message={translate(isQueue ? 'staff.noOpenReportsMessage' : 'staff.noReportsMessage')}
            />
          ) : (
            <CardList
              key={status}
              data={items}
              keyExtractor={(report) => report.id}
              isLoadingMore={hasMore && !reportsQuery.error}
              onEndReached={reportsQuery.loadMore}
              renderItem={({ item }) => <ReportRow report={item} />}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
