import { useMutation } from '@tanstack/react-query';

import { useTranslation } from '@/contexts/language';
import { useSession } from '@/contexts/session';

import { useImagePicker } from '../../image-crop/useImagePicker';
import { useProductFormContext } from '../productFormContext';

/** Picks an image, queues its upload, and passes its key to `onAdded`. */
export function useImageUpload(usage: 'cover' | 'preview', onAdded: (storageKey: string) => void) {
  const { translate, translateError } = useTranslation();
  const { uploadQueue } = useSession();
  const { pickImage, cropDialog } = useImagePicker();
  const { showUndoToast } = useProductFormContext();
  const picker = useMutation({
    mutationFn: async () => {
      const file = await pickImage(usage);
      if (file) onAdded((await uploadQueue.add(file)).storageKey);
    },
  });

  return {
    addImage: picker.mutate,
    isAdding: picker.isPending,
    error: picker.error ? translateError(picker.error) : undefined,
    cropDialog,
    /** Cancels an unfinished upload, which deletes its local copy. Otherwise it offers Undo. */
    finishRemoval(storageKey: string, onUndo: () => void) {
      const { uploads } = uploadQueue.store.getState();
      if (uploads.some(({ file }) => file.storageKey === storageKey))
        uploadQueue.cancel(storageKey);
      else showUndoToast(translate(`productForm.${usage}Removed`), onUndo);
    },
  };
}
