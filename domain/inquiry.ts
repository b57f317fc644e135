import * as z from 'zod';

import { timestampSchema } from './documents';
import { limits } from './limits';
import { createTextSchema } from './validation';

export type InquiryRole = 'buyer' | 'seller';

export interface InquiryKey {
  buyerId: string;
  sellerId: string;
  productId: string;
}

/** `{buyerId}_{sellerId}_{productId}`. A Firebase uid has no underscore; a product id can. */
export const inquiryIdSchema = z
  .string()
  .regex(/^([A-Za-z0-9-]{1,128}_){2}[A-Za-z0-9][\w-]{0,255}$/);

export const messageTextSchema = createTextSchema(limits.maxMessageLength, 'text-too-long');

/** How many messages each party has sent. */
const sentCountsSchema = z.object({ buyer: z.int(), seller: z.int() });
type SentCounts = z.infer<typeof sentCountsSchema>;

/** `inquiries/{id}`, created with its first message. Each message refreshes the names. */
export const inquirySchema = z.object({
  id: z.string(),
  buyerId: z.string(),
  sellerId: z.string(),
  productId: z.string(),
  buyerName: z.string(),
  sellerName: z.string(),
  sellerAvatarKey: z.string().nullable(),
  productTitle: z.string(),
  lastMessageAt: timestampSchema,
  lastSenderId: z.string(),
  /** Empty for a message that has only an image. */
  lastMessagePreview: z.string(),
  sentCounts: sentCountsSchema,
  unreadForBuyer: z.int(),
  unreadForSeller: z.int(),
  /** Whether a party has deleted their account, which makes the thread read-only. */
  isClosed: z.boolean(),
});
export type Inquiry = z.infer<typeof inquirySchema>;

/** `inquiries/{inquiryId}/messages/{id}`. `sentAt` strictly increases within a thread. */
export const messageSchema = z.object({
  id: z.string(),
  inquiryId: z.string(),
  senderId: z.string(),
  text: z.string(),
  imageKey: z.string().nullable(),
  imageBytes: z.int(),
  /** The thread's counts up to and including this message. */
  sentCounts: sentCountsSchema,
  sentAt: timestampSchema,
});
export type Message = z.infer<typeof messageSchema>;

/** `userBlocks/{id}`: which of two users has blocked the other, in all of their threads. */
export const userBlockSchema = z.object({ blockerIds: z.array(z.string()) });

/** What names a thread before its document exists. */
export const inquiryHeadingSchema = z.object({
  counterpartName: z.string(),
  productTitle: z.string(),
});
export type InquiryHeading = z.infer<typeof inquiryHeadingSchema>;

export const unreadFields = { buyer: 'unreadForBuyer', seller: 'unreadForSeller' } as const;

export function getInquiryId({ buyerId, sellerId, productId }: InquiryKey): string {
  return `${buyerId}_${sellerId}_${productId}`;
}

/** `inquiryId` must match `inquiryIdSchema`. */
export function parseInquiryId(inquiryId: string): InquiryKey {
  const [buyerId = '', sellerId = '', ...productIdParts] = inquiryId.split('_');
  return { buyerId, sellerId, productId: productIdParts.join('_') };
}

/** Returns `null` for a user who is not a party. Nobody has a thread with themselves. */
export function getInquiryRole(inquiryId: string, userId: string): InquiryRole | null {
  const { buyerId, sellerId } = parseInquiryId(inquiryId);
  if (buyerId === sellerId) return null;
  if (userId === buyerId) return 'buyer';
  return userId === sellerId ? 'seller' : null;
}

export function getOtherRole(role: InquiryRole): InquiryRole {
  return role === 'buyer' ? 'seller' : 'buyer';
}

export function getCounterpartId(inquiryId: string, role: InquiryRole): string {
  return parseInquiryId(inquiryId)[`${getOtherRole(role)}Id`];
}

/** The same for all threads of two users, whichever of them is the seller. */
export function getUserBlockId(inquiryId: string): string {
  const { buyerId, sellerId } = parseInquiryId(inquiryId);
  return [buyerId, sellerId].sort().join('_');
}

export function incrementSentCount(counts: SentCounts | undefined, role: InquiryRole): SentCounts {
  const previousCounts = counts ?? { buyer: 0, seller: 0 };
  return { ...previousCounts, [role]: previousCounts[role] + 1 };
}

/**
 * Returns the unread count of `role` after it has seen the other party's first `seenCount`
 * messages. It never rises, so a repeated or late read changes nothing.
 */
export function getUnreadCountAfterRead(inquiry: Inquiry, role: InquiryRole, seenCount: number) {
  const unseenCount = Math.max(0, inquiry.sentCounts[getOtherRole(role)] - seenCount);
  return Math.min(inquiry[unreadFields[role]], unseenCount);
}
