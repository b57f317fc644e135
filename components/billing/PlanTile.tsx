import { useTranslation } from '@/contexts/language';
import { usePlanStatus } from '@/hooks/billing/usePlanStatus';
import { formatPlanStatus } from '@/i18n/formatPlan';

import { OverviewTile } from '../sell/OverviewTile';

export function PlanTile() {
  const { language, translate } = useTranslation();
  const status = usePlanStatus().data;
  const detail = status?.productId ? formatPlanStatus(translate, language, status) : null;

  return (
    <OverviewTile
      href="/plan"
      icon="diamond-outline"
      tone={status?.phase === 'payment-issue' ? 'danger' : 'info'}
      title={translate('plan.title')}
      detail={detail ?? translate('plan.tileDetail')}
    />
  );
}
