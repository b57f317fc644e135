import { randomUUID } from 'node:crypto';
import { createWriteStream, mkdirSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';

export interface StorePaths {
  getObjectPath(storageKey: string): string;
  getUploadDirectory(multipartId: string): string;
}

/** Creates the store's directories. Each name is encoded into a single path segment. */
export function createStorePaths(dataDirectory: string): StorePaths {
  const objectsDirectory = path.join(dataDirectory, 'objects');
  const uploadsDirectory = path.join(dataDirectory, 'uploads');
  mkdirSync(objectsDirectory, { recursive: true });
  mkdirSync(uploadsDirectory, { recursive: true });
  return {
    getObjectPath: (storageKey) => path.join(objectsDirectory, encodeName(storageKey)),
    getUploadDirectory: (multipartId) => path.join(uploadsDirectory, encodeName(multipartId)),
  };
}

function encodeName(name: string): string {
  return encodeURIComponent(name).replaceAll('.', '%2E');
}

/** The file appears at `filePath` only once `chunks` has ended without an error. */
export async function writeFileAtomically(
  filePath: string,
  chunks: AsyncIterable<Uint8Array>,
): Promise<void> {
  const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
  try {
    await pipeline(chunks, createWriteStream(temporaryPath));
    await rename(temporaryPath, filePath);
  } finally {
    await rm(temporaryPath, { force: true });
  }
}
