import { createContext, type PropsWithChildren, useState } from 'react';

import { useRequiredContext } from './useRequiredContext';

type PendingPurchase = [
  entitlementId: string | null,
  setEntitlementId: (id: string | null) => void,
];

const PendingPurchaseContext = createContext<PendingPurchase | null>(null);

/** Remembers the purchase that a link named while nobody was signed in. */
export function PendingPurchaseProvider({ children }: PropsWithChildren) {
  return (
    <PendingPurchaseContext value={useState<string | null>(null)}>
      {children}
    </PendingPurchaseContext>
  );
}

export function usePendingPurchase(): PendingPurchase {
  return useRequiredContext(PendingPurchaseContext, 'PendingPurchaseContext');
}
