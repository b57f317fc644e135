import {
  getInquiryRole,
  getUnreadCountAfterRead,
  incrementSentCount,
  type Inquiry,
  type InquiryRole,
  type Message,
  unreadFields,
} from '@/domain/inquiry';

import type { MessageWrite, QueuedWrite } from './queuedWrites';

/** `role` is the user's role in `inquiry`. Other writes change nothing. */
export function applyReadWrite(inquiry: Inquiry, write: QueuedWrite, role: InquiryRole): Inquiry {
  if (write.type !== 'markInquiryRead' || write.inquiryId !== inquiry.id) return inquiry;
  const unreadCount = getUnreadCountAfterRead(inquiry, role, write.seenCount);
  return { ...inquiry, [unreadFields[role]]: unreadCount };
}

/** `messages` are those of the write's thread, newest first. */
export function applyMessageWrite(
  messages: Message[],
  { inquiryId, messageId, text, image, writtenAt }: MessageWrite,
  senderId: string,
): Message[] {
  const role = getInquiryRole(inquiryId, senderId);
  if (!role || messages.some(({ id }) => id === messageId)) return messages;

  const [previousMessage] = messages;
  const message = {
    id: messageId,
    inquiryId,
    senderId,
    text,
    imageKey: image?.storageKey ?? null,
    imageBytes: image?.bytes ?? 0,
    sentCounts: incrementSentCount(previousMessage?.sentCounts, role),
    sentAt: new Date(Math.max(writtenAt.getTime(), previousMessage?.sentAt.getTime() ?? 0)),
  };
  return [message, ...messages];
}
