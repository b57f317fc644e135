import { once } from 'node:events';

import { spawnProcess, stopProcess, waitForExit } from '@/dev/launcher/processes';

function spawnShell(script: string) {
  return spawnProcess({ name: 'shell', executable: 'sh', args: ['-c', script] }, 'pipe');
}

test('the exit code of a process is returned', async () => {
  await expect(waitForExit(spawnShell('exit 3'))).resolves.toBe(3);
});

test('a process that a signal ends counts as failed', async () => {
  await expect(waitForExit(spawnShell('kill -KILL $$'))).resolves.toBe(1);
});

test('a stopped process can shut down cleanly', async () => {
  const child = spawnShell('trap "exit 7" TERM; sleep 600 & echo ready; wait');
  await once(child.stdout!, 'data');

  await stopProcess(child);

  expect(child.exitCode).toBe(7);
});

test('stopping a process also ends its children', async () => {
  const child = spawnShell('sleep 600 & echo ready; wait');
  await once(child.stdout!, 'data');
  // The pipe closes only once every process that inherited it has exited.
  const pipeClosed = once(child.stdout!, 'close');

  await stopProcess(child);

  await expect(pipeClosed).resolves.toBeDefined();
});
