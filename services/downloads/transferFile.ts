import { ActionError, getErrorCode } from '@/domain/errors';
import type { StoredFile } from '@/domain/files';

import type { AppServices } from '../AppServices';
import { type DownloadState, getDownloadPath } from './Download';
import { estimateSecondsLeft } from '../media/estimateSecondsLeft';

export type DownloadServices = Pick<AppServices, 'crashReporter' | 'fileStorage' | 'mediaStore'>;

interface TransferRequest {
  userId: string;
  file: StoredFile;
  signal: AbortSignal;
  onProgress: (progress: DownloadState) => void;
}

/** Downloads the account's copy of a file, and returns its uri. */
export async function transferFile(
  { fileStorage, mediaStore }: DownloadServices,
  { userId, file, signal, onProgress }: TransferRequest,
): Promise<string> {
  const { storageKey, bytes } = file;
  const path = getDownloadPath(userId, file);

  const freeBytes = await fileStorage.getFreeBytes();
  if (freeBytes < bytes) {
    throw new ActionError(
      'storage-full',
      `${storageKey} has ${bytes} bytes; ${freeBytes} are free.`,
    );
  }

  async function downloadFrom(url: string) {
    if (signal.aborted) throw new Error(`The download of ${storageKey} was cancelled.`);
    const startTime = Date.now();
    await fileStorage.downloadFile(url, path, {
      expectedBytes: bytes,
      signal,
      onProgress: (transferredBytes) => {
        const progress = { transferredBytes, totalBytes: bytes };
        const secondsLeft = estimateSecondsLeft(progress, Date.now() - startTime);
        onProgress({ ...progress, secondsLeft });
      },
    });
  }

  function throwTransferError(cause: unknown): never {
    if (cause instanceof ActionError) throw cause;
    throw new ActionError('unreachable', `The download of ${storageKey} failed.`, { cause });
  }

  // expo-file-system has no status code in its errors, so any failure may be an expired URL.
  await downloadFrom(await mediaStore.getDownloadUrl(storageKey)).catch(async (error: unknown) => {
    if (signal.aborted || getErrorCode(error) === 'storage-full') throw error;
    await downloadFrom(await mediaStore.getDownloadUrl(storageKey)).catch(throwTransferError);
  });

  const uri = await fileStorage.getFileUri(path);
  if (uri === null) throw new Error(`${path} does not exist after its download.`);
  return uri;
}
