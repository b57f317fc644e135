import * as z from 'zod';
import { useStore } from 'zustand';

import { useSession } from '@/contexts/session';
import { storedFileSchema } from '@/domain/files';
import { getPostDraftResource } from '@/services/account/postDrafts';

/** The post form's values as typed. */
export const postValuesSchema = z.object({
  title: z.string(),
  bodyHtml: z.string(),
  attachments: z.array(storedFileSchema),
});

/** Returns the unsaved fields of a post, or without `postId` those of the unpublished one. */
export function usePostEdits(productId: string, postId?: string) {
  const resource = getPostDraftResource(productId, postId);
  const edits = useStore(useSession().draftStore.store, ({ drafts }) => drafts[resource]);
  return postValuesSchema.partial().safeParse(edits).data;
}
