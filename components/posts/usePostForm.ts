import { revalidateLogic } from '@tanstack/react-form';
import { randomUUID } from 'expo-crypto';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useState } from 'react';
import * as z from 'zod';

import { useIsOnline } from '@/contexts/connectivity';
import { useTranslation } from '@/contexts/language';
import { useSession } from '@/contexts/session';
import { limits } from '@/domain/limits';
import { isPostEmpty, type PostDraft, postDraftSchema } from '@/domain/post';
import { failWith } from '@/domain/validation';
import { useFileImport } from '@/hooks/media/useFileImport';
import { postValuesSchema } from '@/hooks/posts/usePostEdits';
import { useFormDraft } from '@/hooks/queries/useFormDraft';
import { cancelUploads } from '@/services/account/cancelUploads';
import { getPostDraftResource } from '@/services/account/postDrafts';
import { toast } from '@/services/toast';

import { navigateBack } from '../ui/ScreenHeader';
import { useAppForm } from '../ui/useAppForm';

const EMPTY_POST: PostDraft = { title: '', bodyHtml: '', attachments: [] };

const postFormSchema = z
  .custom<PostDraft>()
  .transform((values): z.input<typeof postDraftSchema> => values)
  .pipe(
    postDraftSchema.refine((post) => !isPostEmpty(post), {
      ...failWith('post-empty'),
      path: ['bodyHtml'],
    }),
  );

export interface PostFormTarget {
  productId: string;
  /** Absent for a new post. */
  post?: { id: string; content: PostDraft };
}

export function usePostForm({ productId, post }: PostFormTarget) {
  const { translate } = useTranslation();
  const { writeQueue, uploadQueue } = useSession();
  const isOnline = useIsOnline();
  const [postId] = useState(() => post?.id ?? randomUUID());
  const savedValues = post?.content ?? EMPTY_POST;

  const form = useAppForm({
    defaultValues: savedValues,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: postFormSchema },
    onSubmit: ({ value }) => savePost(postDraftSchema.parse(value)),
  });
  const { values, unsavedFields, removeDraft, discardEdits } = useFormDraft({
    form,
    resource: getPostDraftResource(productId, post?.id),
    schema: postValuesSchema,
    savedValues,
  });
  const fileImport = useFileImport({
    availableCount: limits.maxAttachmentCount - values.attachments.length,
    limitCode: 'too-many-attachments',
    onAdded: (file) => form.setFieldValue('attachments', (files) => [...files, file]),
  });

  function hasUnfinishedUploads({ attachments }: PostDraft): boolean {
    const { uploads } = uploadQueue.store.getState();
    const uploadKeys = uploads.map(({ file }) => file.storageKey);
    return attachments.some(({ storageKey }) => uploadKeys.includes(storageKey));
  }

  function savePost(draft: PostDraft) {
    writeQueue.enqueue({ type: 'savePost', productId, postId, draft });
    removeDraft();
    void notificationAsync(NotificationFeedbackType.Success);
    // Otherwise the list shows the result, which can be a refusal.
    if (!isOnline) toast.success(translate('common.savedOffline'));
    else if (hasUnfinishedUploads(draft)) toast.info(translate('posts.publishing'));
    navigateBack();
  }

  function discardPost() {
    const savedKeys = savedValues.attachments.map(({ storageKey }) => storageKey);
    const addedFiles = values.attachments.filter(
      ({ storageKey }) => !savedKeys.includes(storageKey),
    );
    cancelUploads(uploadQueue, addedFiles);
    discardEdits();
    navigateBack();
  }

  return { form, fileImport, hasEdits: unsavedFields.length > 0, discardPost };
}
