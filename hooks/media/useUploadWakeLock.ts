import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useSession } from '@/contexts/session';

const WAKE_LOCK_TAG = 'uploads';

/** Keeps the screen on during a transfer, because a locked phone suspends the app. */
export function useUploadWakeLock(): void {
  const isSending = useStore(useSession().uploadQueue.store, ({ uploads }) =>
    uploads.some(({ status }) => status !== 'failed'),
  );

  useEffect(() => {
    if (!isSending) return;
    // Android refuses both calls while the app has no activity. The upload continues regardless.
    const activation = activateKeepAwakeAsync(WAKE_LOCK_TAG).catch(() => undefined);
    return () => {
      activation.then(() => deactivateKeepAwake(WAKE_LOCK_TAG)).catch(() => undefined);
    };
  }, [isSending]);
}
