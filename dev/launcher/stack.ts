import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { buildWebviews } from '@/scripts/buildWebviews';

import { ports } from '../addresses';
import { assertPrerequisites } from './assertPrerequisites';
import { buildDevFunctions } from './buildDevFunctions';
import { setTriggersEnabled } from './emulatorHub';
import { LauncherError } from './LauncherError';
import { assertPortsFree, loopbackNetwork, type Network } from './network';
import { createScriptCommand } from './processes';
import { runCommand } from './runCommand';
import type { StackOptions } from './StackOptions';
import { emulatorPorts, startEmulators } from './startEmulators';
import { startFakes } from './startFakes';
import type { Supervisor } from './supervise';

export async function assertStackCanStart(
  { bindAddress }: Network,
  { hasMetro }: { hasMetro: boolean },
): Promise<void> {
  assertPrerequisites();
  await assertPortsFree({ ...emulatorPorts, 'fakes server': ports.fakes }, bindAddress);
  if (hasMetro) await assertPortsFree({ Metro: ports.metro }, bindAddress);
}

/** Returns the options of a stack whose data is deleted when it stops. */
export async function createTemporaryStackOptions(supervisor: Supervisor): Promise<StackOptions> {
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'madang-'));
  supervisor.addCleanup(() => rm(dataDirectory, { recursive: true, force: true }));
  return { dataDirectory, network: loopbackNetwork, isWatching: false, isVerbose: false };
}

export async function startBackend(supervisor: Supervisor, options: StackOptions): Promise<void> {
  console.log('Building the WebView documents and the functions…');
  await Promise.all([buildWebviews(), buildDevFunctions(supervisor, options.isWatching)]);
  console.log('Starting the emulators and the fakes…');
  await Promise.all([startEmulators(supervisor, options), startFakes(supervisor, options)]);
}

export async function seedBackend(supervisor: Supervisor): Promise<void> {
  console.log('Seeding…');
  // A burst of writes would start a worker for each trigger, so the seed publishes pages itself.
  await setTriggersEnabled(false);
  const command = createScriptCommand('seed', ['dev/seed/main.ts'], {});
  const exitCode = await runCommand(supervisor, command);
  if (exitCode !== 0) throw new LauncherError(`The seed failed with exit code ${exitCode}.`);
  await setTriggersEnabled(true);
}
