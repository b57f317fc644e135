import { constants } from 'node:os';

import { LauncherError } from './LauncherError';

type Cleanup = () => Promise<void> | void;

export interface Supervisor {
  /** Aborts on a termination signal or a failure. */
  signal: AbortSignal;
  /** Cleanups run in reverse order of registration. */
  addCleanup(cleanup: Cleanup): void;
  reportFailure(error: Error): void;
}

const TERMINATION_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;

function printError(error: unknown): void {
  console.error(error instanceof LauncherError ? error.message : error);
}

/**
 * Runs `task`, then every cleanup, and sets `process.exitCode` if either fails. `task` must settle
 * soon after `signal` aborts. Returns its result, or `null` if it rejected.
 */
export async function supervise<Result>(
  task: (supervisor: Supervisor) => Promise<Result>,
): Promise<Result | null> {
  const controller = new AbortController();
  const cleanups: Cleanup[] = [];
  let failure: unknown;

  function reportFailure(error: unknown): void {
    if (controller.signal.aborted) return;
    failure = error;
    process.exitCode = 1;
    controller.abort();
  }

  function handleSignal(signalName: (typeof TERMINATION_SIGNALS)[number]): void {
    if (controller.signal.aborted) return;
    console.log('\nStopping…');
    process.exitCode = 128 + constants.signals[signalName];
    controller.abort();
  }

  TERMINATION_SIGNALS.forEach((signalName) => process.on(signalName, handleSignal));
  // Node would otherwise exit at once, and leave the services running.
  process.on('uncaughtException', reportFailure);
  const addCleanup = (cleanup: Cleanup) => void cleanups.push(cleanup);
  const supervisor = { signal: controller.signal, addCleanup, reportFailure };
  const result = await task(supervisor).catch((error: unknown) => {
    reportFailure(error);
    return null;
  });
  controller.abort();

  // A start-up step that is still in progress can add a cleanup during this loop.
  while (cleanups.length > 0) {
    try {
      await cleanups.pop()?.();
    } catch (error) {
      printError(error);
      process.exitCode = 1;
    }
  }
  TERMINATION_SIGNALS.forEach((signalName) => process.off(signalName, handleSignal));
  process.off('uncaughtException', reportFailure);
  if (failure !== undefined) printError(failure);
  return result;
}
