import { router } from 'expo-router';

import { useTranslation } from '@/contexts/language';
import { formatKrw } from '@/domain/price';
import { DAILY_COST_KRW } from '@/domain/promotion';
import { useRunningPromotions } from '@/hooks/promotions/usePromotions';

import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconRow } from '../ui/IconRow';

export function PromotionsRow() {
  const { translate } = useTranslation();
  const runningCount = useRunningPromotions().length;
  const detail =
    runningCount > 0
      ? translate('promotions.runningCount', { count: runningCount })
      : translate('promotions.rowDetail', { price: formatKrw(DAILY_COST_KRW) });

  return (
    <Card isDense onPress={() => router.push('/promotions')}>
      <IconRow
        icon="megaphone-outline"
        tone="warning"
        title={translate('promotions.title')}
        detail={detail}
      >
        <Icon name="chevron-forward" color="secondary" />
      </IconRow>
    </Card>
  );
}
