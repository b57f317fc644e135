import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { build } from 'esbuild';

import { buildWebviews } from './buildWebviews';
import { getFunctionsBuildOptions } from './getFunctionsBuildOptions';
import { FUNCTIONS_METAFILE_PATH } from './paths';

async function buildReleaseFunctions(): Promise<void> {
  const options = getFunctionsBuildOptions('functions/src/index.ts', 'functions');
  const { metafile } = await build({ ...options, metafile: true });
  await mkdir(path.dirname(FUNCTIONS_METAFILE_PATH), { recursive: true });
  await writeFile(FUNCTIONS_METAFILE_PATH, JSON.stringify(metafile));
}

void Promise.all([buildWebviews(), buildReleaseFunctions()]);
