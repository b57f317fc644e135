import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

import { useIsOnline } from '@/contexts/connectivity';
import { useTranslation } from '@/contexts/language';
import { useHasDelayedReceipts, useReceiptRecorder } from '@/contexts/receiptRecorder';
import { useServices } from '@/contexts/services';
import { formatGrantedPurchase } from '@/i18n/formatGrantedPurchase';
import { toast } from '@/services/toast';

const RETRY_INTERVAL_MS = 15_000;

/**
 * Records the store's unfinished transactions at launch, on reconnection, on return to the
 * foreground and when the store reports one, and at an interval while one is delayed.
 */
export function useReceiptReplay(): void {
  const { billingService } = useServices();
  const { translate } = useTranslation();
  const recorder = useReceiptRecorder();
  const hasDelayedReceipts = useHasDelayedReceipts();
  const isOnline = useIsOnline();

  const replayReceipts = useEffectEvent(async () => {
    for (const { productId } of await recorder.replayReceipts()) {
      const message = formatGrantedPurchase(translate, productId);
      toast.success(message, { id: message });
    }
  });

  useEffect(() => {
    if (!isOnline) return;
    void replayReceipts();
    const unsubscribe = billingService.onEntitlementChange(() => void replayReceipts());
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void replayReceipts();
    });
    return () => {
      unsubscribe();
      subscription.remove();
    };
  }, [billingService, isOnline]);

  useEffect(() => {
    if (!isOnline || !hasDelayedReceipts) return;
    const timer = setInterval(() => void replayReceipts(), RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [hasDelayedReceipts, isOnline]);
}
