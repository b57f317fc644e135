import dayjs from 'dayjs';
import { useEffect, useState } from 'react';

import { useTranslation } from '@/contexts/language';
import type { Translate } from '@/i18n/createTranslator';

import { AppText } from '../ui/AppText';

const REFRESH_INTERVAL_MS = 60_000;

function formatWaitingTime(translate: Translate, since: Date, now: Date): string {
  const hourCount = dayjs(now).diff(since, 'hour');
  if (hourCount >= 24)
    return translate('review.waitingDays', { count: Math.floor(hourCount / 24) });
  if (hourCount >= 1) return translate('review.waitingHours', { count: hourCount });
  // The phone's clock can be behind the server's.
  const minuteCount = Math.max(1, dayjs(now).diff(since, 'minute'));
  return translate('review.waitingMinutes', { count: minuteCount });
}

export function WaitingTime({ since }: { since: Date }) {
  const { translate } = useTranslation();
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <AppText variant="caption" color="secondary">
      {formatWaitingTime(translate, since, now)}
    </AppText>
  );
}
