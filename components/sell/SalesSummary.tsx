import type { Page } from '@/domain/page';
import { useSalesOverview } from '@/hooks/insights/useInsights';
import { useSetupFlag } from '@/hooks/insights/useSetupFlag';
import { useLatestOrders } from '@/hooks/orders/useOrders';

import { NewCreatorSummary } from './NewCreatorSummary';
import { SalesCard } from './SalesCard';

/** A creator is new until the first order. Only then does the checklist read any document. */
export function SalesSummary({ page }: { page: Page }) {
  const overviewQuery = useSalesOverview();
  const orders = useLatestOrders().data?.items;
  const { isSet: isDismissed, setFlag: dismissSetup } = useSetupFlag('is-dismissed');

  if (orders?.length === 0 && !isDismissed && page.takedownReason === null) {
    return <NewCreatorSummary page={page} overviewQuery={overviewQuery} onDismiss={dismissSetup} />;
  }
  return <SalesCard query={overviewQuery} />;
}
