import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';

import { AppToaster } from '@/components/shell/AppToaster';
import { useStackOptions } from '@/components/shell/useStackOptions';
import { PendingPurchaseProvider } from '@/contexts/pendingPurchase';
import { useOptionalSession } from '@/contexts/session';

export default function RootNavigator() {
  const isSignedIn = useOptionalSession() !== null;

  useEffect(() => SplashScreen.hide(), []);

  return (
    <PendingPurchaseProvider>
      <StatusBar />
      <Stack screenOptions={{ ...useStackOptions(), animation: 'fade' }}>
        {/* Its layout redirects to sign-in. A guard here would discard the link that was opened. */}
        <Stack.Screen name="(signed-in)" />
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="(signed-out)" />
        </Stack.Protected>
      </Stack>
      <AppToaster />
    </PendingPurchaseProvider>
  );
}
