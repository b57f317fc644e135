import { useEffect, useState } from 'react';

import { type BlockSchedule, getSchedulePhase } from '@/domain/block';
import { findNextScheduleChange, isScheduleValid } from '@/domain/blockSchedule';

/** A timer stops while the phone sleeps, and cannot hold a delay of more than 24 days. */
const MAX_TIMEOUT_MS = 60_000;

/** Re-renders the caller when the start or the end of `schedule` passes. */
export function useSchedulePhase(schedule: BlockSchedule) {
  const [now, setNow] = useState(() => new Date());
  const nextChangeMs = findNextScheduleChange(schedule, now)?.getTime();

  useEffect(() => {
    if (nextChangeMs === undefined) return;
    const timeoutMs = Math.min(nextChangeMs - Date.now(), MAX_TIMEOUT_MS);
    const timer = setTimeout(() => setNow(new Date()), timeoutMs);
    return () => clearTimeout(timer);
  }, [nextChangeMs, now]);

  return isScheduleValid(schedule) ? getSchedulePhase(schedule, now) : 'invalid';
}
