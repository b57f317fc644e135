import { useState } from 'react';
import { toast } from 'sonner-native';

import { useIsOnline } from '@/contexts/connectivity';
import { useTranslation } from '@/contexts/language';
import { formatSeoulDate } from '@/domain/dates';
import { useCurrentTime } from '@/hooks/library/useCurrentTime';
import { useAction } from '@/hooks/queries/useAction';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { FailureNotice } from '../ui/FailureNotice';
import { ModalSheet } from '../ui/ModalSheet';

export function CancelMembership({ productId, paidUntil }: { productId: string; paidUntil: Date }) {
  const { language, translate } = useTranslation();
  const isOnline = useIsOnline();
  const cancellation = useAction('cancelMembership');
  const [isConfirming, setIsConfirming] = useState(false);
  const hasPaidTimeLeft = paidUntil > useCurrentTime(paidUntil);

  function closeDialog() {
    setIsConfirming(false);
    cancellation.reset();
  }

  // The entitlement's update unmounts this component, after which `mutate` would call no callback.
  function cancelMembership() {
    cancellation.mutateAsync({ productId }).then(
      () => {
        toast.success(translate('purchase.cancelDone'));
        closeDialog();
      },
      // `FailureNotice` shows the error.
      () => undefined,
    );
  }

  return (
    <>
      <Button
        isCompact
        variant="secondary"
        label={translate('purchase.cancel')}
        isDisabled={!isOnline}
        onPress={() => setIsConfirming(true)}
      />
      {!isOnline && (
        <AppText variant="caption" color="secondary" className="text-center">
          {translate('purchase.cancelOffline')}
        </AppText>
      )}
      {isConfirming && (
        <ModalSheet
          title={translate('purchase.cancelTitle')}
          message={translate(
            hasPaidTimeLeft ? 'purchase.cancelMessage' : 'purchase.cancelNowMessage',
            {
              date: formatSeoulDate(paidUntil, language),
            },
          )}
          onClose={closeDialog}
        >
          <FailureNotice error={cancellation.error} onRetry={cancelMembership} />
          <Button
            variant="danger"
            label={translate('purchase.confirmCancel')}
            isBusy={cancellation.isPending}
            onPress={cancelMembership}
          />
          <Button
            variant="secondary"
            label={translate('purchase.keep')}
            isDisabled={cancellation.isPending}
            onPress={closeDialog}
          />
        </ModalSheet>
      )}
    </>
  );
}
