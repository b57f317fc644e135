import path from 'node:path';

import { fontDefinitions } from '@/app.config';

import { listSizeViolations, measureBundleSizes } from './bundleSizes';
import { FUNCTIONS_METAFILE_PATH, ROOT_DIRECTORY } from './paths';
import { listBundleViolations, readAppBundle, readFunctionsBundle } from './releaseBundles';

const exportDirectory = path.join(ROOT_DIRECTORY, 'dist/app');
const bundles = [
  readAppBundle(exportDirectory, 'ios'),
  readAppBundle(exportDirectory, 'android'),
  readFunctionsBundle(FUNCTIONS_METAFILE_PATH),
];
const sizes = measureBundleSizes(
  path.join(ROOT_DIRECTORY, 'dist/app-without-maps'),
  fontDefinitions.map((font) => path.join(ROOT_DIRECTORY, font.path)),
);
console.table(sizes);

const violations = [...bundles.flatMap(listBundleViolations), ...listSizeViolations(sizes)];
if (violations.length > 0) {
  console.error(violations.join('\n'));
  process.exitCode = 1;
} else {
  console.log('No release bundle contains a file from dev/, and no size exceeds its limit.');
}
