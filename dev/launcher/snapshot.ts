import { existsSync } from 'node:fs';
import path from 'node:path';

import { createFirebaseCommand } from './firebaseCli';
import { LauncherError } from './LauncherError';
import { spawnProcess, waitForExit } from './processes';
import type { StackOptions } from './StackOptions';

export function getSnapshotDirectory(dataDirectory: string): string {
  return path.join(dataDirectory, 'emulators');
}

export function hasSnapshot(dataDirectory: string): boolean {
  return existsSync(
    path.join(getSnapshotDirectory(dataDirectory), 'firebase-export-metadata.json'),
  );
}

/**
 * Exports the Auth and Firestore data. The CLI's `--export-on-exit` would also export after an
 * interrupted import or seed, and so replace a complete snapshot with a partial one.
 */
export async function saveSnapshot({ dataDirectory, network }: StackOptions): Promise<void> {
  const args = ['emulators:export', getSnapshotDirectory(dataDirectory), '--force'];
  const exitCode = await waitForExit(spawnProcess(createFirebaseCommand(args, network), 'ignore'));
  if (exitCode !== 0) {
    throw new LauncherError(
      `The emulator data was not saved (export exit code ${exitCode}); the last snapshot is kept.`,
    );
  }
}
