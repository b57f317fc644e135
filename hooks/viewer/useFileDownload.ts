import { useEffect, useEffectEvent } from 'react';

import { useSession } from '@/contexts/session';
import type { StoredFile } from '@/domain/files';
import { getCopyBytes } from '@/services/downloads/Download';
import { findPurchasedFile, listPurchasedFiles } from '@/services/downloads/purchasedFiles';

import { useDownload } from '../downloads/useDownload';

/**
 * Finds or downloads the account's copy of a file. The download of a purchased file continues
 * after the caller unmounts, and that of any other file is cancelled.
 */
export function useFileDownload(file: StoredFile) {
  const { downloadManager, queryClient } = useSession();
  const { storageKey } = file;
  const download = useDownload(file);

  function startDownload() {
    const purchased = findPurchasedFile(listPurchasedFiles(queryClient), storageKey);
    downloadManager.add([purchased?.file ?? file], purchased?.productId ?? null);
    downloadManager.startNow(storageKey);
  }

  const startOnOpen = useEffectEvent(startDownload);
  useEffect(() => {
    startOnOpen();
    return () => {
      const lastState = downloadManager.store.getState().downloads[storageKey];
      if (lastState?.isTemporary && lastState.uri === null) downloadManager.remove([storageKey]);
    };
  }, [downloadManager, storageKey]);

  return {
    uri: download?.uri ?? undefined,
    /** The size of the file at `uri`, which for a stamped copy is not `file.bytes`. */
    bytes: download ? getCopyBytes(download) : file.bytes,
    progress: download?.progress ?? null,
    error: download?.error ?? null,
    retry: startDownload,
  };
}
