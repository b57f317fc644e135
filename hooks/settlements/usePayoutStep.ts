import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useServices } from '@/contexts/services';
import { useSession } from '@/contexts/session';
import type { DuePayout, PendingTransfer } from '@/domain/settlementPayout';
import { queryKeys } from '@/services/account/queryKeys';

export type PayoutStep =
  | { kind: 'record'; payout: DuePayout }
  | { kind: 'complete' | 'takeOver'; payout: PendingTransfer };

/** Returns a function that runs `step`. Calling it again after a lost response is harmless. */
export function usePayoutStep(step: PayoutStep): () => Promise<unknown> {
  const { dispatchAction } = useServices().backend;
  const { queryClient } = useSession();
  const [newPayoutId] = useState(() => randomUUID());

  function dispatchStep() {
    switch (step.kind) {
      case 'record':
        return dispatchAction('recordPayout', {
          payoutId: newPayoutId,
          sellerId: step.payout.sellerId,
          settlementIds: step.payout.settlements.map(({ id }) => id),
          amountKrw: step.payout.amountKrw,
        });
      case 'complete':
        return dispatchAction('completeTransfer', { payoutId: step.payout.payoutId });
      case 'takeOver':
        return dispatchAction('takeOverTransfer', { payoutId: step.payout.payoutId });
    }
  }

  // A reset discards the old list, so a completed transfer disappears even if the refetch fails.
  return () =>
    dispatchStep().finally(() => void queryClient.resetQueries({ queryKey: queryKeys.duePayouts }));
}
