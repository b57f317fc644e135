import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { useTranslation } from '@/contexts/language';

import { Button } from '../ui/Button';
import { MessageState } from '../ui/MessageState';
import { Screen } from '../ui/Screen';

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { translate } = useTranslation();

  // After an error during launch, the router never mounts to hide the splash screen.
  useEffect(() => SplashScreen.hide(), []);

  return (
    <Screen>
      <MessageState
        icon="construct-outline"
        tone="warning"
        title={translate('common.crashTitle')}
        message={translate('common.crashMessage')}
      >
        <Button icon="refresh" label={translate('common.retry')} onPress={resetErrorBoundary} />
      </MessageState>
    </Screen>
  );
}
