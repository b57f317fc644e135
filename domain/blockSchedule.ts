import type { BlockSchedule } from './block';

const HOUR_MS = 3_600_000;
const DEFAULT_DURATION_MS = 7 * 24 * HOUR_MS;

/** An invalid schedule is stored as chosen. It contains no instant, so its block is never public. */
export function isScheduleValid({ startsAt, endsAt }: BlockSchedule): boolean {
  return !startsAt || !endsAt || endsAt > startsAt;
}

/** Returns the first bound of a valid schedule that is after `now`, or `null`. */
export function findNextScheduleChange({ startsAt, endsAt }: BlockSchedule, now: Date) {
  return [startsAt, endsAt].find((time) => time !== null && time > now) ?? null;
}

/** A new start is the next full hour. A new end is a week after that hour or a later start. */
export function getDefaultSchedule({ startsAt }: BlockSchedule, now: Date) {
  const nextHourMs = (Math.floor(now.getTime() / HOUR_MS) + 1) * HOUR_MS;
  return {
    startsAt: new Date(nextHourMs),
    endsAt: new Date(Math.max(nextHourMs, startsAt?.getTime() ?? 0) + DEFAULT_DURATION_MS),
  };
}
