import { useStore } from 'zustand';

import { useSession } from '@/contexts/session';
import { isPermanentFailure } from '@/services/media/queuedUploads';

/** Counts the uploads that can still complete. */
export function useUnfinishedUploadCount(): number {
  return useStore(
    useSession().uploadQueue.store,
    ({ uploads }) => uploads.filter(({ errorCode }) => !isPermanentFailure(errorCode)).length,
  );
}
