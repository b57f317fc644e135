import { createHash } from 'node:crypto';
import { mkdir, readdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { build } from 'esbuild';

import { ROOT_DIRECTORY } from './paths';

const sourceDirectory = path.join(ROOT_DIRECTORY, 'webviews');
const outputDirectory = path.join(sourceDirectory, 'dist');
const pdfjsDirectory = path.dirname(require.resolve('pdfjs-dist/package.json'));

type EmbeddedFile = [fileName: string, content: Buffer];

async function bundleFile(entryPath: string): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [entryPath],
    bundle: true,
    minify: true,
    write: false,
    format: 'iife',
    target: ['safari16.4', 'chrome110'],
    loader: { '.ttf': 'dataurl' },
    // pdf.js and zip.js read `import.meta.url` only to locate files, which the documents never load.
    logOverride: { 'empty-import-meta': 'silent' },
  });
  return outputFiles.map((file) => file.text).join('');
}

async function readPdfjsFiles(directoryName: string, pattern: RegExp): Promise<EmbeddedFile[]> {
  const directory = path.join(pdfjsDirectory, directoryName);
  const fileNames = (await readdir(directory)).filter((fileName) => pattern.test(fileName));
  return Promise.all(
    fileNames.map(async (fileName) => [fileName, await readFile(path.join(directory, fileName))]),
  );
}

async function listPdfViewerFiles(): Promise<EmbeddedFile[]> {
  const workerScript = await bundleFile(path.join(pdfjsDirectory, 'legacy/build/pdf.worker.mjs'));
  return [
    ['pdf.worker.js', Buffer.from(workerScript)],
    ...(await readPdfjsFiles('cmaps', /\.bcmap$|^LICENSE/)),
    ...(await readPdfjsFiles('standard_fonts', /\.(pfb|ttf)$|^LICENSE/)),
    ...(await readPdfjsFiles('wasm', /^(jbig2|openjpeg)\.wasm$|^LICENSE.*(JBIG2|OPENJPEG)/)),
  ];
}

function createContentSecurityPolicy(script: string): string {
  const scriptHash = createHash('sha256').update(script).digest('base64');
  return [
    "default-src 'none'",
    `script-src 'sha256-${scriptHash}' 'wasm-unsafe-eval'`,
    "style-src 'unsafe-inline'",
    'worker-src blob:',
    'font-src blob: data:',
    'img-src blob: data:',
    "base-uri 'none'",
    "form-action 'none'",
  ].join('; ');
}

async function buildDocument(name: string, embeddedFiles: EmbeddedFile[]): Promise<void> {
  const script = await bundleFile(path.join(sourceDirectory, name, 'main.ts'));
  const styles = await bundleFile(path.join(sourceDirectory, name, 'styles.css'));
  const dataBlocks = embeddedFiles.map(
    ([fileName, content]) =>
      `<script type="application/octet-stream" id="${fileName}">${content.toString('base64')}</script>`,
  );
  const html = `<!doctype html>
<html>
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${createContentSecurityPolicy(script)}">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1, user-scalable=no">
<style>${styles}</style>
</head>
<body>
${dataBlocks.join('\n')}
<script>${script}</script>
</body>
</html>
`;
  // A running test or bundler must not read a partly written file.
  const outputPath = path.join(outputDirectory, `${name}.html`);
  await writeFile(`${outputPath}.${process.pid}`, html);
  await rename(`${outputPath}.${process.pid}`, outputPath);
}

/** Builds each document of `webviews/` into one self-contained file in `webviews/dist/`. */
export async function buildWebviews(): Promise<void> {
  await mkdir(outputDirectory, { recursive: true });
  await buildDocument('pdf-viewer', await listPdfViewerFiles());
  await buildDocument('epub-viewer', []);
  await buildDocument('rich-text-editor', []);
}
