import { skipToken, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useServices } from '@/contexts/services';
import { useSession } from '@/contexts/session';
import type { Post, PostDraft } from '@/domain/post';
import { isProductCached } from '@/services/account/cachedProducts';
import { queryKeys } from '@/services/account/queryKeys';
import type { PagedList } from '@/services/LiveSource';
import { applyPostWrite } from '@/services/write-queue/applyProductWrites';
import type { PostWrite } from '@/services/write-queue/queuedWrites';

import { type LiveQuery, useLiveQuery } from '../queries/useLiveQuery';
import { type PagedLiveQuery, usePagedLiveQuery } from '../queries/usePagedLiveQuery';

const EMPTY_LIST: PagedList<Post> = { items: [], hasMore: false };

/** A membership's posts as the server has them, newest first. */
export function usePosts(productId: string): PagedLiveQuery<Post> {
  const { postsRepository } = useServices().backend;
  return usePagedLiveQuery(queryKeys.posts(productId), (itemCount) =>
    postsRepository.watchPosts(productId, itemCount),
  );
}

export function usePostBody(productId: string, postId: string) {
  const { postsRepository } = useServices().backend;
  return useLiveQuery({
    queryKey: queryKeys.postBody(postId),
    source: postsRepository.watchPostBody(productId, postId),
  });
}

/** The queued writes to the posts of a membership, oldest first. */
export function usePostWrites(productId: string): PostWrite[] {
  return useStore(
    useSession().writeQueue.store,
    useShallow(({ entries }) =>
      entries.flatMap(({ write }) =>
        'postId' in write && write.productId === productId ? [write] : [],
      ),
    ),
  );
}

/** With the queued saves applied. A deleted post stays until the server confirms its deletion. */
export function useOwnPosts(productId: string): PagedLiveQuery<Post> {
  const { userId, queryClient } = useSession();
  const query = usePosts(productId);
  const saves = usePostWrites(productId).filter(({ type }) => type === 'savePost');

  // Without a cached list, unsent posts are still shown, and an unsent membership has no others.
  const isListKnown =
    query.data !== undefined || saves.length > 0 || !isProductCached(queryClient, productId);
  if (!isListKnown) return query;

  const data = saves.reduce(
    (list, write) => applyPostWrite(list, write, userId),
    query.data ?? EMPTY_LIST,
  );
  return { ...query, data };
}

/** One post of the cached list, with its queued save applied. `data` also needs the post's body. */
export function useOwnPost(
  productId: string,
  postId: string,
): LiveQuery<PostDraft | null> & { title: string | undefined } {
  const bodyQuery = usePostBody(productId, postId);
  const write = usePostWrites(productId).findLast((queuedWrite) => queuedWrite.postId === postId);
  const queryKey = queryKeys.posts(productId);
  const list = useQuery<PagedList<Post>>({ queryKey, queryFn: skipToken }).data;
  if (write?.type === 'savePost')
    return { ...bodyQuery, title: write.draft.title, data: write.draft };

  const title = list?.items.find(({ id }) => id === postId)?.title;
  if (title === undefined) return { ...bodyQuery, title, data: null };
  const body = bodyQuery.data;
  const data = body && { title, bodyHtml: body.bodyHtml, attachments: body.attachments };
  return { ...bodyQuery, title, data };
}
