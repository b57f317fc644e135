import type { Resource } from '../write-queue/queuedWrites';

/** The key of a post's edits in the draft store. A membership has one unpublished post at a time. */
export function getPostDraftResource(productId: string, postId = 'new'): Resource {
  return `post/${productId}/${postId}`;
}
