import type { PropsWithChildren } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ConnectivityProvider } from '@/contexts/connectivity';
import { LanguageProvider } from '@/contexts/language';
import { PreferencesProvider } from '@/contexts/preferences';
import { ServicesContext } from '@/contexts/services';
import { SessionProvider } from '@/contexts/session';
import type { AppServices } from '@/services/AppServices';

import { CrashScreen } from './CrashScreen';
import { ThemeScope } from '../ui/ThemeScope';

export function AppProviders({ services, children }: PropsWithChildren<{ services: AppServices }>) {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <PreferencesProvider>
              <LanguageProvider>
                <ThemeScope>
                  <ErrorBoundary
                    FallbackComponent={CrashScreen}
                    onError={(error) => services.crashReporter.reportError(error)}
                  >
                    <ConnectivityProvider>
                      <SessionProvider>{children}</SessionProvider>
                    </ConnectivityProvider>
                  </ErrorBoundary>
                </ThemeScope>
              </LanguageProvider>
            </PreferencesProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
