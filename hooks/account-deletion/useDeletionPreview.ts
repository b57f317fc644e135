import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useIsOnline } from '@/contexts/connectivity';
import { useServices } from '@/contexts/services';
import { queryKeys } from '@/services/account/queryKeys';
import { convertFirebaseError } from '@/services/firebase/convertFirebaseError';

import { OFFLINE_ERROR } from '../queries/useLiveQuery';

/** Never cached. It loads again when the user returns from a blocker's screen, or reconnects. */
export function useDeletionPreview() {
  const { dispatchAction } = useServices().backend;
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const { data, error, isRefetching, refetch } = useQuery({
    queryKey: queryKeys.deletionPreview,
    queryFn: () => dispatchAction('previewAccountDeletion', {}),
    enabled: isFocused && isOnline,
    gcTime: 0,
  });

  return {
    data,
    error: isOnline ? error && convertFirebaseError(error) : OFFLINE_ERROR,
    isRefetching,
    retry: () => void refetch(),
  };
}
