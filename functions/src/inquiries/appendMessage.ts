import type { Transaction } from 'firebase-admin/firestore';

import type { StoredFile } from '@/domain/files';
import {
  getCounterpartId,
  incrementSentCount,
  type Inquiry,
  parseInquiryId,
} from '@/domain/inquiry';

import { getInquiryCollection, getMessageCollection } from './collections';
import { getPartyRole } from './getPartyRole';
import { getMessageNotificationId } from './messageNotifications';
import { readThread } from './readThread';
import type { ServerContext } from '../context';
import { getCollections } from '../firestore/collections';
import { truncateText } from '../truncateText';

const MAX_PREVIEW_LENGTH = 140;

interface NewMessage {
  inquiryId: string;
  messageId: string;
  senderId: string;
  text: string;
  /** A verified upload of the sender. */
  image?: StoredFile;
  /** Creates no notification, for an event that has its own. */
  isSilent?: boolean;
}

type AppendResult = 'appended' | 'duplicate' | 'inquiry-blocked' | 'inquiry-closed';

/** Follows the previous message even if this instance's clock is behind. */
function getSentAt(now: Date, inquiry: Inquiry | undefined): Date {
  const earliestTime = inquiry ? inquiry.lastMessageAt.getTime() + 1 : 0;
  return new Date(Math.max(now.getTime(), earliestTime));
}

/**
 * Appends a message, and creates the thread if needed. Any result but `appended` writes nothing.
 * It reads and then writes, so it goes after the reads of `transaction` and before its writes.
 */
export async function appendMessage(
  { firestore, clock }: ServerContext,
  transaction: Transaction,
  { inquiryId, messageId, senderId, text, image, isSilent = false }: NewMessage,
): Promise<AppendResult> {
  const role = getPartyRole(inquiryId, senderId);
  const messageReference = getMessageCollection(firestore, inquiryId).doc(messageId);
  const [{ inquiry, isBlocked, names }, storedMessage] = await Promise.all([
    readThread(firestore, transaction, inquiryId),
    transaction.get(messageReference),
  ]);
  if (storedMessage.exists) return 'duplicate';
  if (!names) return 'inquiry-closed';
  if (isBlocked) return 'inquiry-blocked';

  const sentAt = getSentAt(clock.getCurrentTime(), inquiry);
  const sentCounts = incrementSentCount(inquiry?.sentCounts, role);
  const preview = truncateText(text.replace(/\s+/g, ' '), MAX_PREVIEW_LENGTH);

  transaction.create(messageReference, {
    id: messageId,
    inquiryId,
    senderId,
    text,
    imageKey: image?.storageKey ?? null,
    imageBytes: image?.bytes ?? 0,
    sentCounts,
    sentAt,
  });
  transaction.set(getInquiryCollection(firestore).doc(inquiryId), {
    id: inquiryId,
    ...parseInquiryId(inquiryId),
    ...names,
    lastMessageAt: sentAt,
    lastSenderId: senderId,
    lastMessagePreview: preview,
    sentCounts,
    unreadForBuyer: (inquiry?.unreadForBuyer ?? 0) + (role === 'seller' ? 1 : 0),
    unreadForSeller: (inquiry?.unreadForSeller ?? 0) + (role === 'buyer' ? 1 : 0),
    isClosed: false,
  });
  if (isSilent) return 'appended';

  const notificationId = getMessageNotificationId(inquiryId, role, sentCounts[role]);
  transaction.create(getCollections(firestore).notifications.doc(notificationId), {
    id: notificationId,
    kind: 'inquiry-message',
    recipientId: getCounterpartId(inquiryId, role),
    inquiryId,
    senderName: names[`${role}Name`],
    preview,
    isRead: false,
    createdAt: sentAt,
  });
  return 'appended';
}
