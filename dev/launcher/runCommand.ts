import { spawnProcess, stopProcess, waitForExit, type Command } from './processes';
import type { Supervisor } from './supervise';

/** Runs `command` to completion with the launcher's output streams, and returns its exit code. */
export async function runCommand({ signal }: Supervisor, command: Command): Promise<number> {
  signal.throwIfAborted();
  const child = spawnProcess(command, ['ignore', 'inherit', 'inherit']);
  signal.addEventListener('abort', () => void stopProcess(child));
  const exitCode = await waitForExit(child);
  signal.throwIfAborted();
  return exitCode;
}
