import { useMutation } from '@tanstack/react-query';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { toast } from 'sonner-native';

import { useIsOnline } from '@/contexts/connectivity';
import { useTranslation } from '@/contexts/language';
import { useServices } from '@/contexts/services';
import { useSession } from '@/contexts/session';
import { listMissingFields, type ProductDraft } from '@/domain/productDraft';

import type { FileUploads } from '../media/useFileUploads';
import { usePushRegistration } from '../notifications/usePushRegistration';

/** `update` saves a product that is in review or approved. Only `draft` may be incomplete. */
export type SaveIntent = 'draft' | 'submit' | 'update';

const SUCCESS_MESSAGES = {
  draft: 'productForm.draftSaved',
  submit: 'productForm.submitted',
  update: 'productForm.changesSaved',
} as const;

interface ProductSaveOptions {
  productId: string;
  fileUploads: FileUploads;
  /** Returns the form's current content, or `undefined` while it is invalid. */
  readDraft: () => ProductDraft | undefined;
}

/** The mutation's result is `false` if it stopped because the form needs the creator's attention. */
export function useProductSave({ productId, fileUploads, readDraft }: ProductSaveOptions) {
  const { translate } = useTranslation();
  const { dispatchAction } = useServices().backend;
  const { writeQueue } = useSession();
  const isOnline = useIsOnline();
  const registerPushToken = usePushRegistration();

  function enqueueDraft(intent: SaveIntent): boolean {
    const draft = readDraft();
    if (!draft || (intent !== 'draft' && listMissingFields(draft).length > 0)) return false;
    writeQueue.enqueue({ type: 'saveProduct', productId, draft });
    return true;
  }

  async function saveProduct(intent: SaveIntent): Promise<boolean> {
    // An upload can take minutes or fail, so a draft's other fields do not wait for it.
    if (intent === 'draft' && fileUploads.uploads.length > 0) enqueueDraft(intent);
    if (!(await fileUploads.waitForUploads()) || !enqueueDraft(intent)) return false;

    if (intent === 'submit') {
      await writeQueue.sendNow(`product/${productId}`);
      await dispatchAction('submitProduct', { productId });
    }
    return true;
  }

  return useMutation({
    mutationFn: saveProduct,
    onSuccess(isSaved, intent) {
      if (!isSaved) return;
      void notificationAsync(NotificationFeedbackType.Success);
      toast.success(translate(isOnline ? SUCCESS_MESSAGES[intent] : 'common.savedOffline'));
      if (intent === 'submit') registerPushToken({ shouldPrompt: true });
    },
  });
}
