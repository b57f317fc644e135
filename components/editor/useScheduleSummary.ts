import { useTranslation } from '@/contexts/language';
import type { BlockSchedule } from '@/domain/block';
import { formatSeoulDay, formatSeoulTime } from '@/domain/dates';
import { useSchedulePhase } from '@/hooks/editor/useSchedulePhase';
import type { Tone } from '@/theme/tokens';

/** Describes the schedule as of now. Returns `null` for a block that is shown from now on. */
export function useScheduleSummary(schedule: BlockSchedule): { label: string; tone: Tone } | null {
  const { translate, language } = useTranslation();
  const phase = useSchedulePhase(schedule);
  if (phase === 'invalid') return { label: translate('editor.checkSchedule'), tone: 'danger' };
  if (phase === 'ended') return { label: translate('editor.ended'), tone: 'neutral' };

  const isUpcoming = phase === 'upcoming';
  const nextChange = isUpcoming ? schedule.startsAt : schedule.endsAt;
  if (!nextChange) return null;
  const time = `${formatSeoulDay(nextChange, language)} ${formatSeoulTime(nextChange)}`;
  return isUpcoming
    ? { label: translate('editor.shownFrom', { time }), tone: 'info' }
    : { label: translate('editor.shownUntil', { time }), tone: 'accent' };
}
