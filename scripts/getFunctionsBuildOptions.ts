import path from 'node:path';

import type { BuildOptions } from 'esbuild';

import functionsPackage from '@/functions/package.json';

import { ROOT_DIRECTORY } from './paths';

/** `entryPoint` and `sourceDirectory`, the `source` of a Firebase config, are relative to the root. */
export function getFunctionsBuildOptions(entryPoint: string, sourceDirectory: string) {
  return {
    absWorkingDir: ROOT_DIRECTORY,
    entryPoints: [entryPoint],
    outfile: path.join(sourceDirectory, functionsPackage.main),
    tsconfig: 'functions/tsconfig.json',
    bundle: true,
    platform: 'node',
    format: 'cjs',
    target: 'node20',
    // A deployment installs these on Google's builders. Every other import is bundled.
    external: Object.keys(functionsPackage.dependencies),
    sourcemap: true,
    logLevel: 'warning',
  } satisfies BuildOptions;
}
