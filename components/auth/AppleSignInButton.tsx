import { useAppearance } from '@/contexts/appearance';
import { useTranslation } from '@/contexts/language';
import { useAppleSignIn } from '@/hooks/account/useAppleSignIn';
import type { AppleSignIn } from '@/services/AppleSignIn';

import { Button } from '../ui/Button';
import { FailureNotice } from '../ui/FailureNotice';

export function AppleSignInButton({ appleSignIn }: { appleSignIn: AppleSignIn }) {
  const { colorScheme } = useAppearance();
  const { translate } = useTranslation();
  const { mutate, isPending, error } = useAppleSignIn(appleSignIn);
  const signIn = () => mutate();

  // Apple's native button has no busy state.
  if (isPending) {
    return (
      <Button isBusy variant="secondary" label={translate('auth.signingIn')} onPress={signIn} />
    );
  }
  return (
    <>
      <appleSignIn.Button colorScheme={colorScheme} onPress={signIn} />
      <FailureNotice error={error} onRetry={signIn} />
    </>
  );
}
