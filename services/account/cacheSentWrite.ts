import type { QueryClient, QueryKey } from '@tanstack/react-query';

import type { Post } from '@/domain/post';
import type { Slot } from '@/domain/slot';

import type { PagedList } from '../LiveSource';
import { cacheMessageWrite, cacheReadWrite } from './cachedInquiries';
import { cachePostBody } from './cachedPosts';
import { cacheProductWrite } from './cachedProducts';
import { queryKeys } from './queryKeys';
import {
  applyNotificationListWrite,
  applyNotificationPrefsWrite,
  applyUnreadWrite,
} from '../write-queue/applyNotificationWrites';
import { applyPostWrite, applySlotWrite } from '../write-queue/applyProductWrites';
import { applyNotificationSummaryWrite } from '../write-queue/applySummaryWrites';
import {
  applyBlockWrite,
  applyPageWrite,
  applyProgressWrite,
  applyUserWrite,
} from '../write-queue/applyWrites';
import type { QueuedWrite } from '../write-queue/queuedWrites';

/**
 * Applies a confirmed write to the cache before it leaves the queue. Otherwise the screen would
 * show the old value until a listener reports the new one.
 */
export function cacheSentWrite(queryClient: QueryClient, userId: string, write: QueuedWrite): void {
  function updateQuery<Data>(queryKey: QueryKey, apply: (data: Data, write: QueuedWrite) => Data) {
    const data = queryClient.getQueryData<Data>(queryKey);
    if (data !== undefined) queryClient.setQueryData(queryKey, apply(data, write));
  }

  updateQuery(queryKeys.user, applyUserWrite);
  updateQuery(queryKeys.page, applyPageWrite);
  updateQuery(queryKeys.blocks, applyBlockWrite);
  updateQuery(queryKeys.unreadNotifications, applyUnreadWrite);
  updateQuery(queryKeys.notificationSummary, applyNotificationSummaryWrite);
  updateQuery(queryKeys.notificationList, applyNotificationListWrite);
  updateQuery(queryKeys.notificationPrefs, applyNotificationPrefsWrite);
  if (write.type === 'saveProgress') updateQuery(queryKeys.entitlements, applyProgressWrite);
  if (write.type === 'saveProduct') cacheProductWrite(queryClient, userId, write);
  if (write.type === 'changeSlots') {
    updateQuery<Slot[]>(queryKeys.slots(write.productId), (slots) =>
      applySlotWrite(slots, write, userId),
    );
  }
  if (write.type === 'sendMessage') cacheMessageWrite(queryClient, userId, write);
  if (write.type === 'markInquiryRead') cacheReadWrite(queryClient, userId, write);
  if (write.type === 'savePost') cachePostBody(queryClient, userId, write);
  if (write.type === 'savePost' || write.type === 'deletePost') {
    updateQuery<PagedList<Post>>(queryKeys.posts(write.productId), (list) =>
      applyPostWrite(list, write, userId),
    );
  }
}
