import { router } from 'expo-router';

import { useTranslation } from '@/contexts/language';
import { useSession } from '@/contexts/session';
import { getEntitlementId } from '@/domain/order';
import { useUser } from '@/hooks/account/useUser';

import { SignOutButton } from '../settings/SignOutButton';
import { Button } from '../ui/Button';
import { MessageState } from '../ui/MessageState';

/** Signing out from here returns to the purchase after the next sign-in. */
export function MissingPurchase({ entitlementId }: { entitlementId: string }) {
  const { translate } = useTranslation();
  const { userId } = useSession();
  const email = useUser().data?.email ?? '';
  // The id of a booking or a commission is that of its order, and names no buyer.
  const isOfOtherAccount =
    entitlementId.includes('_') && !entitlementId.startsWith(getEntitlementId(userId, ''));

  return (
    <MessageState
      icon={isOfOtherAccount ? 'people-outline' : 'receipt-outline'}
      tone="info"
      title={translate(isOfOtherAccount ? 'purchase.otherAccountTitle' : 'purchase.missingTitle')}
      message={translate(
        isOfOtherAccount ? 'purchase.otherAccountMessage' : 'purchase.missingMessage',
        { email },
      )}
    >
      <Button label={translate('common.goHome')} onPress={() => router.dismissTo('/library')} />
      <SignOutButton label={translate('purchase.switchAccount')} />
    </MessageState>
  );
}
