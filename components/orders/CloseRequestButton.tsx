import { useState } from 'react';

import { useIsOnline } from '@/contexts/connectivity';
import { useTranslation } from '@/contexts/language';
import { useServices } from '@/contexts/services';
import type { Order } from '@/domain/order';

import { ActionDialog } from '../ui/ActionDialog';
import { Button } from '../ui/Button';

export function CloseRequestButton({ order }: { order: Order }) {
  const { translate } = useTranslation();
  const { dispatchAction } = useServices().backend;
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        isCompact
        variant="secondary"
        label={translate('refunds.close')}
        isDisabled={!isOnline}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ActionDialog
          title={translate('refunds.closeTitle')}
          message={translate('refunds.closeMessage', { buyer: order.buyerName })}
          confirmLabel={translate('refunds.confirmClose')}
          dismissLabel={translate('refunds.keepOpen')}
          runAction={() => dispatchAction('closeRefundRequest', { orderId: order.id })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
