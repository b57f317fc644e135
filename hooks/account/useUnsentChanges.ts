import { useIsOnline } from '@/contexts/connectivity';
import { useSession } from '@/contexts/session';
import type { ErrorCode } from '@/domain/errors';
import { removeAbsentProduct } from '@/services/account/deleteProduct';
import { isMergeable } from '@/services/write-queue/mergeWrites';
import { getResource, type QueuedWrite, type Resource } from '@/services/write-queue/queuedWrites';

import { getWriteStatus, useQueueEntries } from '../queries/useQueuedWrites';

const READ_STATE_TYPES = [
  'markNotificationsRead',
  'markAllNotificationsRead',
  'markInquiryRead',
] as const;

/** A write that the user would miss if it were lost. */
export type UserEdit = Exclude<QueuedWrite, { type: (typeof READ_STATE_TYPES)[number] }>;

export interface UnsentChange {
  id: string;
  write: UserEdit;
  errorCode: ErrorCode | null;
  /** A `held` message waits for an earlier one of its thread. */
  status: ReturnType<typeof getWriteStatus> | 'held';
}

function isUserEdit(write: QueuedWrite): write is UserEdit {
  return READ_STATE_TYPES.every((type) => type !== write.type);
}

/** One change for each queued message, and one for each other resource with queued edits. */
export function useUnsentChanges(): UnsentChange[] {
  const isOnline = useIsOnline();
  const listedResources = new Set<Resource>();
  const changes: UnsentChange[] = [];

  for (const entry of useQueueEntries()) {
    const { write } = entry;
    const isHeld = listedResources.has(getResource(write));
    if (!isUserEdit(write) || (isHeld && isMergeable(write))) continue;
    listedResources.add(getResource(write));
    changes.push({ ...entry, write, status: isHeld ? 'held' : getWriteStatus(entry, isOnline) });
  }
  return changes;
}

export function useChangeDiscard(): (change: UnsentChange) => void {
  const session = useSession();

  return ({ write, errorCode }) => {
    if (isMergeable(write)) session.writeQueue.discard(getResource(write));
    else session.writeQueue.discardFirst(getResource(write));
    if (write.type === 'sendMessage' && write.image)
      session.uploadQueue.cancel(write.image.storageKey);
    if (write.type === 'saveProduct') removeAbsentProduct(session, write.productId, errorCode);
  };
}
