import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import { formatPercent } from '@/i18n/formatInsights';

import { StatusBadge } from '../ui/StatusBadge';

const DIRECTIONS = {
  up: { labelKey: 'insights.trendUp', icon: 'trending-up', tone: 'accent' },
  down: { labelKey: 'insights.trendDown', icon: 'trending-down', tone: 'warning' },
  flat: { labelKey: 'insights.trendFlat', icon: 'arrow-forward', tone: 'neutral' },
} as const;

function getDirection(trend: number) {
  if (trend === 0) return DIRECTIONS.flat;
  return trend > 0 ? DIRECTIONS.up : DIRECTIONS.down;
}

/** `trend` is the change from the previous `dayCount` days, as a fraction. */
export function TrendBadge({ trend, dayCount }: { trend: number; dayCount: number }) {
  const { translate } = useTranslation();
  const { labelKey, icon, tone } = getDirection(trend);
  const percent = formatPercent(Math.abs(trend));

  return (
    <View accessible role="img" aria-label={translate(labelKey, { percent, dayCount })}>
      <StatusBadge icon={icon} tone={tone} label={percent} />
    </View>
  );
}
