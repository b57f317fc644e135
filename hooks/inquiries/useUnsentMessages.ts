import type { MessageWrite } from '@/services/write-queue/queuedWrites';

import { useQueueEntries } from '../queries/useQueuedWrites';

/** Returns the queued messages of all threads, oldest first. */
export function useUnsentMessages(): MessageWrite[] {
  return useQueueEntries()
    .map(({ write }) => write)
    .filter((write) => write.type === 'sendMessage');
}
