import { applyProfileChanges } from '@/domain/page';

import type { QueuedWrite } from './queuedWrites';

/** Each message is a record of its own, so none replaces another. */
export function isMergeable(write: QueuedWrite): boolean {
  return write.type !== 'sendMessage';
}

/** Returns one write with the effect of `earlier` followed by `later`, both to one resource. */
export function mergeWrites(earlier: QueuedWrite, later: QueuedWrite): QueuedWrite {
  if (earlier.type === 'updateUser' && later.type === 'updateUser') {
    return { ...later, changes: { ...earlier.changes, ...later.changes } };
  }
  if (earlier.type === 'updatePage' && later.type === 'updatePage') {
    return { ...later, changes: applyProfileChanges(earlier.changes, later.changes) };
  }
  if (earlier.type === 'updateBlock' && later.type === 'updateBlock') {
    return { ...later, changes: { ...earlier.changes, ...later.changes } };
  }
  if (earlier.type === 'saveBlock' && later.type === 'updateBlock') {
    return { ...earlier, block: { ...earlier.block, ...later.changes } };
  }
  if (earlier.type === 'deleteBlock' && later.type === 'updateBlock') return earlier;
  if (earlier.type === 'saveProduct' && later.type === 'saveProduct') {
    return { ...earlier, draft: later.draft };
  }
  if (earlier.type === 'changeSlots' && later.type === 'changeSlots') {
    return { ...later, changes: { ...earlier.changes, ...later.changes } };
  }
  if (earlier.type === 'saveProgress' && later.type === 'saveProgress') {
    return { ...later, changes: { ...earlier.changes, ...later.changes } };
  }
  if (earlier.type === 'updateNotificationPrefs' && later.type === 'updateNotificationPrefs') {
    return { ...later, changes: { ...earlier.changes, ...later.changes } };
  }
  if (earlier.type === 'markNotificationsRead' && later.type === 'markNotificationsRead') {
    const notificationIds = new Set([...earlier.notificationIds, ...later.notificationIds]);
    return { ...later, notificationIds: [...notificationIds] };
  }
  return later;
}
