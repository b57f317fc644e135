import { fork } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { closeSync, mkdirSync, openSync } from 'node:fs';
import path from 'node:path';

import { LOOPBACK_HOST } from '@/dev/addresses';
import type { Supervisor } from '@/dev/launcher/supervise';
import { ROOT_DIRECTORY } from '@/scripts/paths';

const WORKER_COUNT = 3;
const WORKER_WORKER_TIMEOUT_MS = 30_000;
const WORKER_LOG_PATH = path.join(ROOT_DIRECTORY, '.local/logs/soak-workers.log');

export type WorkerPool = Awaited<ReturnType<typeof startWorkerPool>>;

/** Starts the child processes that run the server's code against `projectId` and `gatewayUrl`. */
export async function startWorkerPool(
  supervisor: Supervisor,
  { projectId, gatewayUrl }: { projectId: string; gatewayUrl: string },
) {
  mkdirSync(path.dirname(WORKER_LOG_PATH), { recursive: true });
  const logDescriptor = openSync(WORKER_LOG_PATH, 'w');
  supervisor.addCleanup(() => closeSync(logDescriptor));
  const counts = { killedWorkerCount: 0, interruptedRequestCount: 0, failedRequestCount: 0 };

  async function startWorker() {
    const child = fork(require.resolve('./worker'), [projectId, gatewayUrl], {
      stdio: ['ignore', logDescriptor, logDescriptor, 'ipc'],
    });
    supervisor.addCleanup(() => void child.kill('SIGKILL'));
    child.once('exit', (exitCode) => {
      if (child.killed) return;
      const message = `A worker exited with code ${String(exitCode)}; see ${WORKER_LOG_PATH}.`;
      supervisor.reportFailure(new Error(message));
    });
    const [port] = (await once(child, 'message', { signal: supervisor.signal })) as [number];
    return { child, url: `http://${LOOPBACK_HOST}:${port}` };
  }

  const workers = await Promise.all(Array.from({ length: WORKER_COUNT }, startWorker));

  /** Sends a request to a random worker. Returns its body, or `null` if the request failed. */
  async function sendRequest(route: string, init: RequestInit = {}): Promise<string | null> {
    supervisor.signal.throwIfAborted();
    const { child, url } = workers[randomInt(WORKER_COUNT)]!;
    const signal = AbortSignal.any([
      supervisor.signal,
      AbortSignal.timeout(WORKER_WORKER_TIMEOUT_MS),
    ]);
    const body = await fetch(url + route, { method: 'POST', redirect: 'manual', signal, ...init })
      .then((response) => (response.status < 400 ? response.text() : null))
      .catch(() => null);
    if (body === null) counts[child.killed ? 'interruptedRequestCount' : 'failedRequestCount'] += 1;
    return body;
  }

  /** Replaces a random worker, and kills it in the middle of its requests. */
  async function killWorker(): Promise<void> {
    const [worker] = workers.splice(randomInt(WORKER_COUNT), 1, await startWorker());
    worker!.child.kill('SIGKILL');
    counts.killedWorkerCount += 1;
  }

  return {
    counts,
    sendRequest,
    killWorker,
    killAllWorkers: () => workers.forEach(({ child }) => child.kill('SIGKILL')),
  };
}
