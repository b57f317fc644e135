import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '..');

/** Lists the source files of the release functions bundle. */
export const FUNCTIONS_METAFILE_PATH = path.join(ROOT_DIRECTORY, 'dist/functions-metafile.json');
