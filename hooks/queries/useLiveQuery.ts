import { hashKey, type QueryKey, skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';

import { useIsOnline } from '@/contexts/connectivity';
import { useServices } from '@/contexts/services';
import { ActionError } from '@/domain/errors';
import type { LiveSource } from '@/services/LiveSource';

export interface LiveQuery<Data> {
  /** `undefined` until the server or the cache has provided a value. */
  data: Data | undefined;
  /** Why `data` is not being kept current. */
  error: ActionError | null;
  retry: () => void;
}

interface LiveQueryOptions<Data> {
  queryKey: QueryKey;
  source: LiveSource<Data>;
  /** Restarts the listener when it changes, for a parameter of `source` that is not in the key. */
  sourceVersion?: number | string;
  /** Finds the value in another cached query, for use until this one has its own. */
  getCachedData?: () => Data | undefined;
  /** A finite value keeps the data out of the cache file. */
  gcTime?: number;
}

export const OFFLINE_ERROR = new ActionError('unreachable', 'The device has no connection.');

/** Returns cached data at once, and writes each value that `source` reports to the cache. */
export function useLiveQuery<Data>(options: LiveQueryOptions<Data>): LiveQuery<Data> {
  const { queryKey, source, sourceVersion, getCachedData, gcTime = Infinity } = options;
  const { crashReporter } = useServices();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const { data } = useQuery<Data>({
    queryKey,
    queryFn: skipToken,
    initialData: getCachedData,
    gcTime,
  });
  const [attemptCount, setAttemptCount] = useState(0);
  const [failure, setFailure] = useState<{ listenerId: string; error: ActionError } | null>(null);
  const listenerId = hashKey([queryKey, sourceVersion, attemptCount, isOnline]);

  const startListener = useEffectEvent(() =>
    source({
      onValue: (value) => {
        queryClient.setQueryData<Data>(queryKey, value);
        setFailure(null);
      },
      onError: (error) => {
        if (error.code === 'unexpected') crashReporter.reportError(error);
        setFailure({ listenerId, error });
      },
    }),
  );
  useEffect(() => startListener(), [listenerId]);

  const listenerError = failure?.listenerId === listenerId ? failure.error : null;
  return {
    data,
    error: isOnline ? listenerError : OFFLINE_ERROR,
    retry: () => setAttemptCount((count) => count + 1),
  };
}
