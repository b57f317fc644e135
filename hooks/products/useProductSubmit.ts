import { useMutation, useMutationState } from '@tanstack/react-query';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { toast } from 'sonner-native';
import { useStore } from 'zustand';

import { useTranslation } from '@/contexts/language';
import { useServices } from '@/contexts/services';
import { useSession } from '@/contexts/session';
import { ActionError } from '@/domain/errors';

import { usePushRegistration } from '../notifications/usePushRegistration';

interface SubmitRequest {
  storageKeys: string[];
  valuesHash: string;
  controller: AbortController;
}

/**
 * Submits a product once its uploads and queued writes have reached the server. The request
 * outlives its screen, and a form that reopens shows it. A change of `valuesHash` stops its wait.
 */
export function useProductSubmit(productId: string, valuesHash: string, onSubmitted: () => void) {
  const { translate, translateError } = useTranslation();
  const { dispatchAction } = useServices().backend;
  const { writeQueue, uploadQueue } = useSession();
  const navigation = useNavigation();
  const registerPushToken = usePushRegistration();
  const mutationKey = ['submit-product', productId];

  /** Returns `false` if the request was aborted before the uploads were complete. */
  async function sendRequest({ storageKeys, controller: { signal } }: SubmitRequest) {
    const aborted = new Promise((resolve) => signal.addEventListener('abort', resolve));
    await Promise.race([uploadQueue.waitForUploads(storageKeys), aborted]).catch(
      (cause: unknown) => {
        throw new ActionError('upload-incomplete', `An upload of ${productId} failed.`, { cause });
      },
    );
    if (signal.aborted) return false;

    await writeQueue.sendNow(`product/${productId}`);
    await writeQueue.sendNow(`slots/${productId}`);
    await dispatchAction('submitProduct', { productId });
    return true;
  }

  const mutation = useMutation({
    mutationKey,
    mutationFn: sendRequest,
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
  const [request] = useMutationState({
    filters: { mutationKey, status: 'pending' },
    select: ({ state }) => state.variables as SubmitRequest,
  });
  const isWaitingForUploads = useStore(uploadQueue.store, ({ uploads }) =>
    uploads.some(({ file }) => request?.storageKeys.includes(file.storageKey)),
  );

  // The request would otherwise send half-typed text to review.
  const abortStaleRequest = useEffectEvent(() => {
    if (request && request.valuesHash !== valuesHash) request.controller.abort();
    if (mutation.isError) mutation.reset();
  });
  useEffect(() => abortStaleRequest(), [valuesHash]);

  return {
    submitProduct: (storageKeys: string[]) =>
      mutation.mutate({ storageKeys, valuesHash, controller: new AbortController() }),
    isPending: request !== undefined,
    isWaitingForUploads,
    error: mutation.error,
    stopWaiting: () => request?.controller.abort(),
  };
}
