import { spawn, type ChildProcess, type StdioOptions } from 'node:child_process';
import { once } from 'node:events';

import { ROOT_DIRECTORY } from '@/scripts/paths';

const STOP_TIMEOUT_MS = 20_000;

export interface Command {
  name: string;
  executable: string;
  args: string[];
  environment?: Record<string, string>;
  workingDirectory?: string;
}

/** A negative `pid` addresses a process group. Returns whether the target exists. */
export function sendSignal(pid: number, signal: NodeJS.Signals | 0): boolean {
  try {
    return process.kill(pid, signal);
  } catch {
    return false;
  }
}

/** The child leads its own process group, so Ctrl-C reaches only the launcher, which orders the stop. */
export function spawnProcess(command: Command, stdio: StdioOptions): ChildProcess {
  return spawn(command.executable, command.args, {
    cwd: command.workingDirectory ?? ROOT_DIRECTORY,
    env: { ...process.env, ...command.environment },
    detached: true,
    stdio,
  });
}

/** Lets `child` shut down, then kills whatever remains of its process group. */
export async function stopProcess(child: ChildProcess): Promise<void> {
  const { pid } = child;
  if (pid === undefined) return;
  if (child.exitCode === null && child.signalCode === null) {
    const killTimer = setTimeout(() => child.kill('SIGKILL'), STOP_TIMEOUT_MS);
    child.kill('SIGTERM');
    await once(child, 'exit');
    clearTimeout(killTimer);
  }
  sendSignal(-pid, 'SIGKILL');
}

/** Resolves with the exit code, which is 1 if a signal ended the process. */
export function waitForExit(child: ChildProcess): Promise<number> {
  return new Promise((resolve, reject) => {
    child.once('exit', (exitCode) => resolve(exitCode ?? 1)).once('error', reject);
  });
}

/** Runs tsx with the tsconfig that compiles JSX for Hono rather than for React. */
export function createScriptCommand(
  name: string,
  tsxArguments: string[],
  environment: Record<string, string>,
): Command {
  const args = [require.resolve('tsx/cli'), ...tsxArguments];
  return {
    name,
    executable: process.execPath,
    args,
    environment: { ...environment, TSX_TSCONFIG_PATH: 'scripts/tsconfig.json' },
  };
}
