import { useMutation } from '@tanstack/react-query';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useNavigation } from 'expo-router';
import { useRef, useState } from 'react';
import { toast } from 'sonner-native';

import { useTranslation } from '@/contexts/language';
import { useServices } from '@/contexts/services';
import { useSession } from '@/contexts/session';
import { ActionError } from '@/domain/errors';

import { usePushRegistration } from '../notifications/usePushRegistration';

/**
 * Submits a product once its uploads and queued writes have reached the server. The submission
 * continues after its screen has closed, and then reports its result in a toast.
 */
export function useProductSubmit(productId: string, onSubmitted: () => void) {
  const { translate, translateError } = useTranslation();
  const { dispatchAction } = useServices().backend;
  const { writeQueue, uploadQueue } = useSession();
  const navigation = useNavigation();
  const registerPushToken = usePushRegistration();
  const controllerRef = useRef<AbortController>(null);
  const [areUploadsComplete, setAreUploadsComplete] = useState(false);

  /** Returns `false` if `stopWaiting` was called before the uploads were complete. */
  async function submitProduct(storageKeys: string[]): Promise<boolean> {
    const controller = new AbortController();
    controllerRef.current = controller;
    setAreUploadsComplete(false);
    const [uploads] = await Promise.allSettled([uploadQueue.waitForUploads(storageKeys)]);
    if (controller.signal.aborted) return false;
    if (uploads.status === 'rejected') {
      const message = `An upload of product ${productId} failed.`;
      throw new ActionError('upload-incomplete', message, { cause: uploads.reason });
    }
    setAreUploadsComplete(true);

    await writeQueue.sendNow(`product/${productId}`);
    await writeQueue.sendNow(`slots/${productId}`);
    await dispatchAction('submitProduct', { productId });
    return true;
  }

  const mutation = useMutation({
    mutationFn: submitProduct,
    onSuccess(isSubmitted) {
      if (!isSubmitted) return;
      void notificationAsync(NotificationFeedbackType.Success);
      toast.success(translate('productForm.submitted'));
      registerPushToken({ shouldPrompt: true });
      if (navigation.isFocused()) onSubmitted();
    },
    onError(error) {
      if (navigation.isFocused()) return;
      toast.error(translate('productForm.notSubmitted', { reason: translateError(error) }));
    },
  });

  return {
    submitProduct: mutation.mutate,
    isPending: mutation.isPending,
    isWaitingForUploads: mutation.isPending && !areUploadsComplete,
    error: mutation.error,
    /** Also clears `error`. Does nothing once the product is being sent. */
    stopWaiting() {
      if (mutation.isPending && areUploadsComplete) return;
      controllerRef.current?.abort();
      mutation.reset();
    },
  };
}
