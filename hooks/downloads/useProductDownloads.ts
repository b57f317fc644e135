import { useIsOnline } from '@/contexts/connectivity';
import { useSession } from '@/contexts/session';
import type { PublishedProduct } from '@/domain/product';
import { getTotalBytes, needsRetry, sumStoredBytes } from '@/services/downloads/Download';

import { useDownloadsOf } from './useDownload';

/** Sums up the downloads of all assets of `product`, which is `null` while it is not cached. */
export function useProductDownloads(product: PublishedProduct | null) {
  const { downloadManager } = useSession();
  const isOnline = useIsOnline();
  const assets = product?.assets ?? [];
  const downloads = useDownloadsOf(assets).filter((download) => download !== undefined);
  const unfinished = downloads.filter(({ status }) => status !== 'complete');
  const totalBytes = downloads.reduce((sum, download) => sum + getTotalBytes(download), 0);

  function getStatus() {
    if (unfinished.some((download) => !needsRetry(download, isOnline))) return 'pending';
    if (unfinished.length > 0) return 'failed';
    return assets.length > 0 && downloads.length === assets.length ? 'complete' : 'incomplete';
  }

  return {
    status: getStatus(),
    /** Of the requested files. */
    fraction: totalBytes === 0 ? 0 : sumStoredBytes(downloads) / totalBytes,
    error: unfinished.find(({ error }) => error !== null)?.error ?? null,
    cancel: () => downloadManager.remove(unfinished.map(({ file }) => file.storageKey)),
  } as const;
}
