import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import { formatSeoulDate } from '@/domain/dates';
import { getListPriceKrw } from '@/domain/discountRules';
import type { MemberStatus } from '@/domain/library';
import type { Entitlement } from '@/domain/order';
import { formatKrw } from '@/domain/price';
import type { Tone } from '@/theme/tokens';

import { CancelMembership } from './CancelMembership';
import { getStatusDate } from './getStatusDate';
import { ProductCover } from '../products/ProductCover';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { StatusBadge } from '../ui/StatusBadge';

const STATUS_TONES: Record<MemberStatus, Tone> = {
  renewing: 'accent',
  retrying: 'danger',
  cancelled: 'warning',
  unconfirmed: 'warning',
  ended: 'neutral',
};

interface MembershipCardProps {
  entitlement: Entitlement;
  status: MemberStatus;
}

export function MembershipCard({ entitlement, status }: MembershipCardProps) {
  const { language, translate } = useTranslation();
  const { renewal, coverKey } = entitlement;

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <ProductCover type="membership" coverKey={coverKey} size={56} />
        <View className="flex-1 items-start gap-1">
          <StatusBadge tone={STATUS_TONES[status]} label={translate(`purchase.${status}`)} />
          <AppText variant="detail">
            {translate(`purchase.${status}Detail`, {
              date: formatSeoulDate(getStatusDate(entitlement, status), language),
              price: formatKrw(renewal?.priceKrw ?? getListPriceKrw(entitlement)),
            })}
          </AppText>
        </View>
      </View>
      {renewal && (
        <CancelMembership productId={entitlement.productId} paidUntil={renewal.nextChargeAt} />
      )}
    </Card>
  );
}
