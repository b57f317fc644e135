import { useTranslation } from '@/contexts/language';
import { formatSeoulDay } from '@/domain/dates';
import { getPeriodStatus, type PeriodSummary } from '@/domain/settlementOverview';
import { useCurrentTime } from '@/hooks/library/useCurrentTime';

import { StatusBadge } from '../ui/StatusBadge';

const STATUS_TONES = { inProgress: 'info', pending: 'warning', paid: 'accent' } as const;

export function PeriodStatusBadge({ summary }: { summary: PeriodSummary }) {
  const { language, translate } = useTranslation();
  const status = getPeriodStatus(summary, useCurrentTime());
  const day = summary.paidAt ? formatSeoulDay(summary.paidAt, language) : '';

  return (
    <StatusBadge label={translate(`settlements.${status}`, { day })} tone={STATUS_TONES[status]} />
  );
}
