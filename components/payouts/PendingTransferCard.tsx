import { View } from 'react-native';

import { useIsOnline } from '@/contexts/connectivity';
import { useTranslation } from '@/contexts/language';
import { useSession } from '@/contexts/session';
import type { PendingTransfer } from '@/domain/settlementPayout';

import { PayeeHeading } from './PayeeHeading';
import { PayoutAccountRow } from './PayoutAccountRow';
import { AmountRow } from '../ui/AmountRow';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card, CardDivider } from '../ui/Card';
import { Notice } from '../ui/Notice';

/** Korean banks shorten a transfer's memo to as few as seven characters. */
const MEMO_LENGTH = 7;

interface PendingTransferCardProps {
  transfer: PendingTransfer;
  onComplete: () => void;
  onTakeOver: () => void;
}

export function PendingTransferCard(props: PendingTransferCardProps) {
  const { transfer, onComplete, onTakeOver } = props;
  const { payoutId, sellerId, amountKrw, assigneeId, assigneeName, payoutAccount } = transfer;
  const { translate } = useTranslation();
  const { userId } = useSession();
  const isOnline = useIsOnline();
  const isAssignee = assigneeId === userId;

  return (
    <Card className="gap-3">
      <PayeeHeading payee={transfer} />
      <CardDivider />
      <AmountRow label={translate('payouts.transferAmount')} amountKrw={amountKrw} isTotal />
      <View accessible className="flex-row flex-wrap items-center justify-between gap-x-3">
        <AppText color="secondary">{translate('payouts.memo')}</AppText>
        <AppText selectable variant="row">
          {payoutId.slice(0, MEMO_LENGTH).toUpperCase()}
        </AppText>
      </View>
      {isAssignee && !payoutAccount && (
        <Notice tone="warning" message={translate('payouts.noAccount')} />
      )}
      {payoutAccount && (
        <>
          <PayoutAccountRow account={payoutAccount} />
          <Button
            icon="checkmark"
            label={translate('payouts.complete')}
            isDisabled={!isOnline}
            onPress={onComplete}
          />
        </>
      )}
      {!isAssignee && (
        <Notice tone="info" message={translate('payouts.assigned', { assignee: assigneeName })}>
          {sellerId !== userId && (
            <Button
              isCompact
              variant="on-tint"
              label={translate('payouts.takeOver')}
              isDisabled={!isOnline}
              onPress={onTakeOver}
            />
          )}
        </Notice>
      )}
    </Card>
  );
}
