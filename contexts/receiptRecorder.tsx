import { createContext, type PropsWithChildren, useState } from 'react';
import { useStore } from 'zustand';

import { ReceiptRecorder } from '@/services/billing/ReceiptRecorder';

import { useServices } from './services';
import { useRequiredContext } from './useRequiredContext';

const ReceiptRecorderContext = createContext<ReceiptRecorder | null>(null);

/** Mounted once per account, so that no receipt in memory outlives a sign-out. */
export function ReceiptRecorderProvider({ children }: PropsWithChildren) {
  const { backend, billingService, crashReporter } = useServices();
  const { dispatchAction } = backend;
  const [recorder] = useState(
    () => new ReceiptRecorder({ billingService, dispatchAction, crashReporter }),
  );

  return <ReceiptRecorderContext value={recorder}>{children}</ReceiptRecorderContext>;
}

export function useReceiptRecorder(): ReceiptRecorder {
  return useRequiredContext(ReceiptRecorderContext, 'ReceiptRecorderContext');
}

export function useHasDelayedReceipts(): boolean {
  return useStore(useReceiptRecorder().state, (state) => state.delayedReceipts.length > 0);
}
