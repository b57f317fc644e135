import { Redirect, useGlobalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { toast } from 'sonner-native';

import { useTranslation } from '@/contexts/language';
import { usePendingPurchase } from '@/contexts/pendingPurchase';

/** Stands in for a signed-in route without a session, and remembers the purchase that it names. */
export function SignInRedirect() {
  const { translate } = useTranslation();
  const { entitlementId } = useGlobalSearchParams<{ entitlementId?: string }>();
  const [, setPendingId] = usePendingPurchase();

  useEffect(() => {
    if (!entitlementId) return;
    setPendingId(entitlementId);
    // At the bottom, it would cover the link to sign-up.
    toast.info(translate('purchase.signInFirst'), { id: 'sign-in-first', position: 'top-center' });
  }, [entitlementId, setPendingId, translate]);

  return <Redirect href="/sign-in" />;
}
