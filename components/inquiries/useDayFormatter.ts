import dayjs from 'dayjs';

import { useTranslation } from '@/contexts/language';
import { formatLocalDate } from '@/domain/dates';
import { useCurrentTime } from '@/hooks/library/useCurrentTime';

/** Messages and notifications are dated in the phone's time zone, unlike orders. */
export function useDayFormatter() {
  const { language, translate } = useTranslation();
  const now = useCurrentTime();
  const isToday = (date: Date) => dayjs(date).isSame(now, 'day');

  function formatDay(date: Date): string {
    if (isToday(date)) return translate('inquiries.today');
    if (dayjs(date).add(1, 'day').isSame(now, 'day')) return translate('inquiries.yesterday');
    return formatLocalDate(date, language, now);
  }

  return { formatDay, isToday };
}

export function formatMessageTime(date: Date): string {
  return dayjs(date).format('HH:mm');
}
