import { useLocalSearchParams } from 'expo-router';

import { ReportActions } from '@/components/moderation/ReportActions';
import { ReportDetails } from '@/components/moderation/ReportDetails';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { navigateBack, ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SkeletonRows } from '@/components/ui/SkeletonBlock';
import { useTranslation } from '@/contexts/language';
import { useReport } from '@/hooks/moderation/useReports';

export default function ReportScreen() {
  const { translate } = useTranslation();
  const { reportId } = useLocalSearchParams<{ reportId: string }>();
  const reportQuery = useReport(reportId);

  return (
    <Screen>
      <ScreenHeader title={translate('staff.report')} offlineMessage={translate('staff.offline')} />
      <QueryContent query={reportQuery} skeleton={<SkeletonRows rowCount={2} />}>
        {(report) => (
          <ScrollContent footer={<ReportActions report={report} onDecided={navigateBack} />}>
            <ReportDetails report={report} />
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
