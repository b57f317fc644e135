import { router } from 'expo-router';
import { View } from 'react-native';

import { useIsOnline } from '@/contexts/connectivity';
import { useTranslation } from '@/contexts/language';
import { OVERVIEW_DAY_COUNT, type SalesOverview } from '@/domain/insights';
import type { LiveQuery } from '@/hooks/queries/useLiveQuery';
import { formatCount, formatNumber } from '@/i18n/formatInsights';

import { DayChart } from '../insights/DayChart';
import { MetricHeadline } from '../insights/MetricHeadline';
import { getSalesValue, useChartDays } from '../insights/useChartDays';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { FailureNotice } from '../ui/FailureNotice';
import { IconButton } from '../ui/IconButton';
import { SkeletonBlock } from '../ui/SkeletonBlock';

const CHART_HEIGHT = 56;

/** Emphasizes the number, which follows its unit in Korean. */
function TotalText({ unit, count }: { unit: 'visits' | 'taps' | 'orders'; count: number }) {
  const { translate } = useTranslation();
  const numberText = formatNumber(count);
  const [prefix, suffix] = formatCount(translate, unit, count).split(numberText);

  return (
    <AppText variant="detail" color="secondary">
      {prefix}
      <AppText variant="label">{numberText}</AppText>
      {suffix}
    </AppText>
  );
}

function SalesFigures({ title, overview }: { title: string; overview: SalesOverview }) {
  const { translate } = useTranslation();
  const days = useChartDays(overview.days, getSalesValue);
  const { visitCount, tapCount, orderCount } = overview.totals;

  return (
    <>
      <MetricHeadline title={title} metric="netKrw" figures={overview}>
        <IconButton
          icon="chevron-forward"
          label={translate('insights.open')}
          onPress={() => router.push('/insights')}
        />
      </MetricHeadline>
      <DayChart metricName={translate('insights.netKrw')} days={days} height={CHART_HEIGHT} />
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <TotalText unit="visits" count={visitCount} />
        <TotalText unit="taps" count={tapCount} />
        <TotalText unit="orders" count={orderCount} />
      </View>
    </>
  );
}

export function SalesCard({ query }: { query: LiveQuery<SalesOverview> }) {
  const { translate } = useTranslation();
  const isOnline = useIsOnline();
  const { data: overview, error, retry } = query;
  const title = translate('insights.overviewTitle', { dayCount: OVERVIEW_DAY_COUNT });

  if (overview) {
    return (
      <Card className="gap-2.5">
        <SalesFigures title={title} overview={overview} />
        {/* Offline, the header's bar already says that the figures are cached. */}
        {isOnline && <FailureNotice error={error} onRetry={retry} />}
      </Card>
    );
  }
  return (
    <Card className="gap-2.5">
      <AppText role="heading" variant="label" color="secondary">
        {title}
      </AppText>
      {error ? (
        <FailureNotice error={error} onRetry={retry} />
      ) : (
        <View aria-hidden className="gap-3">
          <SkeletonBlock className="h-8 w-1/2 rounded-tile" />
          <SkeletonBlock className="h-20 rounded-tile" />
          <SkeletonBlock className="h-4 rounded-full" />
        </View>
      )}
    </Card>
  );
}
