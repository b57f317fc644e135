import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';

import { useTranslation } from '@/contexts/language';
import { formatKrw } from '@/domain/price';
import { type PayoutStep, usePayoutStep } from '@/hooks/settlements/usePayoutStep';
import { toast } from '@/services/toast';

import { ActionDialog } from '../ui/ActionDialog';

export function PayoutStepDialog({ step, onClose }: { step: PayoutStep; onClose: () => void }) {
  const { translate } = useTranslation();
  const runStep = usePayoutStep(step);
  const values = { amount: formatKrw(step.payout.amountKrw), name: step.payout.sellerName };

  async function confirmStep() {
    await runStep();
    void notificationAsync(NotificationFeedbackType.Success);
    toast.success(translate(`payouts.${step.kind}Done`, values));
  }

  return (
    <ActionDialog
      title={translate(`payouts.${step.kind}Title`, values)}
      message={translate(`payouts.${step.kind}Message`, values)}
      confirmLabel={translate(`payouts.${step.kind}Confirm`)}
      confirmVariant="primary"
      dismissLabel={translate('common.cancel')}
      runAction={confirmStep}
      onClose={onClose}
    />
  );
}
