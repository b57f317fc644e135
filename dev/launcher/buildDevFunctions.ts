import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { context, type Plugin } from 'esbuild';

import { getFunctionsBuildOptions } from '@/scripts/getFunctionsBuildOptions';

import { LauncherError } from './LauncherError';
import type { Supervisor } from './supervise';

/**
 * esbuild deletes its output when a rebuild fails, and the emulator reloads only a file that changes,
 * not one that reappears. This plugin keeps the last successful output instead.
 */
const writeChangedOutput: Plugin = {
  name: 'write-changed-output',
  setup(build) {
    const writtenHashes = new Map<string, string>();
    build.onEnd(async ({ outputFiles = [] }) => {
      for (const file of outputFiles) {
        if (writtenHashes.get(file.path) === file.hash) continue;
        writtenHashes.set(file.path, file.hash);
        await mkdir(path.dirname(file.path), { recursive: true });
        await writeFile(file.path, file.contents);
      }
    });
  },
};

export async function buildDevFunctions(
  supervisor: Supervisor,
  isWatching: boolean,
): Promise<void> {
  const buildContext = await context({
    ...getFunctionsBuildOptions('dev/functions/index.ts', 'dev/functions'),
    write: false,
    plugins: [writeChangedOutput],
  });
  // Ctrl-C also ends esbuild's own process, after which `dispose` may never settle.
  supervisor.addCleanup(() => void buildContext.dispose());

  await buildContext.rebuild().catch(() => {
    throw new LauncherError('The functions do not compile; fix the errors above.');
  });
  if (isWatching) await buildContext.watch();
}
