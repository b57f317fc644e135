import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useServices } from '@/contexts/services';
import { useSession } from '@/contexts/session';
import type { StoredFile } from '@/domain/files';
import { queryKeys } from '@/services/account/queryKeys';
import type { TransferProgress } from '@/services/FileStorage';
import { estimateSecondsLeft } from '@/services/media/estimateSecondsLeft';
import { getDownloadedFile } from '@/services/media/getDownloadedFile';

export interface DownloadState extends TransferProgress {
  secondsLeft: number | null;
}

/** Finds or downloads the account's copy of a file. Unmounting cancels a download in progress. */
export function useFileDownload({ storageKey, bytes }: StoredFile) {
  const services = useServices();
  const { userId, queryClient } = useSession();
  const [progress, setProgress] = useState<DownloadState | null>(null);

  const {
    data: uri,
    error,
    refetch,
  } = useQuery({
    queryKey: queryKeys.download(storageKey),
    // Not persisted, because an update of the app changes the uri on iOS.
    gcTime: 0,
    staleTime: Infinity,
    queryFn: async ({ signal }) => {
      let startTime: number | undefined;
      const fileUri = await getDownloadedFile(services, {
        userId,
        storageKey,
        signal,
        onProgress: ({ transferredBytes }) => {
          startTime ??= Date.now();
          // The response may have no Content-Length, so the total is the size that the server stored.
          const transfer = { transferredBytes, totalBytes: bytes };
          setProgress({
            ...transfer,
            secondsLeft: estimateSecondsLeft(transfer, Date.now() - startTime),
          });
        },
      });
      queryClient.setQueryData(queryKeys.isDownloaded(storageKey), true);
      return fileUri;
    },
  });

  function retry() {
    setProgress(null);
    void refetch();
  }

  return { uri, progress, error, retry };
}
