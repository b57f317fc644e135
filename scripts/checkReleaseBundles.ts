import path from 'node:path';

import { FUNCTIONS_METAFILE_PATH, ROOT_DIRECTORY } from './paths';
import { listBundleViolations, readAppBundle, readFunctionsBundle } from './releaseBundles';

const exportDirectory = path.join(ROOT_DIRECTORY, 'dist/app');
const violations = [
  readAppBundle(exportDirectory, 'ios'),
  readAppBundle(exportDirectory, 'android'),
  readFunctionsBundle(FUNCTIONS_METAFILE_PATH),
].flatMap(listBundleViolations);

if (violations.length > 0) {
  console.error(violations.join('\n'));
  process.exitCode = 1;
} else {
  console.log('No release bundle contains a file from dev/.');
}
