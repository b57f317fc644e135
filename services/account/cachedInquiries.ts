import type { QueryClient } from '@tanstack/react-query';

import { getInquiryRole, type Inquiry, type Message } from '@/domain/inquiry';
import type { UnreadInquirySummary } from '@/domain/unreadSummary';

import type { PagedList } from '../LiveSource';
import { queryKeys } from './queryKeys';
import { applyMessageWrite, applyReadWrite } from '../write-queue/applyInquiryWrites';
import { applyInquirySummaryWrite } from '../write-queue/applySummaryWrites';
import type { MessageWrite, ReadWrite } from '../write-queue/queuedWrites';

export function cacheMessageWrite(queryClient: QueryClient, userId: string, write: MessageWrite) {
  queryClient.setQueryData<PagedList<Message>>(
    queryKeys.messages(write.inquiryId),
    (list) => list && { ...list, items: applyMessageWrite(list.items, write, userId) },
  );
}

export function cacheReadWrite(queryClient: QueryClient, userId: string, write: ReadWrite) {
  const role = getInquiryRole(write.inquiryId, userId);
  if (!role) return;
  const markRead = (inquiry: Inquiry) => applyReadWrite(inquiry, write, role);

  queryClient.setQueryData<Inquiry | null>(
    queryKeys.inquiry(write.inquiryId),
    (inquiry) => inquiry && markRead(inquiry),
  );
  queryClient.setQueryData<UnreadInquirySummary>(
    queryKeys.unreadInquiries(role),
    (summary) => summary && applyInquirySummaryWrite(summary, write, role),
  );
  queryClient.setQueryData<PagedList<Inquiry>>(
    queryKeys.inquiryList(role),
    (list) => list && { ...list, items: list.items.map(markRead) },
  );
}
