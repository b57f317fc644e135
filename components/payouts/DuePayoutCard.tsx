import { View } from 'react-native';

import { useIsOnline } from '@/contexts/connectivity';
import { useTranslation } from '@/contexts/language';
import { useSession } from '@/contexts/session';
import { type DuePayout, getPayoutRefusal } from '@/domain/settlementPayout';
import { formatPeriod } from '@/domain/settlementPeriods';

import { PayoutAccountRow } from './PayoutAccountRow';
import { AmountText } from '../ui/AmountText';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { Card, CardDivider } from '../ui/Card';
import { Notice } from '../ui/Notice';

const AMOUNT_ROW_CLASS = 'flex-row flex-wrap items-center justify-between gap-x-3';

/** Shows a refusal instead of the account, so that staff never make a transfer they cannot record. */
export function DuePayoutCard({ payout, onRecord }: { payout: DuePayout; onRecord: () => void }) {
  const { language, translate } = useTranslation();
  const isOnline = useIsOnline();
  const refusal = getPayoutRefusal(payout, useSession().userId);

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <Avatar name={payout.sellerName} size={40} />
        <View className="flex-1">
          <AppText role="heading" variant="strong" numberOfLines={2}>
            {payout.sellerName}
          </AppText>
          {payout.handle !== null && (
            <AppText variant="detail" color="secondary" numberOfLines={1}>
              @{payout.handle}
            </AppText>
          )}
        </View>
      </View>
      <View className="gap-1.5">
        {payout.settlements.map(({ period, netKrw }) => (
          <View key={period} accessible className={AMOUNT_ROW_CLASS}>
            <AppText color="secondary">{formatPeriod(period, language)}</AppText>
            <AmountText amountKrw={netKrw} variant="row" />
          </View>
        ))}
      </View>
      <CardDivider />
      <View accessible className={AMOUNT_ROW_CLASS}>
        <AppText color="secondary">{translate('payouts.amount')}</AppText>
        <AmountText
          selectable
          amountKrw={payout.amountKrw}
          variant="total"
          color={refusal ? 'primary' : 'accent'}
        />
      </View>
      {refusal && <Notice tone="warning" message={translate(`errors.${refusal}`)} />}
      {!refusal && !payout.payoutAccount && (
        <Notice tone="warning" message={translate('payouts.noAccount')} />
      )}
      {!refusal && payout.payoutAccount && (
        <>
          <PayoutAccountRow account={payout.payoutAccount} />
          <Button label={translate('payouts.record')} isDisabled={!isOnline} onPress={onRecord} />
        </>
      )}
    </Card>
  );
}
