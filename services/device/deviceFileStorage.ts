import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { DownloadOptions, FileStorage } from '../FileStorage';

function getFile(path: string): File {
  return new File(Paths.document, path);
}

function createParentDirectory(path: string): void {
  getFile(path).parentDirectory.create({ intermediates: true, idempotent: true });
}

/**
 * On iOS and Android, a move with `overwrite` deletes the destination and then renames the source.
 * A crash between the two leaves only the `.next` file, so every read and write calls this first.
 */
function commitPendingWrite(path: string): void {
  const nextFile = getFile(`${path}.next`);
  if (nextFile.exists) nextFile.moveSync(getFile(path), { overwrite: true });
}

function readTextSync(path: string): string | null {
  commitPendingWrite(path);
  const file = getFile(path);
  return file.exists ? file.textSync() : null;
}

function writeTextSync(path: string, text: string): void {
  createParentDirectory(path);
  commitPendingWrite(path);
  const partialFile = getFile(`${path}.partial`);
  partialFile.write(text);
  partialFile.moveSync(getFile(`${path}.next`));
  commitPendingWrite(path);
}

function readBytesSync(uri: string, offset: number, length: number): Uint8Array<ArrayBuffer> {
  const handle = new File(uri).open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

function getFileUriSync(path: string): string | null {
  const file = getFile(path);
  return file.exists ? file.uri : null;
}

function removeDirectorySync(path: string): void {
  const directory = new Directory(Paths.document, path);
  if (directory.exists) directory.delete();
}

async function downloadFile(url: string, path: string, { onProgress, signal }: DownloadOptions) {
  createParentDirectory(path);
  // Android streams the response into the destination, so a failure leaves a truncated file.
  const partialFile = getFile(`${path}.partial`);
  try {
    await File.downloadFileAsync(url, partialFile, {
      idempotent: true,
      signal,
      onProgress: ({ bytesWritten, totalBytes }) =>
        onProgress({ transferredBytes: bytesWritten, totalBytes }),
    });
  } catch (error) {
    if (partialFile.exists) partialFile.delete();
    throw error;
  }
  await partialFile.move(getFile(path), { overwrite: true });
}

/** Runs `operation` at once, which keeps calls in order, and turns its exception into a rejection. */
function runAsPromise<Result>(operation: () => Result): Promise<Result> {
  return new Promise((resolve) => resolve(operation()));
}

export const deviceFileStorage: FileStorage = {
  readText: (path) => runAsPromise(() => readTextSync(path)),
  writeText: (path, text) => runAsPromise(() => writeTextSync(path, text)),
  downloadFile,
  getFileUri: (path) => runAsPromise(() => getFileUriSync(path)),
  readBytes: (uri, offset, length) => runAsPromise(() => readBytesSync(uri, offset, length)),
  removeDirectory: (path) => runAsPromise(() => removeDirectorySync(path)),
};
