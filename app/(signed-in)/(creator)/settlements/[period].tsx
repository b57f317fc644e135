import { useLocalSearchParams } from 'expo-router';

import { ExportButton } from '@/components/settlements/ExportButton';
import { PeriodDetails } from '@/components/settlements/PeriodDetails';
import { NotFoundState } from '@/components/ui/NotFoundState';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useTranslation } from '@/contexts/language';
import { periodSchema } from '@/domain/settlement';
import {
  useMarkNotificationsRead,
  useUnreadNotificationsOfCategory,
} from '@/hooks/notifications/useNotificationState';
import { usePeriodSummary } from '@/hooks/settlements/useSettlements';

function PeriodContent({ period }: { period: string }) {
  const { translate } = useTranslation();
  const summaryQuery = usePeriodSummary(period);
  useMarkNotificationsRead(
    useUnreadNotificationsOfCategory('settlements').filter(
      (notification) => notification.kind === 'settlement-closed' && notification.period === period,
    ),
  );

  return (
    <>
      <ScreenHeader
        title={translate('settlements.periodTitle')}
        subtitle={translate('common.koreaTime')}
        actions={<ExportButton periods={[period]} />}
      />
      <QueryContent query={summaryQuery}>
        {(summary) => <PeriodDetails summary={summary} />}
      </QueryContent>
    </>
  );
}

export default function SettlementPeriodScreen() {
  const period = periodSchema.safeParse(useLocalSearchParams().period).data;
  return <Screen>{period ? <PeriodContent period={period} /> : <NotFoundState />}</Screen>;
}
