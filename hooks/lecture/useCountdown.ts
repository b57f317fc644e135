import { useEffect, useEffectEvent, useState } from 'react';

/** Returns the seconds that are left since the component mounted, and calls `onFinish` at 0. */
export function useCountdown(durationSec: number, onFinish: () => void): number {
  const [secondsLeft, setSecondsLeft] = useState(durationSec);
  const finishCountdown = useEffectEvent(onFinish);

  useEffect(() => {
    const timer = setTimeout(() => {
      if (secondsLeft > 1) setSecondsLeft(secondsLeft - 1);
      else finishCountdown();
    }, 1_000);
    return () => clearTimeout(timer);
  }, [secondsLeft]);

  return secondsLeft;
}
