import * as z from 'zod';

import { errorCodeSchema } from '@/domain/errors';
import { fileExtensions, getUploadId, type StoredFile, storedFileSchema } from '@/domain/files';

import { type FileStorage, getAccountDirectory } from '../FileStorage';
import { readJsonFile, type StorageServices } from '../readJsonFile';
import { createQueuedUpload, isPermanentFailure, type QueuedUpload } from './queuedUploads';

/** Holds no uri, because iOS moves the app's directory at each update. */
const uploadsFileSchema = z.object({
  version: z.literal(1),
  uploads: z.array(
    z.object({
      file: storedFileSchema,
      errorCode: errorCodeSchema.nullable(),
      transferredBytes: z.int(),
    }),
  ),
});

function getUploadsDirectory(userId: string): string {
  return `${getAccountDirectory(userId)}/uploads`;
}

export function getLocalCopyPath(userId: string, { storageKey, contentType }: StoredFile): string {
  const [extension] = fileExtensions[contentType];
  return `${getUploadsDirectory(userId)}/${getUploadId(storageKey)}${extension}`;
}

export function storeUploads(fileStorage: FileStorage, userId: string, uploads: QueuedUpload[]) {
  const content = uploadsFileSchema.parse({ version: 1, uploads });
  return fileStorage.writeText(`${getUploadsDirectory(userId)}.json`, JSON.stringify(content));
}

/** Returns the stored uploads of `referencedKeys`, and deletes the copies of the others. */
export async function restoreUploads(
  services: StorageServices,
  userId: string,
  referencedKeys: string[],
): Promise<QueuedUpload[]> {
  const { fileStorage, crashReporter } = services;
  const directory = getUploadsDirectory(userId);
  const content = await readJsonFile(services, `${directory}.json`, uploadsFileSchema);
  const uploads: QueuedUpload[] = [];

  for (const { file, errorCode, transferredBytes } of content?.uploads ?? []) {
    const uri = await fileStorage.getFileUri(getLocalCopyPath(userId, file));
    const upload = { ...createQueuedUpload(file, uri), transferredBytes };
    if (referencedKeys.includes(file.storageKey)) {
      uploads.push(
        isPermanentFailure(errorCode) ? { ...upload, status: 'failed', errorCode } : upload,
      );
    } else if (uri !== null) {
      await fileStorage.removeFile(uri).catch(crashReporter.reportError);
    }
  }
  // A crash can leave a copy that has no entry.
  if (uploads.length === 0) {
    await fileStorage.removeDirectory(directory).catch(crashReporter.reportError);
  }
  return uploads;
}
