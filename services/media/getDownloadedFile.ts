import { ActionError } from '@/domain/errors';

import type { AppServices } from '../AppServices';
import { type DownloadOptions, getAccountDirectory } from '../FileStorage';

interface DownloadRequest extends DownloadOptions {
  userId: string;
  storageKey: string;
}

/** A storage key never names different content, so a stored file never needs revalidation. */
export function getDownloadPath(userId: string, storageKey: string): string {
  return `${getAccountDirectory(userId)}/downloads/${storageKey}`;
}

/** Returns the uri of the account's copy of a file, and downloads it first if there is none. */
export async function getDownloadedFile(
  { fileStorage, mediaStore }: Pick<AppServices, 'fileStorage' | 'mediaStore'>,
  { userId, storageKey, ...options }: DownloadRequest,
): Promise<string> {
  const path = getDownloadPath(userId, storageKey);
  const storedUri = await fileStorage.getFileUri(path);
  if (storedUri !== null) return storedUri;

  async function download() {
    const url = await mediaStore.getDownloadUrl(storageKey);
    await fileStorage.downloadFile(url, path, options).catch((cause: unknown) => {
      if (cause instanceof ActionError) throw cause;
      throw new ActionError('unreachable', `The download of ${storageKey} failed.`, { cause });
    });
  }

  // expo-file-system has no status code in its errors, so any failure may be an expired URL.
  await download().catch((error: unknown) => {
    if (options.signal.aborted) throw error;
    return download();
  });

  const uri = await fileStorage.getFileUri(path);
  if (uri === null) throw new Error(`${path} does not exist after its download.`);
  return uri;
}
