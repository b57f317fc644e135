import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useIsOnline } from '@/contexts/connectivity';
import { useSession } from '@/contexts/session';

/** Sends queued writes at launch, when the connection returns, and on leaving or opening the app. */
export function useWriteQueueFlush(): void {
  const { writeQueue } = useSession();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isOnline) return;
    writeQueue.flush();
    const subscription = AppState.addEventListener('change', () => writeQueue.flush());
    return () => subscription.remove();
  }, [writeQueue, isOnline]);
}
