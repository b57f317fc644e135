import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { toast } from 'sonner-native';

import { useTranslation } from '@/contexts/language';
import { formatKrw } from '@/domain/price';
import type { DuePayout } from '@/domain/settlementPayout';
import { usePayoutRecording } from '@/hooks/settlements/useDuePayouts';

import { PayoutAccountRow } from './PayoutAccountRow';
import { Button } from '../ui/Button';
import { FailureNotice } from '../ui/FailureNotice';
import { ModalSheet } from '../ui/ModalSheet';

export function RecordPayoutSheet({ payout, onClose }: { payout: DuePayout; onClose: () => void }) {
  const { translate } = useTranslation();
  const recording = usePayoutRecording(payout);
  const values = { amount: formatKrw(payout.amountKrw), name: payout.sellerName };

  function recordPayout() {
    recording.mutate(undefined, {
      onSuccess() {
        void notificationAsync(NotificationFeedbackType.Success);
        toast.success(translate('payouts.recorded', values));
        onClose();
      },
    });
  }

  /** A refusal that arrives after the sheet has closed would go unseen. */
  function closeUnlessBusy() {
    if (!recording.isPending) onClose();
  }

  return (
    <ModalSheet
      title={translate('payouts.confirmTitle', values)}
      message={translate('payouts.confirmMessage', values)}
      onClose={closeUnlessBusy}
    >
      {payout.payoutAccount && <PayoutAccountRow account={payout.payoutAccount} />}
      <FailureNotice error={recording.error} onRetry={recordPayout} />
      {!recording.isError && (
        <Button
          label={translate('payouts.confirm')}
          isBusy={recording.isPending}
          onPress={recordPayout}
        />
      )}
      <Button
        variant="secondary"
        label={translate('common.cancel')}
        isDisabled={recording.isPending}
        onPress={onClose}
      />
    </ModalSheet>
  );
}
