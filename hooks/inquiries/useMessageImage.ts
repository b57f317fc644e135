import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useIsOnline } from '@/contexts/connectivity';
import { useServices } from '@/contexts/services';
import { useSession } from '@/contexts/session';
import { queryKeys } from '@/services/account/queryKeys';
import { loadMessageImage } from '@/services/media/loadMessageImage';

import { useUpload } from '../media/useUpload';

/** Finite, which keeps the uri out of the cache file: iOS moves the app's directory at updates. */
const URI_LIFETIME_MS = 5 * 60_000;

/** Returns the phone's copy of a message's image, which it downloads unless it is being uploaded. */
export function useMessageImage(storageKey: string, bytes: number) {
  const services = useServices();
  const { userId } = useSession();
  const isOnline = useIsOnline();
  const upload = useUpload(storageKey);
  const [initialUri] = useState(upload?.uri);
  const query = useQuery({
    // With `isOnline` in the key, a failed download starts again when the connection returns.
    queryKey: [...queryKeys.messageImage(storageKey), isOnline],
    queryFn: ({ signal }) => loadMessageImage(services, { userId, storageKey, bytes, signal }),
    enabled: !upload,
    placeholderData: keepPreviousData,
    gcTime: URI_LIFETIME_MS,
  });
  const uri = upload?.uri ?? query.data ?? null;

  return {
    uri,
    /** Stays at the deleted local copy between the end of the upload and that of the download. */
    thumbnailUri: uri ?? initialUri ?? null,
    hasFailed: upload ? upload.uri === null : query.isError && !query.isFetching,
    retry: () => void query.refetch(),
  };
}
