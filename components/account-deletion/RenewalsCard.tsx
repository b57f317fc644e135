import { useState } from 'react';

import { useIsOnline } from '@/contexts/connectivity';
import { useTranslation } from '@/contexts/language';
import { useRenewalStop } from '@/hooks/account-deletion/useRenewalStop';

import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ConfirmationDialog } from '../ui/ConfirmationDialog';
import { FailureNotice } from '../ui/FailureNotice';
import { IconRow } from '../ui/IconRow';

/** Lets a creator stop the renewals that keep the pending balance positive. */
export function RenewalsCard() {
  const { translate } = useTranslation();
  const isOnline = useIsOnline();
  const { mutate, isPending, error } = useRenewalStop();
  const [isConfirming, setIsConfirming] = useState(false);
  const closeDialog = () => setIsConfirming(false);
  const stopRenewals = () => mutate(undefined, { onSettled: closeDialog });

  return (
    <>
      <Card className="gap-3">
        <IconRow
          icon="people-outline"
          tone="warning"
          title={translate('accountDeletion.renewalsTitle')}
          detail={translate('accountDeletion.renewalsDetail')}
        />
        <FailureNotice error={error} onRetry={stopRenewals} />
        <Button
          isCompact
          variant="secondary"
          label={translate('accountDeletion.stopRenewals')}
          isBusy={isPending}
          isDisabled={!isOnline}
          onPress={() => setIsConfirming(true)}
        />
      </Card>
      {isConfirming && (
        <ConfirmationDialog
          title={translate('accountDeletion.stopRenewalsTitle')}
          message={translate('accountDeletion.stopRenewalsMessage')}
          confirmLabel={translate('accountDeletion.confirmStopRenewals')}
          isBusy={isPending}
          onConfirm={stopRenewals}
          onCancel={closeDialog}
        />
      )}
    </>
  );
}
