import { PlanPicker } from '@/components/billing/PlanPicker';
import { PlanSkeleton } from '@/components/billing/PlanSkeleton';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useTranslation } from '@/contexts/language';
import { usePlanStatus } from '@/hooks/billing/usePlanStatus';
import { usePlanSync } from '@/hooks/billing/usePlanSync';

export default function CreatorPlanScreen() {
  const { translate } = useTranslation();
  const statusQuery = usePlanStatus();
  usePlanSync();

  return (
    <Screen>
      <ScreenHeader title={translate('plan.title')} offlineMessage={translate('plan.offline')} />
      <QueryContent query={statusQuery} skeleton={<PlanSkeleton />}>
        {(status) => <PlanPicker status={status} />}
      </QueryContent>
    </Screen>
  );
}
