import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { parseArgs } from 'node:util';

import { LauncherError } from './LauncherError';
import { DEV_DATA_DIRECTORY } from './localPaths';
import { getLanNetwork, loopbackNetwork } from './network';
import { printSummary } from './printSummary';
import { hasSnapshot, saveSnapshot } from './snapshot';
import { assertStackCanStart, seedBackend, startBackend } from './stack';
import { startMetro } from './startMetro';
import { supervise, type Supervisor } from './supervise';
import { warmFunctions } from './warmFunctions';

function parseFlags() {
  try {
    return parseArgs({ options: { reset: { type: 'boolean' }, lan: { type: 'boolean' } } }).values;
  } catch {
    throw new LauncherError('Usage: npm run dev -- [--reset] [--lan]');
  }
}

async function runDevStack(supervisor: Supervisor): Promise<void> {
  const flags = parseFlags();
  const network = flags.lan ? getLanNetwork() : loopbackNetwork;
  const options = { dataDirectory: DEV_DATA_DIRECTORY, network, isWatching: true, isVerbose: true };
  await assertStackCanStart(network, { hasMetro: true });

  // The first snapshot follows a complete seed, so files without one are from an interrupted seed.
  const needsSeed = flags.reset ?? !hasSnapshot(DEV_DATA_DIRECTORY);
  if (needsSeed) await rm(DEV_DATA_DIRECTORY, { recursive: true, force: true });

  await Promise.all([startBackend(supervisor, options), startMetro(supervisor, options)]);
  if (needsSeed) {
    await seedBackend(supervisor);
    await saveSnapshot(options);
  }
  supervisor.addCleanup(() => saveSnapshot(options));

  await warmFunctions(supervisor.signal);
  printSummary(network.host);
  if (!supervisor.signal.aborted) await once(supervisor.signal, 'abort');
}

void supervise(runDevStack);
