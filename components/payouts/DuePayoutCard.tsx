import { View } from 'react-native';

import { useIsOnline } from '@/contexts/connectivity';
import { useTranslation } from '@/contexts/language';
import { useSession } from '@/contexts/session';
import { type DuePayout, getPayoutRefusal } from '@/domain/settlementPayout';
import { formatPeriod } from '@/domain/settlementPeriods';

import { PayeeHeading } from './PayeeHeading';
import { AmountRow } from '../ui/AmountRow';
import { Button } from '../ui/Button';
import { Card, CardDivider } from '../ui/Card';
import { Notice } from '../ui/Notice';

export function DuePayoutCard({ payout, onRecord }: { payout: DuePayout; onRecord: () => void }) {
  const { language, translate } = useTranslation();
  const isOnline = useIsOnline();
  const refusal = getPayoutRefusal(payout, useSession().userId);

  function renderAction() {
    if (refusal) return <Notice tone="warning" message={translate(`errors.${refusal}`)} />;
    if (!payout.hasPayoutAccount) {
      return <Notice tone="warning" message={translate('payouts.noAccount')} />;
    }
    return (
      <Button
        variant="secondary"
        label={translate('payouts.record')}
        isDisabled={!isOnline}
        onPress={onRecord}
      />
    );
  }

  return (
    <Card className="gap-3">
      <PayeeHeading payee={payout} />
      <View className="gap-1.5">
        {payout.settlements.map(({ period, netKrw }) => (
          <AmountRow key={period} label={formatPeriod(period, language)} amountKrw={netKrw} />
        ))}
      </View>
      <CardDivider />
      <AmountRow
        isTotal
        label={translate('payouts.amount')}
        amountKrw={payout.amountKrw}
        totalColor="primary"
      />
      {renderAction()}
    </Card>
  );
}
