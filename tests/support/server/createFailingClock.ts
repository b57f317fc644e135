import type { Clock } from '@/functions/src/context';

/** Throws once it has been read `readCount` times, which interrupts a job in mid-transaction. */
export function createFailingClock(readCount: number): Clock {
  let remainingCount = readCount;
  return {
    getCurrentTime() {
      if (remainingCount === 0) throw new Error('The job was interrupted.');
      remainingCount -= 1;
      return new Date();
    },
  };
}
