import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useSession } from '@/contexts/session';
import type { StoredFile } from '@/domain/files';
import type { Download } from '@/services/downloads/Download';
import { getEarlierFiles } from '@/services/downloads/versions';

/** Starts nothing. `undefined` for a file that is neither on the device nor requested. */
export function useDownload({ storageKey }: StoredFile): Download | undefined {
  return useStore(useSession().downloadManager.store, ({ downloads }) => downloads[storageKey]);
}

/** Returns the download that a row reports: that of the file, or of its newer version. */
export function useLatestDownload(file: StoredFile) {
  const replacement = useDownload(file)?.replacement ?? null;
  const latestFile = replacement ?? file;
  return { latestFile, download: useDownload(latestFile), isUpdate: replacement !== null };
}

/** Returns one item for each of `files`. */
export function useDownloadsOf(files: StoredFile[]): (Download | undefined)[] {
  return useStore(
    useSession().downloadManager.store,
    useShallow(({ downloads }) => files.map(({ storageKey }) => downloads[storageKey])),
  );
}

export function useAllDownloads(): Download[] {
  return Object.values(useStore(useSession().downloadManager.store, (state) => state.downloads));
}

export function useEarlierFiles() {
  return useStore(
    useSession().downloadManager.store,
    useShallow(({ downloads }) => getEarlierFiles(downloads)),
  );
}
