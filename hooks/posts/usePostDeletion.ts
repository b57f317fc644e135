import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import { useSession } from '@/contexts/session';
import { cancelUploads } from '@/services/account/cancelUploads';
import { getPostDraftResource } from '@/services/account/postDrafts';

import { usePostEdits } from './usePostEdits';
import { usePostWrites } from './usePosts';

/** Returns the function that queues the deletion, and drops the post's edits and uploads. */
export function usePostDeletion(productId: string, postId: string): () => void {
  const { writeQueue, draftStore, uploadQueue } = useSession();
  const edits = usePostEdits(productId, postId);
  const writes = usePostWrites(productId).filter((write) => write.postId === postId);

  return () => {
    void impactAsync(ImpactFeedbackStyle.Medium);
    writeQueue.enqueue({ type: 'deletePost', productId, postId });
    draftStore.removeDraft(getPostDraftResource(productId, postId));
    cancelUploads(uploadQueue, [edits, writes]);
  };
}
