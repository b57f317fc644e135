import type { QueryClient } from '@tanstack/react-query';

import type { PostBody } from '@/domain/post';

import { queryKeys } from './queryKeys';
import type { PostWrite } from '../write-queue/queuedWrites';

/** Lets a post reopen with its new text before a listener has reported it. */
export function cachePostBody(
  queryClient: QueryClient,
  ownerId: string,
  { productId, postId, draft }: Extract<PostWrite, { type: 'savePost' }>,
): void {
  queryClient.setQueryData<PostBody | null>(queryKeys.postBody(postId), (cachedBody) => ({
    id: postId,
    productId,
    ownerId,
    bodyHtml: draft.bodyHtml,
    // Only the server derives it, and the post form does not read it.
    bodyMarkdown: cachedBody?.bodyMarkdown ?? '',
    attachments: draft.attachments,
    assetKeys: draft.attachments.map(({ storageKey }) => storageKey),
  }));
}
