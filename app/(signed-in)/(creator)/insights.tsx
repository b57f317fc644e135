import { useState } from 'react';

import { InsightsReport } from '@/components/insights/InsightsReport';
import { NoActivityState } from '@/components/insights/NoActivityState';
import { RangeTabs } from '@/components/insights/RangeTabs';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SkeletonBlock, SkeletonGroup } from '@/components/ui/SkeletonBlock';
import { useTranslation } from '@/contexts/language';
import { type InsightDayCount, OVERVIEW_DAY_COUNT } from '@/domain/insights';
import { hasActivity } from '@/hooks/insights/hasActivity';
import { useInsights } from '@/hooks/insights/useInsights';
import { formatIsoDay } from '@/i18n/formatInsights';

export default function InsightsScreen() {
  const { language, translate } = useTranslation();
  const [dayCount, setDayCount] = useState<InsightDayCount>(OVERVIEW_DAY_COUNT);
  const query = useInsights(dayCount);
  const firstDay = query.data?.days[0];
  const lastDay = query.data?.days.at(-1);
  const dateRange =
    firstDay &&
    lastDay &&
    translate('insights.dateRange', {
      first: formatIsoDay(firstDay.isoDate, language),
      last: formatIsoDay(lastDay.isoDate, language),
    });

  return (
    <Screen>
      <ScreenHeader
        title={translate('insights.title')}
        subtitle={dateRange ?? translate('insights.tileDetail')}
      >
        <RangeTabs selectedDayCount={dayCount} onSelect={setDayCount} />
      </ScreenHeader>
      <QueryContent
        query={query}
        skeleton={
          <SkeletonGroup>
            <SkeletonBlock className="h-72 rounded-card" />
            <SkeletonBlock className="h-72 rounded-card" />
          </SkeletonGroup>
        }
      >
        {(insights) =>
          hasActivity(insights) || insights.products.length > 0 ? (
            <InsightsReport insights={insights} />
          ) : (
            <NoActivityState dayCount={dayCount} />
          )
        }
      </QueryContent>
    </Screen>
  );
}
