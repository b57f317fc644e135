import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { listBundleViolations, readAppBundle, readFunctionsBundle } from '@/scripts/releaseBundles';

let outputDirectory: string;

beforeEach(() => {
  outputDirectory = mkdtempSync(path.join(tmpdir(), 'madang-bundles-'));
});

afterEach(() => rmSync(outputDirectory, { recursive: true }));

function checkAppBundle(sources: string[]): string[] {
  const directory = path.join(outputDirectory, '_expo/static/js/ios');
  mkdirSync(directory, { recursive: true });
  writeFileSync(path.join(directory, 'index-0a1b.hbc.map'), JSON.stringify({ sources }));
  return listBundleViolations(readAppBundle(outputDirectory, 'ios'));
}

function checkFunctionsBundle(inputPaths: string[]): string[] {
  const metafilePath = path.join(outputDirectory, 'metafile.json');
  const inputs = Object.fromEntries(inputPaths.map((inputPath) => [inputPath, {}]));
  writeFileSync(metafilePath, JSON.stringify({ inputs }));
  return listBundleViolations(readFunctionsBundle(metafilePath));
}

test('an app bundle of release sources passes', () => {
  expect(checkAppBundle(['/index.tsx', '/services/device/deviceFilePicker.ts'])).toEqual([]);
});

test('an app bundle with a file from dev/ fails', () => {
  expect(checkAppBundle(['/index.tsx', '/dev/seed/accounts.ts'])).toEqual([
    'The ios bundle contains dev/seed/accounts.ts.',
  ]);
});

test("a dependency's own dev directory is allowed", () => {
  expect(checkAppBundle(['/index.tsx', '/node_modules/expo/dev/index.js'])).toEqual([]);
});

test('a source map with an unexpected path format fails', () => {
  expect(checkAppBundle(['/home/ci/madang/index.tsx'])).toEqual([
    'The ios bundle does not list its entry point index.tsx.',
  ]);
});

test('a functions bundle with a file from dev/ fails', () => {
  expect(checkFunctionsBundle(['functions/src/index.ts', 'dev/addresses.ts'])).toEqual([
    'The functions bundle contains dev/addresses.ts.',
  ]);
});
