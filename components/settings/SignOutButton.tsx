import { useState } from 'react';

import { useTranslation } from '@/contexts/language';
import { useSignOut } from '@/hooks/account/useSignOut';
import { useUnsentChanges } from '@/hooks/account/useUnsentChanges';
import { useUnfinishedUploadCount } from '@/hooks/media/useUnfinishedUploadCount';

import { Button } from '../ui/Button';
import { ConfirmationDialog } from '../ui/ConfirmationDialog';

export function SignOutButton({ label }: { label?: string }) {
  const { translate } = useTranslation();
  const signOut = useSignOut();
  const [isConfirming, setIsConfirming] = useState(false);
  const unsentCount = useUnsentChanges().length;
  const uploadCount = useUnfinishedUploadCount();
  const warnings = [
    ...(unsentCount > 0
      ? [translate('settings.signOutUnsentMessage', { count: unsentCount })]
      : []),
    ...(uploadCount > 0 ? [translate('uploads.signOutMessage', { count: uploadCount })] : []),
  ];

  return (
    <>
      <Button
        variant="secondary"
        icon="log-out-outline"
        label={label ?? translate('settings.signOut')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmationDialog
          title={translate('settings.signOutTitle')}
          message={
            warnings.length > 0 ? warnings.join('\n\n') : translate('settings.signOutMessage')
          }
          confirmLabel={translate('settings.signOut')}
          isBusy={signOut.isPending}
          onConfirm={() => signOut.mutate()}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
