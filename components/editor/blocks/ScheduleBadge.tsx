import type { BlockSchedule } from '@/domain/block';

import { StatusBadge } from '../../ui/StatusBadge';
import { useScheduleSummary } from '../useScheduleSummary';

export function ScheduleBadge({ schedule }: { schedule: BlockSchedule }) {
  const summary = useScheduleSummary(schedule);
  return summary && <StatusBadge icon="time-outline" {...summary} />;
}
