import { Directory, File, FileMode, Paths } from 'expo-file-system';

import { ActionError } from '@/domain/errors';

import type { DownloadOptions, FileStorage, ListedFile } from '../FileStorage';
import { convertStorageError } from './convertStorageError';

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
  try {
    partialFile.write(text);
  } catch (error) {
    throw convertStorageError(error);
  }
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

function listFilesSync(directory: Directory, prefix = ''): ListedFile[] {
  if (!directory.exists) return [];
  return directory
    .list()
    .flatMap((item) =>
      item instanceof Directory
        ? listFilesSync(item, `${prefix}${item.name}/`)
        : { path: prefix + item.name, uri: item.uri, bytes: item.size },
    );
}

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(new Error('The download was cancelled.')));
  });
}

async function downloadFile(url: string, path: string, options: DownloadOptions) {
  const { expectedBytes, onProgress, signal } = options;
  createParentDirectory(path);
  // Android streams the response into the destination, so a failure leaves a truncated file.
  const partialFile = getFile(`${path}.partial`);
  try {
    // Unlike `downloadFileAsync`, a task continues while iOS suspends the app.
    const task = File.createDownloadTask(url, partialFile, {
      signal,
      onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
    });
    // On Android, a task that is cancelled between two reads never settles.
    await Promise.race([task.downloadAsync(), rejectOnAbort(signal)]);
    if (partialFile.size !== expectedBytes) {
      throw new Error(`${path} has ${partialFile.size} bytes; expected ${expectedBytes}.`);
    }
  } catch (error) {
    // iOS has already deleted its temporary file, so the space that it took counts as free.
    const storedBytes = partialFile.exists ? partialFile.size : 0;
    const storageError = convertStorageError(error, expectedBytes - storedBytes);
    if (partialFile.exists) partialFile.delete();
    throw storageError;
  }
  await partialFile.move(getFile(path), { overwrite: true });
}

/** Android's document picker returns the user's own file, which a move would delete. */
function isOriginalFile(uri: string): boolean {
  return uri.startsWith('content:');
}

function removeFileSync(uri: string): void {
  const file = new File(uri);
  if (!isOriginalFile(uri) && file.exists) file.delete();
}

async function moveFile(uri: string, path: string): Promise<string> {
  const source = new File(uri);
  const destination = getFile(path);
  try {
    createParentDirectory(path);
    await (isOriginalFile(uri) ? source.copy(destination) : source.move(destination));
  } catch (cause) {
    const error = convertStorageError(
      new ActionError('file-unreadable', `Cannot move ${uri} to ${path}.`, { cause }),
    );
    removeFileSync(destination.uri);
    throw error;
  }
  return destination.uri;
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
  listFiles: (path) => runAsPromise(() => listFilesSync(new Directory(Paths.document, path))),
  getFreeBytes: () => runAsPromise(() => Paths.availableDiskSpace),
  readBytes: (uri, offset, length) => runAsPromise(() => readBytesSync(uri, offset, length)),
  moveFile,
  removeFile: (uri) => runAsPromise(() => removeFileSync(uri)),
  removeDirectory: (path) => runAsPromise(() => removeDirectorySync(path)),
};
