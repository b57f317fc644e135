import { normalizeFileName } from '@/domain/fileNames';
import { checkUploadRequest } from '@/domain/files';

import type { LocalFile } from '../FilePicker';
import type { FileStorage } from '../FileStorage';
import { createQueuedUpload, type QueuedUpload } from './queuedUploads';
import { getLocalCopyPath } from './uploadsFile';

/** Moves `localFile` out of the cache, which the system can purge, or deletes it if it is refused. */
export async function importPickedFile(
  fileStorage: FileStorage,
  { userId, storageKey }: { userId: string; storageKey: string },
  localFile: LocalFile,
): Promise<QueuedUpload> {
  try {
    const fileName = normalizeFileName(localFile.fileName);
    const contentType = checkUploadRequest({ ...localFile, fileName });
    const file = { storageKey, fileName, bytes: localFile.bytes, contentType };
    const uri = await fileStorage.moveFile(localFile.uri, getLocalCopyPath(userId, file));
    return createQueuedUpload(file, uri);
  } catch (error) {
    await fileStorage.removeFile(localFile.uri);
    throw error;
  }
}
