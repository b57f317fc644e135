import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';

import { ProfileGate } from '@/components/shell/ProfileGate';
import { PushMessageHandler } from '@/components/shell/PushMessageHandler';
import { useStackOptions } from '@/components/shell/useStackOptions';
import { useOptionalSession } from '@/contexts/session';
import { useUploadWakeLock } from '@/hooks/media/useUploadWakeLock';
import { useWriteQueueFlush } from '@/hooks/queries/useWriteQueueFlush';

export const unstable_settings = { anchor: '(home)' };

function AccountNavigator() {
  useWriteQueueFlush();
  useUploadWakeLock();

  return (
    <ProfileGate>
      <Stack screenOptions={useStackOptions()} />
      <PushMessageHandler />
    </ProfileGate>
  );
}

export default function SignedInNavigator() {
  const session = useOptionalSession();
  // After sign-out this layout renders once more, before the root navigator removes it.
  if (!session) return null;

  return (
    <QueryClientProvider key={session.userId} client={session.queryClient}>
      <AccountNavigator />
    </QueryClientProvider>
  );
}
