import devConfig from '@/firebase.dev.json';

import { getFirestorePid } from './emulatorHub';
import { createFirebaseCommand } from './firebaseCli';
import { LauncherError } from './LauncherError';
import { sendSignal } from './processes';
import { getSnapshotDirectory, hasSnapshot } from './snapshot';
import type { StackOptions } from './StackOptions';
import { startService } from './startService';
import type { Supervisor } from './supervise';

const LIVENESS_INTERVAL_MS = 1_000;

const { auth, firestore, functions, hub, logging, eventarc, tasks } = devConfig.emulators;

export const emulatorPorts = {
  'Auth emulator': auth.port,
  'Firestore emulator': firestore.port,
  'Firestore emulator WebSocket': firestore.websocketPort,
  'Functions emulator': functions.port,
  'emulator hub': hub.port,
  'emulator logging': logging.port,
  'Eventarc emulator': eventarc.port,
  'Cloud Tasks emulator': tasks.port,
};

export async function startEmulators(supervisor: Supervisor, options: StackOptions): Promise<void> {
  const { dataDirectory, network, isVerbose } = options;
  const args = [
    'emulators:start',
    '--only',
    'auth,firestore,functions',
    '--log-verbosity',
    'QUIET',
  ];
  if (hasSnapshot(dataDirectory)) args.push('--import', getSnapshotDirectory(dataDirectory));

  // The CLI detaches Java: it keeps running if the CLI crashes, and the CLI ignores its crash.
  let javaPid: number | null = null;
  supervisor.addCleanup(() => {
    if (javaPid !== null) sendSignal(javaPid, 'SIGKILL');
  });

  const command = createFirebaseCommand(args, network);
  await startService(supervisor, { ...command, readyPattern: /Issues\? Report them/, isVerbose });

  javaPid = await getFirestorePid();
  const livenessTimer = setInterval(() => {
    if (javaPid === null || sendSignal(javaPid, 0)) return;
    javaPid = null;
    supervisor.reportFailure(
      new LauncherError('The Firestore emulator exited; see .local/logs/firestore-debug.log.'),
    );
  }, LIVENESS_INTERVAL_MS);
  supervisor.addCleanup(() => clearInterval(livenessTimer));
}
