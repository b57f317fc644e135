import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';

import { ReceiptReplay } from '@/components/billing/ReceiptReplay';
import { DownloadSync } from '@/components/downloads/DownloadSync';
import { EntitlementsProvider } from '@/components/library/EntitlementsProvider';
import { PendingPurchaseOpener } from '@/components/shell/PendingPurchaseOpener';
import { ProfileGate } from '@/components/shell/ProfileGate';
import { PushMessageHandler } from '@/components/shell/PushMessageHandler';
import { SignInRedirect } from '@/components/shell/SignInRedirect';
import { useStackOptions } from '@/components/shell/useStackOptions';
import { ReceiptRecorderProvider } from '@/contexts/receiptRecorder';
import { useOptionalSession } from '@/contexts/session';
import { useDeletedAccountSignOut } from '@/hooks/account-deletion/useDeletedAccountSignOut';
import { useUploadWakeLock } from '@/hooks/media/useUploadWakeLock';
import { useWriteQueueFlush } from '@/hooks/queries/useWriteQueueFlush';

export const unstable_settings = { anchor: '(home)' };

function AccountNavigator() {
  useWriteQueueFlush();
  useUploadWakeLock();
  useDeletedAccountSignOut();

  return (
    <ProfileGate>
      <EntitlementsProvider>
        <ReceiptRecorderProvider>
          <Stack screenOptions={useStackOptions()} />
          <ReceiptReplay />
        </ReceiptRecorderProvider>
        <DownloadSync />
      </EntitlementsProvider>
      <PushMessageHandler />
      <PendingPurchaseOpener />
    </ProfileGate>
  );
}

export default function SignedInNavigator() {
  const session = useOptionalSession();
  if (!session) return <SignInRedirect />;

  return (
    <QueryClientProvider key={session.userId} client={session.queryClient}>
      <AccountNavigator />
    </QueryClientProvider>
  );
}
