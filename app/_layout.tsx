import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';

import { AppToaster } from '@/components/shell/AppToaster';
import { useStackOptions } from '@/components/shell/useStackOptions';
import { useOptionalSession } from '@/contexts/session';

export default function RootNavigator() {
  const isSignedIn = useOptionalSession() !== null;

  return (
    <>
      <StatusBar />
      <Stack screenOptions={{ ...useStackOptions(), animation: 'fade' }}>
        <Stack.Protected guard={isSignedIn}>
          <Stack.Screen name="(signed-in)" />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="(signed-out)" />
        </Stack.Protected>
      </Stack>
      <AppToaster />
    </>
  );
}
