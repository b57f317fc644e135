import { FieldPath, type Firestore, type Transaction } from 'firebase-admin/firestore';

import { type Entitlement, isEntitlementActive } from '@/domain/order';

import type { ServerContext } from '../context';
import { getNotificationCollections, type PostAnnouncement } from './collections';
import { getCollections } from '../firestore/collections';
import { getProductSubcollections } from '../products/collections';

export const MEMBER_PAGE_SIZE = 200;

/** Call it in the transaction that creates a post. The new document triggers `announcePost`. */
export function createPostAnnouncement(
  firestore: Firestore,
  transaction: Transaction,
  { productId, postId }: { productId: string; postId: string },
): void {
  const { postAnnouncements } = getNotificationCollections(firestore);
  const reference = postAnnouncements.doc(`${productId}_${postId}`);
  transaction.set(reference, { productId, postId, lastEntitlementId: null });
}

async function listNextMembers(
  firestore: Firestore,
  { productId, lastEntitlementId }: PostAnnouncement,
): Promise<Entitlement[]> {
  const query = getCollections(firestore)
    .entitlements.where('productId', '==', productId)
    .orderBy(FieldPath.documentId())
    .limit(MEMBER_PAGE_SIZE);
  const { docs } = await (lastEntitlementId ? query.startAfter(lastEntitlementId) : query).get();
  return docs.map((snapshot) => snapshot.data());
}

/** Commits one page of notifications together with the cursor. Returns whether more can follow. */
function notifyNextMembers(
  { clock, firestore }: ServerContext,
  announcementId: string,
): Promise<boolean> {
  const { notifications } = getCollections(firestore);
  const reference = getNotificationCollections(firestore).postAnnouncements.doc(announcementId);

  return firestore.runTransaction(async (transaction) => {
    const announcement = (await transaction.get(reference)).data();
    if (!announcement) return false;
    const { posts } = getProductSubcollections(firestore, announcement.productId);
    const post = (await transaction.get(posts.doc(announcement.postId))).data();
    if (!post) {
      transaction.delete(reference);
      return false;
    }

    const members = await listNextMembers(firestore, announcement);
    const createdAt = clock.getCurrentTime();
    for (const member of members) {
      if (!isEntitlementActive(member, createdAt) || member.createdAt > post.publishedAt) continue;
      const id = `${member.id}_${post.id}`;
      transaction.set(notifications.doc(id), {
        id,
        kind: 'post-published',
        recipientId: member.buyerId,
        entitlementId: member.id,
        productTitle: member.productTitle,
        postTitle: post.title,
        isRead: false,
        createdAt,
      });
    }

    const lastMemberOfFullPage = members[MEMBER_PAGE_SIZE - 1];
    if (!lastMemberOfFullPage) {
      transaction.delete(reference);
      return false;
    }
    transaction.update(reference, { lastEntitlementId: lastMemberOfFullPage.id });
    return true;
  });
}

/**
 * Notifies each active member who joined before the post. A retry or a concurrent run continues at
 * the stored cursor, so no member is notified twice.
 */
export async function announcePost(context: ServerContext, announcementId: string): Promise<void> {
  let hasMore = true;
  while (hasMore) hasMore = await notifyNextMembers(context, announcementId);
}
