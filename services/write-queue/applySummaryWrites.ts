// Each function returns server data as it will be after one write. Other writes change nothing.
import type { InquiryRole } from '@/domain/inquiry';
import type { NotificationSummary, UnreadInquirySummary } from '@/domain/unreadSummary';

import { applyReadWrite } from './applyInquiryWrites';
import { applyUnreadWrite } from './applyNotificationWrites';
import type { QueuedWrite } from './queuedWrites';

export function applyNotificationSummaryWrite(
  summary: NotificationSummary,
  write: QueuedWrite,
): NotificationSummary {
  const notifications = applyUnreadWrite(summary.notifications, write);
  // The unlisted notifications are older than any listed one that this write reads.
  const readsUnlisted =
    write.type === 'markAllNotificationsRead' &&
    notifications.length < summary.notifications.length;
  return { notifications, unlistedCounts: readsUnlisted ? {} : summary.unlistedCounts };
}

export function applyInquirySummaryWrite(
  summary: UnreadInquirySummary,
  write: QueuedWrite,
  role: InquiryRole,
): UnreadInquirySummary {
  const inquiries = summary.inquiries.map((inquiry) => applyReadWrite(inquiry, write, role));
  return { ...summary, inquiries };
}
