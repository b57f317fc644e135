import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import * as z from 'zod';

interface Bundle {
  name: string;
  entryPath: string;
  /** Relative to the repository root. */
  sourcePaths: string[];
}

const sourceMapSchema = z.object({ sources: z.array(z.string()) });
const metafileSchema = z.object({ inputs: z.record(z.string(), z.unknown()) });

function readJson(filePath: string): unknown {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

/** `exportDirectory` is the output of `expo export --source-maps`. */
export function readAppBundle(exportDirectory: string, platform: 'ios' | 'android'): Bundle {
  const directory = path.join(exportDirectory, '_expo/static/js', platform);
  const sourcePaths = readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => sourceMapSchema.parse(readJson(path.join(directory, fileName))).sources)
    .map((sourcePath) => sourcePath.replace(/^\//, ''));
  return { name: platform, entryPath: 'index.tsx', sourcePaths };
}

export function readFunctionsBundle(metafilePath: string): Bundle {
  const sourcePaths = Object.keys(metafileSchema.parse(readJson(metafilePath)).inputs);
  return { name: 'functions', entryPath: 'functions/src/index.ts', sourcePaths };
}

export function listBundleViolations({ name, entryPath, sourcePaths }: Bundle): string[] {
  const violations = sourcePaths
    .filter((sourcePath) => sourcePath.startsWith('dev/'))
    .map((sourcePath) => `The ${name} bundle contains ${sourcePath}.`);
  // Without this, a change in the bundler's path format would let every bundle pass.
  if (!sourcePaths.includes(entryPath)) {
    violations.push(`The ${name} bundle does not list its entry point ${entryPath}.`);
  }
  return violations;
}
