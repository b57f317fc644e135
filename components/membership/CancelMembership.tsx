import { useState } from 'react';

import { useIsOnline } from '@/contexts/connectivity';
import { useTranslation } from '@/contexts/language';
import { useServices } from '@/contexts/services';
import { formatSeoulDate } from '@/domain/dates';
import { useCurrentTime } from '@/hooks/library/useCurrentTime';
import { toast } from '@/services/toast';

import { ConnectionHint } from '../orders/ConnectionHint';
import { ActionDialog } from '../ui/ActionDialog';
import { Button } from '../ui/Button';

export function CancelMembership({ productId, paidUntil }: { productId: string; paidUntil: Date }) {
  const { language, translate } = useTranslation();
  const { dispatchAction } = useServices().backend;
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);
  const hasPaidTimeLeft = paidUntil > useCurrentTime(paidUntil);
  const messageKey = hasPaidTimeLeft ? 'purchase.cancelMessage' : 'purchase.cancelNowMessage';

  async function cancelMembership() {
    await dispatchAction('cancelMembership', { productId });
    toast.success(translate('purchase.cancelDone'));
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
      <ConnectionHint message={translate('purchase.cancelOffline')} />
      {isConfirming && (
        <ActionDialog
          title={translate('purchase.cancelTitle')}
          message={translate(messageKey, { date: formatSeoulDate(paidUntil, language) })}
          confirmLabel={translate('purchase.confirmCancel')}
          dismissLabel={translate('purchase.keep')}
          runAction={cancelMembership}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
