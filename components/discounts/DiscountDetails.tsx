import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import type { Discount } from '@/domain/discount';
import { useDiscountSummary } from '@/hooks/discounts/useDiscountSummary';
import { usePage } from '@/hooks/page/usePage';

import { DiscountActions } from './DiscountActions';
import { DiscountShareCard } from './DiscountShareCard';
import { DiscountStatusBadge } from './DiscountStatusBadge';
import { UseProgress } from './UseProgress';
import { AppText } from '../ui/AppText';
import { Card, CardDivider } from '../ui/Card';
import { HeadlineCard } from '../ui/HeadlineCard';
import { IconRow } from '../ui/IconRow';
import { Notice } from '../ui/Notice';
import { ScrollContent } from '../ui/ScrollContent';

interface DiscountDetailsProps {
  discount: Discount;
  deleteDiscount: () => Promise<unknown>;
}

export function DiscountDetails({ discount, deleteDiscount }: DiscountDetailsProps) {
  const { translate } = useTranslation();
  const handle = usePage().data?.handle;
  const { status, reductionText, productText, useText, expiryText } = useDiscountSummary(discount);
  const expiryDetail = discount.lastDate ? 'discounts.endOfDay' : 'discounts.noExpiryDetail';

  return (
    <ScrollContent>
      <HeadlineCard>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
          <AppText selectable variant="heading" color="on-headline" className="shrink">
            {discount.code}
          </AppText>
          <DiscountStatusBadge status={status} />
        </View>
        <View>
          <AppText variant="display" color="on-headline">
            {reductionText}
          </AppText>
          <AppText color="on-headline">{productText}</AppText>
        </View>
      </HeadlineCard>
      {status !== 'active' && (
        <Notice
          tone="warning"
          icon="information-circle"
          message={translate(`discounts.${status}Notice`)}
        />
      )}
      {handle && <DiscountShareCard discount={discount} handle={handle} />}
      <Card className="gap-3">
        <IconRow
          icon="people-outline"
          tone="info"
          title={useText}
          detail={translate('discounts.refundNote')}
        />
        <UseProgress discount={discount} label={useText} />
        <CardDivider />
        <IconRow
          icon="calendar-outline"
          tone="info"
          title={expiryText}
          detail={translate(expiryDetail)}
        />
      </Card>
      <DiscountActions discount={discount} deleteDiscount={deleteDiscount} />
    </ScrollContent>
  );
}
