import { useState } from 'react';

import { PayoutList } from '@/components/payouts/PayoutList';
import { PayoutStepDialog } from '@/components/payouts/PayoutStepDialog';
import { IconButton } from '@/components/ui/IconButton';
import { MessageState } from '@/components/ui/MessageState';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useTranslation } from '@/contexts/language';
import { useDuePayouts } from '@/hooks/settlements/useDuePayouts';
import type { PayoutStep } from '@/hooks/settlements/usePayoutStep';

export default function DuePayoutsScreen() {
  const { translate } = useTranslation();
  const payoutsQuery = useDuePayouts();
  const [step, setStep] = useState<PayoutStep | null>(null);

  return (
    <Screen>
      <ScreenHeader
        title={translate('payouts.title')}
        subtitle={translate('payouts.subtitle')}
        offlineMessage={translate('payouts.offline')}
        actions={
          <IconButton
            icon="refresh"
            label={translate('payouts.refresh')}
            onPress={payoutsQuery.retry}
          />
        }
      />
      <QueryContent query={payoutsQuery}>
        {(payouts) =>
          payouts.length === 0 ? (
            <MessageState
              icon="checkmark-done-outline"
              title={translate('payouts.emptyTitle')}
              message={translate('payouts.emptyMessage')}
            />
          ) : (
            <PayoutList query={payoutsQuery} onSelectStep={setStep} />
          )
        }
      </QueryContent>
      {step && <PayoutStepDialog step={step} onClose={() => setStep(null)} />}
    </Screen>
  );
}
