import {
  getInquiryRole,
  getOtherRole,
  type Inquiry,
  type InquiryHeading,
  type InquiryRole,
  unreadFields,
} from '@/domain/inquiry';
import type { MessageWrite } from '@/services/write-queue/queuedWrites';

/** A thread as one of its parties sees it. `counterpartName` is empty for a deleted account. */
export interface InquirySummary extends InquiryHeading {
  id: string;
  avatarKey: string | null;
  preview: string;
  isOwnPreview: boolean;
  lastMessageAt: Date;
  unreadCount: number;
}

export function summarizeInquiry(inquiry: Inquiry, role: InquiryRole): InquirySummary {
  return {
    id: inquiry.id,
    counterpartName: inquiry[`${getOtherRole(role)}Name`],
    productTitle: inquiry.productTitle,
    avatarKey: role === 'buyer' ? inquiry.sellerAvatarKey : null,
    preview: inquiry.lastMessagePreview,
    isOwnPreview: inquiry.lastSenderId === inquiry[`${role}Id`],
    lastMessageAt: inquiry.lastMessageAt,
    unreadCount: inquiry[unreadFields[role]],
  };
}

/** Newest first. An unsent message is its thread's preview, also if the thread is a new one. */
export function listInquirySummaries(
  inquiries: Inquiry[],
  unsentMessages: MessageWrite[],
  { userId, role }: { userId: string; role: InquiryRole },
): InquirySummary[] {
  const summaries = new Map(inquiries.map((item) => [item.id, summarizeInquiry(item, role)]));
  for (const { inquiryId: id, heading, text, writtenAt } of unsentMessages) {
    if (getInquiryRole(id, userId) !== role) continue;
    const summary = summaries.get(id) ?? { id, ...heading, avatarKey: null, unreadCount: 0 };
    summaries.set(id, { ...summary, preview: text, isOwnPreview: true, lastMessageAt: writtenAt });
  }
  return [...summaries.values()].sort(
    (first, second) => second.lastMessageAt.getTime() - first.lastMessageAt.getTime(),
  );
}
