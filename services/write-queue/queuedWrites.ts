import * as z from 'zod';

import { userSchema } from '@/domain/account';
import { blockChangesSchema, blockSchema } from '@/domain/block';
import { timestampSchema } from '@/domain/documents';
import { expectedProductStateSchema } from '@/domain/expectedProductState';
import { storedFileSchema } from '@/domain/files';
import { inquiryHeadingSchema } from '@/domain/inquiry';
import { notificationPrefsSchema } from '@/domain/notificationCategories';
import { pageProfileSchema } from '@/domain/page';
import { postDraftSchema } from '@/domain/post';
import { productDraftSchema } from '@/domain/productDraft';
import { slotChangesSchema } from '@/domain/slot';

/** Every write sets absolute values or has an id, so sending it twice has no second effect. */
export const queuedWriteSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('saveProgress'),
    entitlementId: z.string(),
    changes: z.record(z.string(), z.number()),
  }),
  z.object({
    type: z.literal('updateUser'),
    changes: userSchema.pick({ displayName: true, language: true }).partial(),
  }),
  z.object({
    type: z.literal('updatePage'),
    changes: pageProfileSchema.partial(),
  }),
  // `saveBlock` creates or restores a block. `updateBlock` keeps another device's changes to it.
  z.object({ type: z.literal('saveBlock'), block: blockSchema }),
  z.object({ type: z.literal('updateBlock'), blockId: z.string(), changes: blockChangesSchema }),
  z.object({ type: z.literal('deleteBlock'), blockId: z.string() }),
  z.object({
    type: z.literal('saveProduct'),
    productId: z.string(),
    draft: productDraftSchema,
    expectedState: expectedProductStateSchema.optional(),
  }),
  z.object({ type: z.literal('changeSlots'), productId: z.string(), changes: slotChangesSchema }),
  z.object({
    type: z.literal('savePost'),
    productId: z.string(),
    postId: z.string(),
    draft: postDraftSchema,
  }),
  z.object({ type: z.literal('deletePost'), productId: z.string(), postId: z.string() }),
  z.object({ type: z.literal('markNotificationsRead'), notificationIds: z.array(z.string()) }),
  z.object({ type: z.literal('markAllNotificationsRead'), readUntil: timestampSchema }),
  z.object({ type: z.literal('updateNotificationPrefs'), changes: notificationPrefsSchema }),
  z.object({
    type: z.literal('sendMessage'),
    inquiryId: z.string(),
    messageId: z.string(),
    text: z.string(),
    image: storedFileSchema.nullable(),
    // These two are for the phone's own display, until the server has the message.
    heading: inquiryHeadingSchema,
    writtenAt: timestampSchema,
  }),
  z.object({ type: z.literal('markInquiryRead'), inquiryId: z.string(), seenCount: z.int() }),
]);
export type QueuedWrite = z.infer<typeof queuedWriteSchema>;
export type ProductWrite = Extract<QueuedWrite, { type: 'saveProduct' }>;
export type SlotWrite = Extract<QueuedWrite, { type: 'changeSlots' }>;
export type MessageWrite = Extract<QueuedWrite, { type: 'sendMessage' }>;
export type ReadWrite = Extract<QueuedWrite, { type: 'markInquiryRead' }>;
export type PostWrite = Extract<QueuedWrite, { type: 'savePost' | 'deletePost' }>;

/** Writes to one resource are sent in order. Different resources do not block each other. */
export type Resource =
  | 'user'
  | 'page'
  | 'notifications'
  | 'all-notifications'
  | 'notification-prefs'
  | `${'block' | 'product' | 'slots' | 'post' | 'progress' | 'messages' | 'inquiry'}/${string}`;

export function getResource(write: QueuedWrite): Resource {
  switch (write.type) {
    case 'updateUser':
      return 'user';
    case 'updatePage':
      return 'page';
    case 'saveBlock':
      return `block/${write.block.id}`;
    case 'updateBlock':
    case 'deleteBlock':
      return `block/${write.blockId}`;
    case 'saveProduct':
      return `product/${write.productId}`;
    case 'changeSlots':
      return `slots/${write.productId}`;
    case 'savePost':
    case 'deletePost':
      return `post/${write.postId}`;
    case 'saveProgress':
      return `progress/${write.entitlementId}`;
    case 'sendMessage':
      return `messages/${write.inquiryId}`;
    case 'markInquiryRead':
      return `inquiry/${write.inquiryId}`;
    case 'markNotificationsRead':
      return 'notifications';
    case 'markAllNotificationsRead':
      return 'all-notifications';
    case 'updateNotificationPrefs':
      return 'notification-prefs';
  }
}
