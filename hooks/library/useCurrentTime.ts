import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

const TICK_MS = 60_000;

/** Re-renders the caller each minute, when the app returns to the foreground, and at `deadline`. */
export function useCurrentTime(deadline: Date | null = null): Date {
  const [now, setNow] = useState(() => new Date());
  const deadlineMs = deadline && deadline > now ? deadline.getTime() : Infinity;

  useEffect(() => {
    const updateTime = () => setNow(new Date());
    const timer = setTimeout(updateTime, Math.min(deadlineMs - Date.now(), TICK_MS));
    const subscription = AppState.addEventListener('change', updateTime);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [deadlineMs, now]);

  return now;
}
