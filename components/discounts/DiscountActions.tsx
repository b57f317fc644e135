import { useState } from 'react';

import { useIsOnline } from '@/contexts/connectivity';
import { useTranslation } from '@/contexts/language';
import type { Discount } from '@/domain/discount';
import { useAction } from '@/hooks/queries/useAction';

import { MenuItem } from '../products/MenuItem';
import { ActionDialog } from '../ui/ActionDialog';
import { Card, CardDivider } from '../ui/Card';
import { FailureNotice } from '../ui/FailureNotice';

interface DiscountActionsProps {
  discount: Discount;
  deleteDiscount: () => Promise<unknown>;
}

export function DiscountActions({ discount, deleteDiscount }: DiscountActionsProps) {
  const { translate } = useTranslation();
  const disabledReason = useIsOnline() ? undefined : translate('common.needsConnection');
  const pauseMutation = useAction('setDiscountPaused');
  const [isConfirmingEnd, setIsConfirmingEnd] = useState(false);
  const { id: discountId, code, isPaused } = discount;
  const togglePause = () => pauseMutation.mutate({ discountId, isPaused: !isPaused });
  const toggleName = isPaused ? 'resume' : 'pause';

  return (
    <Card className="gap-2">
      <MenuItem
        icon={isPaused ? 'play-outline' : 'pause-outline'}
        tone={isPaused ? 'accent' : 'warning'}
        title={translate(`discounts.${toggleName}`)}
        detail={translate(`discounts.${toggleName}Detail`)}
        disabledReason={disabledReason}
        isBusy={pauseMutation.isPending}
        onPress={togglePause}
      />
      <FailureNotice error={pauseMutation.error} onRetry={togglePause} />
      <CardDivider />
      <MenuItem
        icon="trash-outline"
        tone="danger"
        title={translate('discounts.end')}
        detail={translate('discounts.endDetail')}
        disabledReason={disabledReason}
        onPress={() => setIsConfirmingEnd(true)}
      />
      {isConfirmingEnd && (
        <ActionDialog
          title={translate('discounts.endTitle', { code })}
          message={translate('discounts.endMessage')}
          confirmLabel={translate('discounts.confirmEnd')}
          dismissLabel={translate('common.cancel')}
          runAction={deleteDiscount}
          onClose={() => setIsConfirmingEnd(false)}
        />
      )}
    </Card>
  );
}
