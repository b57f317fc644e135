import { useMutation, useMutationState } from '@tanstack/react-query';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';

import { useTranslation } from '@/contexts/language';
import { useServices } from '@/contexts/services';
import { useSession } from '@/contexts/session';
import { ActionError } from '@/domain/errors';
import { toast } from '@/services/toast';

import type { ProductValues } from './productFormValues';
import { usePushPermissionRequest } from '../notifications/usePushPermission';

interface SubmitRequest {
  storageKeys: string[];
  controller: AbortController;
}

/**
 * Submits a product once its uploads and queued writes have reached the server. The request
 * outlives its screen, and a form that reopens shows it. An edit stops its wait.
 */
export function useProductSubmit(
  productId: string,
  values: ProductValues,
  onSubmitted: () => void,
) {
  const { translate, translateError } = useTranslation();
  const { dispatchAction } = useServices().backend;
  const { writeQueue, uploadQueue, draftStore } = useSession();
  const navigation = useNavigation();
  const requestPermission = usePushPermissionRequest();
  const mutationKey = ['submit-product', productId];

  /** Returns `false` if `signal` was aborted before the product's writes had been sent. */
  async function submitWhenSaved(storageKeys: string[], signal: AbortSignal) {
    const aborted = new Promise((resolve) => signal.addEventListener('abort', resolve));
    await Promise.race([uploadQueue.waitForUploads(storageKeys), aborted]).catch(
      (cause: unknown) => {
        throw new ActionError('upload-incomplete', `An upload of ${productId} failed.`, { cause });
      },
    );
    for (const resource of [`product/${productId}`, `slots/${productId}`] as const) {
      if (!signal.aborted) await writeQueue.sendNow(resource);
    }
    if (signal.aborted) return false;

    await dispatchAction('submitProduct', { productId });
    return true;
  }

  function sendRequest({ storageKeys, controller }: SubmitRequest) {
    // Each edit is stored as a draft. The request would otherwise send half-typed text to review.
    const unsubscribe = draftStore.store.subscribe(({ drafts }) => {
      if (`product/${productId}` in drafts) controller.abort();
    });
    return submitWhenSaved(storageKeys, controller.signal).finally(unsubscribe);
  }

  const mutation = useMutation({
    mutationKey,
    mutationFn: sendRequest,
    onSuccess(isSubmitted) {
      if (!isSubmitted) return;
      void notificationAsync(NotificationFeedbackType.Success);
      toast.success(translate('productForm.submitted'));
      requestPermission();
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

  const clearError = useEffectEvent(() => {
    if (mutation.isError) mutation.reset();
  });
  useEffect(() => clearError(), [values]);

  return {
    submitProduct: (storageKeys: string[]) =>
      mutation.mutate({ storageKeys, controller: new AbortController() }),
    isPending: request !== undefined,
    isWaitingForUploads,
    error: mutation.error,
    stopWaiting: () => request?.controller.abort(),
  };
}
