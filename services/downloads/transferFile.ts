import type { ActionOutput } from '@/domain/actions';
import { ActionError, getErrorCode } from '@/domain/errors';
import type { StoredFile } from '@/domain/files';
import type { StampedCopyInfo } from '@/domain/stamp';

import type { AppServices } from '../AppServices';
import { type DownloadState, getCopyBytes, getDownloadPath } from './Download';
import { estimateSecondsLeft } from '../media/estimateSecondsLeft';

export type DownloadServices = Pick<AppServices, 'crashReporter' | 'fileStorage' | 'mediaStore'>;

interface TransferRequest {
  userId: string;
  file: StoredFile;
  signal: AbortSignal;
  onProgress: (progress: DownloadState) => void;
}

/** Downloads the account's copy of a file, which is the original or a stamped copy. */
export async function transferFile(
  { fileStorage, mediaStore }: DownloadServices,
  { userId, file, signal, onProgress }: TransferRequest,
): Promise<{ uri: string; stampedCopy: StampedCopyInfo | null }> {
  const { storageKey, bytes } = file;
  const path = getDownloadPath(userId, file);

  const freeBytes = await fileStorage.getFreeBytes();
  if (freeBytes < bytes) {
    throw new ActionError(
      'storage-full',
      `${storageKey} has ${bytes} bytes; ${freeBytes} are free.`,
    );
  }

  async function downloadFrom({ url, stampedCopy }: ActionOutput<'signDownloadUrl'>) {
    if (signal.aborted) throw new Error(`The download of ${storageKey} was cancelled.`);
    const totalBytes = getCopyBytes({ file, stampedCopy });
    const startTime = Date.now();
    await fileStorage.downloadFile(url, path, {
      expectedBytes: totalBytes,
      signal,
      onProgress: (transferredBytes) => {
        const progress = { transferredBytes, totalBytes };
        const secondsLeft = estimateSecondsLeft(progress, Date.now() - startTime);
        onProgress({ ...progress, secondsLeft });
      },
    });
    return stampedCopy;
  }

  function throwTransferError(cause: unknown): never {
    if (cause instanceof ActionError) throw cause;
    throw new ActionError('unreachable', `The download of ${storageKey} failed.`, { cause });
  }

  // expo-file-system has no status code in its errors, so any failure may be an expired URL.
  const firstLink = await mediaStore.signDownload(storageKey);
  const stampedCopy = await downloadFrom(firstLink).catch(async (error: unknown) => {
    if (signal.aborted || getErrorCode(error) === 'storage-full') throw error;
    return downloadFrom(await mediaStore.signDownload(storageKey)).catch(throwTransferError);
  });

  const uri = await fileStorage.getFileUri(path);
  if (uri === null) throw new Error(`${path} does not exist after its download.`);
  return { uri, stampedCopy };
}
