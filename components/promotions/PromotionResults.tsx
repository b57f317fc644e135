import { View } from 'react-native';

import { useIsOnline } from '@/contexts/connectivity';
import { useTranslation } from '@/contexts/language';
import { usePromotionResults } from '@/hooks/promotions/usePromotions';
import { formatNumber, formatPercent } from '@/i18n/formatInsights';

import { AppText } from '../ui/AppText';
import { InlineQueryContent } from '../ui/InlineQueryContent';

function ResultFigure({ label, value }: { label: string; value: string }) {
  return (
    <View accessible aria-label={`${label}, ${value}`} className="grow basis-16">
      <AppText variant="caption" color="secondary">
        {label}
      </AppText>
      <AppText variant="heading" style={{ fontVariant: ['tabular-nums'] }}>
        {value}
      </AppText>
    </View>
  );
}

export function PromotionResults({ promotionId }: { promotionId: string }) {
  const { translate } = useTranslation();
  const isOnline = useIsOnline();
  const resultsQuery = usePromotionResults(promotionId);

  if (!isOnline && !resultsQuery.data) {
    return (
      <AppText variant="detail" color="secondary">
        {translate('promotions.resultsOffline')}
      </AppText>
    );
  }
  return (
    <InlineQueryContent query={resultsQuery}>
      {({ viewCount, tapCount }) => (
        <View className="flex-row flex-wrap gap-2">
          <ResultFigure label={translate('promotions.views')} value={formatNumber(viewCount)} />
          <ResultFigure label={translate('promotions.taps')} value={formatNumber(tapCount)} />
          <ResultFigure
            label={translate('promotions.tapRate')}
            value={viewCount > 0 ? formatPercent(tapCount / viewCount) : '–'}
          />
        </View>
      )}
    </InlineQueryContent>
  );
}
