import { useServices } from '@/contexts/services';
import { useSession } from '@/contexts/session';
import type { Message } from '@/domain/inquiry';
import { queryKeys } from '@/services/account/queryKeys';
import { applyMessageWrite } from '@/services/write-queue/applyInquiryWrites';

import { useUnsentMessages } from './useUnsentMessages';
import { type PagedLiveQuery, usePagedLiveQuery } from '../queries/usePagedLiveQuery';

export interface ThreadMessages {
  /** The messages that the server has. */
  query: PagedLiveQuery<Message>;
  /** Newest first, starting with the unsent ones. They show even if `query` has no data. */
  messages: Message[];
  unsentCount: number;
}

export function useMessages(inquiryId: string): ThreadMessages {
  const { inquiriesRepository } = useServices().backend;
  const { userId } = useSession();
  const query = usePagedLiveQuery(queryKeys.messages(inquiryId), (itemCount) =>
    inquiriesRepository.watchMessages(inquiryId, itemCount),
  );
  const sentMessages = query.data?.items ?? [];
  const messages = useUnsentMessages()
    .filter((write) => write.inquiryId === inquiryId)
    .reduce((items, write) => applyMessageWrite(items, write, userId), sentMessages);

  return { query, messages, unsentCount: messages.length - sentMessages.length };
}
