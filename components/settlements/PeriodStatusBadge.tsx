import { useTranslation } from '@/contexts/language';
import { formatSeoulDay } from '@/domain/dates';
import { getPeriodStatus, type PeriodSummary } from '@/domain/settlementOverview';

import { StatusBadge } from '../ui/StatusBadge';

const STATUS_TONES = { inProgress: 'info', pending: 'warning', paid: 'accent' } as const;

export function PeriodStatusBadge({ summary }: { summary: PeriodSummary }) {
  const { language, translate } = useTranslation();
  const status = getPeriodStatus(summary, new Date());
  const day = summary.paidAt ? formatSeoulDay(summary.paidAt, language) : '';

  return (
    <StatusBadge label={translate(`settlements.${status}`, { day })} tone={STATUS_TONES[status]} />
  );
}
