import { AdCreditOverview } from '@/components/billing/AdCreditOverview';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SkeletonBlock, SkeletonGroup } from '@/components/ui/SkeletonBlock';
import { useTranslation } from '@/contexts/language';
import { useAdCreditBalance } from '@/hooks/billing/useAdCredit';

export default function AdCreditScreen() {
  const { translate } = useTranslation();
  const balanceQuery = useAdCreditBalance();

  return (
    <Screen>
      <ScreenHeader
        title={translate('adCredit.title')}
        offlineMessage={translate('adCredit.offline')}
      />
      <QueryContent
        query={balanceQuery}
        skeleton={
          <SkeletonGroup>
            <SkeletonBlock className="h-40 rounded-card" />
            <SkeletonBlock className="h-40 rounded-card" />
            <SkeletonBlock className="h-16 rounded-card" />
          </SkeletonGroup>
        }
      >
        {(balanceKrw) => <AdCreditOverview balanceKrw={balanceKrw} />}
      </QueryContent>
    </Screen>
  );
}
