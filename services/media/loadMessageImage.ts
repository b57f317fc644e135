import { ActionError } from '@/domain/errors';

import type { AppServices } from '../AppServices';
import { getAccountDirectory } from '../FileStorage';

interface MessageImageRequest {
  userId: string;
  storageKey: string;
  bytes: number;
  signal: AbortSignal;
}

/**
 * Returns the uri of the account's copy of a private image, and downloads it the first time. Unlike
 * expo-image's disk cache, the copy opens offline without a signed URL, and sign-out removes it.
 */
export async function loadMessageImage(
  { fileStorage, mediaStore }: Pick<AppServices, 'fileStorage' | 'mediaStore'>,
  { userId, storageKey, bytes, signal }: MessageImageRequest,
): Promise<string> {
  const path = `${getAccountDirectory(userId)}/${storageKey}.jpg`;
  const storedUri = await fileStorage.getFileUri(path);
  if (storedUri !== null) return storedUri;

  const url = await mediaStore.getDownloadUrl(storageKey);
  if (signal.aborted) throw new Error(`The download of ${storageKey} was cancelled.`);
  await fileStorage
    .downloadFile(url, path, { expectedBytes: bytes, signal, onProgress: () => undefined })
    .catch((cause: unknown) => {
      throw new ActionError('unreachable', `The download of ${storageKey} failed.`, { cause });
    });

  const uri = await fileStorage.getFileUri(path);
  if (uri === null) throw new Error(`${path} does not exist after its download.`);
  return uri;
}
