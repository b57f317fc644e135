import { hashKey, type QueryKey, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useIsOnline } from '@/contexts/connectivity';
import { convertFirebaseError } from '@/services/firebase/convertFirebaseError';

import { type LiveQuery, OFFLINE_ERROR } from './useLiveQuery';

interface FocusQueryOptions<Data> {
  queryKey: QueryKey;
  queryFn: () => Promise<Data>;
  /** Fetches again when it changes, such as the id of the newest order. */
  revision?: string;
}

/**
 * For data that has no listener. Returns cached data at once, and fetches when the screen gains
 * focus, the app returns to the foreground or the connection returns.
 */
export function useFocusQuery<Data>(options: FocusQueryOptions<Data>): LiveQuery<Data> {
  const { queryKey, queryFn, revision } = options;
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const { data, error, isFetching, refetch } = useQuery({ queryKey, queryFn, enabled: false });
  const requestId = hashKey([queryKey, revision]);

  useEffect(() => {
    if (!isFocused || !isOnline) return;
    void refetch();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void refetch();
    });
    return () => subscription.remove();
  }, [isFocused, isOnline, refetch, requestId]);

  const fetchError = error && !isFetching ? convertFirebaseError(error) : null;
  return { data, error: isOnline ? fetchError : OFFLINE_ERROR, retry: () => void refetch() };
}
