import { useEffect } from 'react';
import { AppState, type AppStateEvent, Platform } from 'react-native';

import { useIsOnline } from '@/contexts/connectivity';
import { useSession } from '@/contexts/session';

/**
 * Firestore starts a commit from a timer, and Android has stopped timers when it emits `change`.
 * It emits `blur` while they still run, when the app switcher or the notification shade opens.
 */
const FLUSH_EVENTS: AppStateEvent[] = Platform.OS === 'android' ? ['change', 'blur'] : ['change'];

/** Sends queued writes at launch, when the connection returns, and on leaving or opening the app. */
export function useWriteQueueFlush(): void {
  const { writeQueue } = useSession();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isOnline) return;
    writeQueue.flush();
    const subscriptions = FLUSH_EVENTS.map((event) =>
      AppState.addEventListener(event, () => writeQueue.flushWithoutTimer()),
    );
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, [writeQueue, isOnline]);
}
