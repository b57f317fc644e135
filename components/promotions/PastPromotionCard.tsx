import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import { formatSeoulDate } from '@/domain/dates';
import { formatKrw } from '@/domain/price';
import type { Promotion, StopReason } from '@/domain/promotion';
import type { MessageKey } from '@/i18n/createTranslator';

import { PromotionHeading } from './PromotionHeading';
import { PromotionResults } from './PromotionResults';
import { AppText } from '../ui/AppText';
import { Card, CardDivider } from '../ui/Card';
import { StatusBadge } from '../ui/StatusBadge';

const STOP_EXPLANATIONS: Partial<Record<StopReason, MessageKey>> = {
  hidden: 'promotions.stoppedHidden',
  takedown: 'promotions.stoppedTakedown',
  credit_refunded: 'promotions.stoppedRefunded',
};

export function PastPromotionCard({ promotion }: { promotion: Promotion }) {
  const { productType, productTitle, coverKey, endsAt } = promotion;
  const { costKrw, returnedKrw, stopReason } = promotion;
  const { language, translate } = useTranslation();
  const explanationKey = stopReason && STOP_EXPLANATIONS[stopReason];

  return (
    <Card className="gap-3">
      <PromotionHeading
        type={productType}
        coverKey={coverKey}
        title={productTitle}
        caption={translate('promotions.endedOn', { date: formatSeoulDate(endsAt, language) })}
      >
        <StatusBadge
          tone={stopReason ? 'neutral' : 'info'}
          label={translate(stopReason ? 'promotions.stopped' : 'promotions.completed')}
        />
      </PromotionHeading>
      <PromotionResults promotionId={promotion.id} />
      <CardDivider />
      <View>
        <AppText variant="label">
          {translate(returnedKrw > 0 ? 'promotions.spentAndReturned' : 'promotions.spent', {
            amount: formatKrw(costKrw - returnedKrw),
            returned: formatKrw(returnedKrw),
          })}
        </AppText>
        {explanationKey && (
          <AppText variant="detail" color="secondary">
            {translate(explanationKey)}
          </AppText>
        )}
      </View>
    </Card>
  );
}
