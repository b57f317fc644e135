import { setTimeout } from 'node:timers/promises';

import { ACCOUNTING_JOBS } from '@/tests/functions/accounting/jobs';
import type { TestContext } from '@/tests/support/server/createTestContext';

/** Longer than a checkout's lifetime, so that the unpaid ones expire. */
const CLOCK_OFFSET_MS = 60 * 60_000;
const RETRY_DELAY_MS = 10_000;
const MAX_ATTEMPT_COUNT = 12;

/** Repeats failed jobs, because the locks of a killed worker last until they expire. */
export async function runFinalJobs(context: TestContext, signal: AbortSignal): Promise<void> {
  context.clock.setCurrentTime(new Date(Date.now() + CLOCK_OFFSET_MS));
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      for (const runJob of ACCOUNTING_JOBS) await runJob(context);
      return;
    } catch (error) {
      if (attemptCount === MAX_ATTEMPT_COUNT) throw error;
      console.log(`${String(error)} Retrying in ${RETRY_DELAY_MS} ms…`);
      await setTimeout(RETRY_DELAY_MS, null, { signal });
    }
  }
}
