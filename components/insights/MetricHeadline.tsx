import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { calculateTrend, type SalesOverview } from '@/domain/insights';
import { formatKrw } from '@/domain/price';
import { formatNumber } from '@/i18n/formatInsights';

import { TrendBadge } from './TrendBadge';
import { AppText } from '../ui/AppText';

export type Metric = 'netKrw' | 'visitCount' | 'tapCount';

interface MetricHeadlineProps extends PropsWithChildren {
  title: string;
  metric: Metric;
  figures: SalesOverview;
}

/** The total of `metric` with its trend. `children` is a button at the right of the title. */
export function MetricHeadline({ title, metric, figures, children }: MetricHeadlineProps) {
  const total = figures.totals[metric];
  const trend = calculateTrend(total, figures.previousTotals[metric]);

  return (
    <View className="flex-row items-start gap-2">
      <View className="flex-1">
        <AppText role="heading" variant="label" color="secondary">
          {title}
        </AppText>
        <View className="flex-row flex-wrap items-center gap-x-2">
          <AppText
            variant="display"
            maxFontSizeMultiplier={1.2}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {metric === 'netKrw' ? formatKrw(total) : formatNumber(total)}
          </AppText>
          {trend !== null && <TrendBadge trend={trend} dayCount={figures.days.length} />}
        </View>
      </View>
      {children}
    </View>
  );
}
