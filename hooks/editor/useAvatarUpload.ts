import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { toast } from 'sonner-native';

import { useTranslation } from '@/contexts/language';
import { useServices } from '@/contexts/services';
import { getErrorCode } from '@/domain/errors';
import type { UploadTask } from '@/services/MediaStore';

import { usePageWrites } from './usePageWrites';

/** Picks an image, uploads it, and queues it as the page's avatar. */
export function useAvatarUpload() {
  const { translate } = useTranslation();
  const { filePicker, mediaStore } = useServices();
  const { updateProfile } = usePageWrites();
  const [uploadedFraction, setUploadedFraction] = useState<number | null>(null);
  const uploadIdRef = useRef<string | null>(null);

  async function startUpload(): Promise<UploadTask | null> {
    setUploadedFraction(null);
    uploadIdRef.current = null;
    const image = await filePicker.pickImage('avatar');
    if (!image) return null;
    setUploadedFraction(0);
    return mediaStore.upload(image, ({ transferredBytes, totalBytes }) =>
      setUploadedFraction(transferredBytes / totalBytes),
    );
  }

  const upload = useMutation({
    async mutationFn(resumedUploadId: string | null) {
      const task = resumedUploadId ? mediaStore.resume(resumedUploadId) : await startUpload();
      if (!task) return;
      uploadIdRef.current = task.id;
      updateProfile({ avatarKey: (await task.result).storageKey });
    },
    // The sheet that shows the cause can be closed by then.
    onError: () => toast.error(translate('editor.photoFailed')),
  });

  return {
    /** From 0 to 1 during an upload, and otherwise `null`. */
    uploadedFraction: upload.isPending ? uploadedFraction : null,
    isPending: upload.isPending,
    error: upload.error,
    pickImage: () => upload.mutate(null),
    retry: () =>
      upload.mutate(getErrorCode(upload.error) === 'unreachable' ? uploadIdRef.current : null),
  };
}

export type AvatarUpload = ReturnType<typeof useAvatarUpload>;
