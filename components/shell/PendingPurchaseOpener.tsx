import { router } from 'expo-router';
import { useEffect } from 'react';

import { usePendingPurchase } from '@/contexts/pendingPurchase';

/** Opens the purchase that was requested before sign-in, above the Library. */
export function PendingPurchaseOpener() {
  const [entitlementId, setPendingId] = usePendingPurchase();

  useEffect(() => {
    if (entitlementId === null) return;
    setPendingId(null);
    router.push({ pathname: '/purchases/[entitlementId]', params: { entitlementId } });
  }, [entitlementId, setPendingId]);

  return null;
}
