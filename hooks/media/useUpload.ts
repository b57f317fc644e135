import { useStore } from 'zustand';

import { useSession } from '@/contexts/session';
import type { QueuedUpload } from '@/services/media/queuedUploads';

/** Returns the pending or failed upload of `storageKey`, and `undefined` once it is complete. */
export function useUpload(storageKey: string | null | undefined): QueuedUpload | undefined {
  return useStore(useSession().uploadQueue.store, ({ uploads }) =>
    uploads.find(({ file }) => file.storageKey === storageKey),
  );
}
