import { Redirect, useGlobalSearchParams } from 'expo-router';
import { useEffect } from 'react';

import { usePendingPurchase } from '@/contexts/pendingPurchase';

/** Stands in for a signed-in route without a session, and remembers the purchase that it names. */
export function SignInRedirect() {
  const { entitlementId } = useGlobalSearchParams<{ entitlementId?: string }>();
  const [, setPendingId] = usePendingPurchase();

  useEffect(() => {
    if (entitlementId) setPendingId(entitlementId);
  }, [entitlementId, setPendingId]);

  return <Redirect href="/sign-in" />;
}
