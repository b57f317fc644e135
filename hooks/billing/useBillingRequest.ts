import { useMutation } from '@tanstack/react-query';
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { useEffect } from 'react';

import { useIsOnline } from '@/contexts/connectivity';
import { useHasDelayedReceipts, useReceiptRecorder } from '@/contexts/receiptRecorder';
import { useServices } from '@/contexts/services';
import { type BillingRequest, runBillingRequest } from '@/services/billing/runBillingRequest';

export type BillingRequestState = ReturnType<typeof useBillingRequest>;

/** A screen's one request to the store at a time. It runs to its end if the screen closes. */
export function useBillingRequest() {
  const { backend, billingService } = useServices();
  const recorder = useReceiptRecorder();
  const hasDelayedReceipts = useHasDelayedReceipts();
  const isOnline = useIsOnline();
  const context = { billingService, dispatchAction: backend.dispatchAction, recorder };

  const { mutate, reset, variables, data, error, isPending } = useMutation({
    mutationFn: (request: BillingRequest) => runBillingRequest(context, request),
    onSuccess: (outcome) => {
      if (outcome === 'granted') void notificationAsync(NotificationFeedbackType.Success);
    },
  });

  // Once the store decides a pending payment, the replay announces the result.
  useEffect(() => {
    if (data === 'pending') return billingService.onEntitlementChange(reset);
  }, [billingService, data, reset]);

  const canStart = isOnline && !isPending;
  return {
    startRequest: mutate,
    clearResult: reset,
    request: variables,
    outcome: data,
    error,
    runningKind: isPending ? variables.kind : null,
    hasDelayedReceipts,
    canStart,
    /** A delayed purchase is not in the plan or the balance yet, which invites a second payment. */
    canPurchase: canStart && !hasDelayedReceipts,
  };
}
