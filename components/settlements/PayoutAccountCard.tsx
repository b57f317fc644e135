import { router } from 'expo-router';

import { useTranslation } from '@/contexts/language';
import { useMaskedPayoutAccount } from '@/hooks/settlements/useMaskedPayoutAccount';

import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconRow } from '../ui/IconRow';

export function PayoutAccountCard() {
  const { translate } = useTranslation();
  const account = useMaskedPayoutAccount().data;
  const isMissing = account === null;

  return (
    <Card isDense onPress={() => router.push('/seller-details')}>
      <IconRow
        icon="card-outline"
        tone={isMissing ? 'warning' : 'neutral'}
        title={translate('settlements.payoutAccount')}
        detail={
          account
            ? `${account.bankName} ···· ${account.lastDigits}`
            : translate(isMissing ? 'settlements.addAccount' : 'settlements.viewAccount')
        }
      >
        <Icon name="chevron-forward" color="secondary" />
      </IconRow>
    </Card>
  );
}
