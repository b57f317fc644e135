import { View } from 'react-native';

import { useIsOnline } from '@/contexts/connectivity';
import { useTranslation } from '@/contexts/language';
import { formatSeoulDateTime } from '@/domain/dates';
import { countStartedDays, type Promotion } from '@/domain/promotion';

import { PromotionHeading } from './PromotionHeading';
import { PromotionResults } from './PromotionResults';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card, CardDivider } from '../ui/Card';
import { ProgressBar } from '../ui/ProgressBar';
import { StatusBadge } from '../ui/StatusBadge';

interface RunningPromotionCardProps {
  promotion: Promotion;
  now: Date;
  onStop: () => void;
}

export function RunningPromotionCard({ promotion, now, onStop }: RunningPromotionCardProps) {
  const { productType, productTitle, coverKey, dayCount, endsAt } = promotion;
  const { language, translate } = useTranslation();
  const isOnline = useIsOnline();
  const currentDay = countStartedDays(promotion, now);
  const daysLeft = translate('promotions.daysLeft', { count: dayCount - currentDay + 1 });
  const progress = translate('promotions.progress', { day: currentDay, count: dayCount });

  return (
    <Card className="gap-3">
      <PromotionHeading
        type={productType}
        coverKey={coverKey}
        title={productTitle}
        caption={progress}
      >
        <StatusBadge tone="accent" label={daysLeft} />
      </PromotionHeading>
      <ProgressBar fraction={currentDay / dayCount} label={progress} />
      <PromotionResults promotionId={promotion.id} />
      <CardDivider />
      <View className="flex-row items-center gap-3">
        <AppText variant="detail" color="secondary" className="flex-1">
          {translate('promotions.endsAt', { time: formatSeoulDateTime(endsAt, language) })}
        </AppText>
        <Button
          isCompact
          variant="danger"
          label={translate('promotions.stop')}
          isDisabled={!isOnline}
          onPress={onStop}
        />
      </View>
    </Card>
  );
}
