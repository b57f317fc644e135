import { type PropsWithChildren, useState } from 'react';
import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import type { Insights } from '@/domain/insights';
import type { Translate } from '@/i18n/createTranslator';
import { formatCount } from '@/i18n/formatInsights';

import { DayChart } from './DayChart';
import { DayTable } from './DayTable';
import { type Metric, MetricHeadline } from './MetricHeadline';
import { type ChartValue, getSalesValue, useChartDays } from './useChartDays';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';

const CHART_HEIGHT = 104;

type ValueGetter = (translate: Translate, day: Insights['days'][number]) => ChartValue;

const VALUE_GETTERS: Record<Metric, ValueGetter> = {
  netKrw: getSalesValue,
  visitCount: (translate, { visitCount }) => ({
    value: visitCount,
    valueText: formatCount(translate, 'visits', visitCount),
  }),
  tapCount: (translate, { tapCount }) => ({
    value: tapCount,
    valueText: formatCount(translate, 'taps', tapCount),
  }),
};

interface MetricCardProps extends PropsWithChildren {
  metric: Metric;
  insights: Insights;
}

/** One metric's total, its days as a chart or a table, and then `children`. */
export function MetricCard({ metric, insights, children }: MetricCardProps) {
  const { translate } = useTranslation();
  const [showsTable, setShowsTable] = useState(false);
  const days = useChartDays(insights.days, VALUE_GETTERS[metric]);
  const metricName = translate(`insights.${metric}`);

  return (
    <Card className="gap-3">
      <MetricHeadline title={metricName} metric={metric} figures={insights}>
        <IconButton
          icon={showsTable ? 'stats-chart-outline' : 'list-outline'}
          label={translate(showsTable ? 'insights.showChart' : 'insights.showTable', {
            metric: metricName,
          })}
          onPress={() => setShowsTable(!showsTable)}
        />
      </MetricHeadline>
      {showsTable ? (
        <DayTable days={days} />
      ) : (
        <View className="gap-1.5">
          <DayChart key={days.length} metricName={metricName} days={days} height={CHART_HEIGHT} />
          <View aria-hidden className="flex-row justify-between">
            <AppText variant="caption" color="secondary">
              {days[0]?.dateText}
            </AppText>
            <AppText variant="caption" color="secondary">
              {days.at(-1)?.dateText}
            </AppText>
          </View>
        </View>
      )}
      {children}
    </Card>
  );
}
