import type { Firestore } from 'firebase-admin/firestore';

import type { InquiryRole } from '@/domain/inquiry';

import { getCollections } from '../firestore/collections';
import { processDocuments } from '../firestore/processDocuments';

/** `sentCount` is the sender's message count up to and including the announced message. */
export function getMessageNotificationId(inquiryId: string, role: InquiryRole, sentCount: number) {
  return `${inquiryId}_${role}-message_${sentCount}`;
}

function parseSentCount(notificationId: string): number {
  return Number(notificationId.split('_').at(-1));
}

/** Marks the notifications of the first `seenCount` messages that `recipientId` has received. */
export async function markMessageNotificationsRead(
  firestore: Firestore,
  filter: { inquiryId: string; recipientId: string; seenCount: number },
): Promise<void> {
  const { inquiryId, recipientId, seenCount } = filter;
  const query = getCollections(firestore)
    .notifications.where('recipientId', '==', recipientId)
    .where('inquiryId', '==', inquiryId)
    .where('isRead', '==', false);

  const errors = await processDocuments(query, async ({ id, ref }) => {
    if (parseSentCount(id) <= seenCount) await ref.update({ isRead: true });
  });
  if (errors.length > 0) {
    throw new AggregateError(
      errors,
      `${errors.length} notification(s) of ${inquiryId} stay unread.`,
    );
  }
}
