import { useQueries } from '@tanstack/react-query';

import { useServices } from '@/contexts/services';
import { useSession } from '@/contexts/session';
import { queryKeys } from '@/services/account/queryKeys';
import { getDownloadPath } from '@/services/media/getDownloadedFile';

/** Returns whether there is at least one key and every file is on this device. */
export function useIsDownloaded(storageKeys: string[]): boolean {
  const { fileStorage } = useServices();
  const { userId } = useSession();
  const results = useQueries({
    queries: storageKeys.map((storageKey) => ({
      queryKey: queryKeys.isDownloaded(storageKey),
      queryFn: async () =>
        (await fileStorage.getFileUri(getDownloadPath(userId, storageKey))) !== null,
    })),
  });
  return results.length > 0 && results.every(({ data }) => data === true);
}
