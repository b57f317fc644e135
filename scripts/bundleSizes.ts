import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import * as z from 'zod';

interface BundleSize {
  name: string;
  bytes: number;
  maxBytes: number;
}

/** The target of 7,500,000 is not met, so this limit only prevents growth. */
const MAX_BYTECODE_BYTES = 10_500_000;
const MAX_FONT_BYTES = 1_000_000;
const FONT_EXTENSIONS = ['ttf', 'otf'];

const metadataSchema = z.object({
  fileMetadata: z.object({
    android: z.object({
      bundle: z.string(),
      assets: z.array(z.object({ path: z.string(), ext: z.string() })),
    }),
  }),
});

function sumFileSizes(filePaths: string[]): number {
  return filePaths.reduce((bytes, filePath) => bytes + statSync(filePath).size, 0);
}

/**
 * `exportDirectory` is the output of `expo export --platform android` without `--source-maps`,
 * which would move the debug information out of the bytecode. After `--no-bytecode`, the result
 * has the fonts only.
 */
export function measureBundleSizes(
  exportDirectory: string,
  embeddedFontPaths: string[],
): BundleSize[] {
  const metadataJson = readFileSync(path.join(exportDirectory, 'metadata.json'), 'utf8');
  const { bundle, assets } = metadataSchema.parse(JSON.parse(metadataJson)).fileMetadata.android;
  const exportedFontPaths = assets
    .filter((asset) => FONT_EXTENSIONS.includes(asset.ext))
    .map((asset) => path.join(exportDirectory, asset.path));

  const fontBytes = sumFileSizes([...exportedFontPaths, ...embeddedFontPaths]);
  const fontSize = { name: 'Android fonts', bytes: fontBytes, maxBytes: MAX_FONT_BYTES };
  if (!bundle.endsWith('.hbc')) return [fontSize];

  const bytecodeBytes = statSync(path.join(exportDirectory, bundle)).size;
  return [
    fontSize,
    { name: 'Android bytecode', bytes: bytecodeBytes, maxBytes: MAX_BYTECODE_BYTES },
  ];
}

export function listSizeViolations(sizes: BundleSize[]): string[] {
  return sizes
    .filter(({ bytes, maxBytes }) => bytes > maxBytes)
    .map(({ name, bytes, maxBytes }) => `${name}: ${bytes} bytes; the maximum is ${maxBytes}.`);
}
