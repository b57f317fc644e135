import * as z from 'zod';

import { userSchema } from '@/domain/account';
import { blockSchema, pageSchema } from '@/domain/page';
import { productDraftSchema } from '@/domain/product';

/** Every write sets absolute values, so sending it twice has the same result as sending it once. */
export const queuedWriteSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('updateUser'),
    changes: userSchema.pick({ displayName: true, language: true }).partial(),
  }),
  z.object({
    type: z.literal('updatePage'),
    changes: pageSchema.pick({ title: true, bio: true, avatarKey: true, theme: true }).partial(),
  }),
  z.object({ type: z.literal('saveBlock'), block: blockSchema }),
  z.object({ type: z.literal('deleteBlock'), blockId: z.string() }),
  z.object({ type: z.literal('saveProduct'), productId: z.string(), draft: productDraftSchema }),
  z.object({ type: z.literal('markNotificationsRead'), notificationIds: z.array(z.string()) }),
]);
export type QueuedWrite = z.infer<typeof queuedWriteSchema>;
export type ProductWrite = Extract<QueuedWrite, { type: 'saveProduct' }>;

/** Writes to one resource are sent in order. Different resources do not block each other. */
export type Resource = 'user' | 'page' | 'notifications' | `block/${string}` | `product/${string}`;

export function getResource(write: QueuedWrite): Resource {
  switch (write.type) {
    case 'updateUser':
      return 'user';
    case 'updatePage':
      return 'page';
    case 'saveBlock':
      return `block/${write.block.id}`;
    case 'deleteBlock':
      return `block/${write.blockId}`;
    case 'saveProduct':
      return `product/${write.productId}`;
    case 'markNotificationsRead':
      return 'notifications';
  }
}

/** Returns one write with the effect of `earlier` followed by `later`, both to one resource. */
export function mergeWrites(earlier: QueuedWrite, later: QueuedWrite): QueuedWrite {
  if (earlier.type === 'updateUser' && later.type === 'updateUser') {
    return { ...later, changes: { ...earlier.changes, ...later.changes } };
  }
  if (earlier.type === 'updatePage' && later.type === 'updatePage') {
    return { ...later, changes: { ...earlier.changes, ...later.changes } };
  }
  if (earlier.type === 'markNotificationsRead' && later.type === 'markNotificationsRead') {
    const notificationIds = new Set([...earlier.notificationIds, ...later.notificationIds]);
    return { ...later, notificationIds: [...notificationIds] };
  }
  return later;
}
