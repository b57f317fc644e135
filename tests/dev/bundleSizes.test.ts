import { mkdtempSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { listSizeViolations, measureBundleSizes } from '@/scripts/bundleSizes';

let exportDirectory: string;

beforeEach(() => {
  exportDirectory = mkdtempSync(path.join(tmpdir(), 'madang-sizes-'));
});

afterEach(() => rmSync(exportDirectory, { recursive: true }));

function createFile(fileName: string, bytes: number): string {
  const filePath = path.join(exportDirectory, fileName);
  writeFileSync(filePath, '');
  truncateSync(filePath, bytes);
  return filePath;
}

function createExport({ bundle = 'index.hbc', bundleBytes = 1, ext = 'ttf', assetBytes = 1 }) {
  createFile(bundle, bundleBytes);
  createFile('asset', assetBytes);
  const android = { bundle, assets: [{ path: 'asset', ext }] };
  writeFileSync(
    path.join(exportDirectory, 'metadata.json'),
    JSON.stringify({ fileMetadata: { android } }),
  );
}

function checkSizes(embeddedFontPaths: string[] = []): string[] {
  return listSizeViolations(measureBundleSizes(exportDirectory, embeddedFontPaths));
}

test('fonts of exactly 1 MB pass', () => {
  createExport({ assetBytes: 1_000_000 });

  expect(checkSizes()).toEqual([]);
});

test('exported and embedded fonts count toward one limit', () => {
  createExport({ assetBytes: 600_000 });

  expect(checkSizes([createFile('embedded.ttf', 400_001)])).toEqual([
    'Android fonts: 1000001 bytes; the maximum is 1000000.',
  ]);
});

test('an HTML asset does not count as a font', () => {
  createExport({ ext: 'html', assetBytes: 5_000_000 });

  expect(checkSizes()).toEqual([]);
});

test('bytecode over its limit fails', () => {
  createExport({ bundleBytes: 20_000_000 });

  expect(checkSizes()).toEqual([expect.stringContaining('Android bytecode: 20000000 bytes')]);
});

test('a JavaScript bundle is not reported as bytecode', () => {
  createExport({ bundle: 'index.js' });

  expect(measureBundleSizes(exportDirectory, []).map(({ name }) => name)).toEqual([
    'Android fonts',
  ]);
});
