import { createWriteStream, mkdirSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { setTimeout } from 'node:timers/promises';

import { LauncherError } from './LauncherError';
import { LOG_DIRECTORY } from './localPaths';
import { spawnProcess, stopProcess, type Command } from './processes';
import type { Supervisor } from './supervise';

const START_TIMEOUT_MS = 240_000;
const POLL_INTERVAL_MS = 100;

interface Service extends Command {
  /** Matches the output line that the service prints once it accepts requests. */
  readyPattern: RegExp;
  /** Whether the output goes to the terminal as well as to the log file. */
  isVerbose: boolean;
}

/** Resolves once `service` is ready. If it exits at any time, the supervisor stops everything. */
export async function startService(supervisor: Supervisor, service: Service): Promise<void> {
  const { signal } = supervisor;
  signal.throwIfAborted();
  mkdirSync(LOG_DIRECTORY, { recursive: true });
  const logPath = path.join(LOG_DIRECTORY, `${service.name}.log`);
  const logFile = createWriteStream(logPath);
  const child = spawnProcess(service, ['ignore', 'pipe', 'pipe']);
  supervisor.addCleanup(() => stopProcess(child));

  function reportFailure(event: string): void {
    const message = `The ${service.name} process ${event}; see ${path.relative('.', logPath)}.`;
    supervisor.reportFailure(new LauncherError(message));
  }

  child.once('error', (error) => reportFailure(`could not start (${error.message})`));
  child.once('exit', (exitCode, signalName) => {
    reportFailure(signalName ? `was ended by ${signalName}` : `exited with code ${exitCode ?? 1}`);
  });

  const status = { isReady: false };
  for (const input of [child.stdout, child.stderr].filter((stream) => stream !== null)) {
    createInterface({ input }).on('line', (line) => {
      logFile.write(`${line}\n`);
      // Start-up and shutdown output is routine, so it goes only to the log file.
      const isRunning = status.isReady && !signal.aborted;
      if (service.isVerbose && isRunning && line.trim()) console.log(`[${service.name}] ${line}`);
      status.isReady ||= service.readyPattern.test(line);
    });
  }

  const deadline = Date.now() + START_TIMEOUT_MS;
  while (!status.isReady) {
    if (Date.now() > deadline) reportFailure(`was not ready after ${START_TIMEOUT_MS / 1_000} s`);
    await setTimeout(POLL_INTERVAL_MS, undefined, { signal });
  }
}
