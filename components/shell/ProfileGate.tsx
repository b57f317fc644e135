import type { PropsWithChildren } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { useAppearance } from '@/contexts/appearance';
import { useTranslation } from '@/contexts/language';
import { useProfileSetup } from '@/hooks/account/useProfileSetup';

import { SignOutButton } from '../settings/SignOutButton';
import { AppText } from '../ui/AppText';
import { FailedState } from '../ui/FailedState';
import { Screen } from '../ui/Screen';

/** Renders `children` once the account has a profile, which every server action requires. */
export function ProfileGate({ children }: PropsWithChildren) {
  const { colors } = useAppearance();
  const { translate } = useTranslation();
  const { isReady, error, retry } = useProfileSetup();

  if (isReady) return children;
  return (
    <Screen>
      {error ? (
        <FailedState error={error} onRetry={retry}>
          <SignOutButton />
        </FailedState>
      ) : (
        <View className="flex-1 items-center justify-center gap-4">
          <ActivityIndicator size="large" color={colors.accent} />
          <AppText color="secondary">{translate('auth.openingAccount')}</AppText>
        </View>
      )}
    </Screen>
  );
}
