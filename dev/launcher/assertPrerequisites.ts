import { spawnSync } from 'node:child_process';

import rootPackage from '@/package.json';

import { findExecutable } from '../findExecutable';
import { LauncherError } from './LauncherError';

export function assertPrerequisites(): void {
  const minNodeVersion = rootPackage.engines.node.replace('>=', '');
  if (process.versions.node.localeCompare(minNodeVersion, 'en', { numeric: true }) < 0) {
    throw new LauncherError(
      `Node ${process.versions.node} is too old: install ${minNodeVersion} or later.`,
    );
  }
  if (findExecutable('firebase') === null) {
    throw new LauncherError(
      'The Firebase CLI is not on PATH: install it with "npm install --global firebase-tools@14".',
    );
  }
  // macOS has a `java` executable even when no JDK is installed, so it must be run.
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new LauncherError(
      'Java is not on PATH: install a JDK, which the Firestore emulator needs.',
    );
  }
}
