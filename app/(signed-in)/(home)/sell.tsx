import { NotificationsButton } from '@/components/notifications/NotificationsButton';
import { CreatorOverview } from '@/components/sell/CreatorOverview';
import { StaffEntry } from '@/components/sell/StaffEntry';
import { StartSelling } from '@/components/sell/StartSelling';
import { SettingsButton } from '@/components/settings/SettingsButton';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SkeletonBlock, SkeletonGroup } from '@/components/ui/SkeletonBlock';
import { useTranslation } from '@/contexts/language';
import { formatCommissionRate, getCommissionRate } from '@/domain/commission';
import { usePlanTier } from '@/hooks/account/usePlanTier';
import { usePage } from '@/hooks/page/usePage';

export default function SellOverviewScreen() {
  const { translate } = useTranslation();
  const pageQuery = usePage();
  const tier = usePlanTier();
  const planSummary =
    pageQuery.data && tier
      ? translate('sell.planSummary', {
          plan: translate(`sell.${tier}`),
          rate: formatCommissionRate(getCommissionRate(tier)),
        })
      : undefined;

  return (
    <Screen>
      <ScreenHeader
        isTab
        title={translate('sell.title')}
        subtitle={planSummary}
        actions={
          <>
            <NotificationsButton />
            <SettingsButton />
          </>
        }
      />
      <QueryContent
        query={pageQuery}
        skeleton={
          <SkeletonGroup>
            <SkeletonBlock className="h-32 rounded-card" />
            <SkeletonBlock className="h-32 rounded-card" />
          </SkeletonGroup>
        }
        missing={
          <ScrollContent>
            <StaffEntry />
            <StartSelling />
          </ScrollContent>
        }
      >
        {(page) => (
          <ScrollContent>
            <StaffEntry />
            <CreatorOverview page={page} />
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
