import { useTranslation } from '@/contexts/language';
import type { Entitlement } from '@/domain/order';

import { PurchaseSummary } from './PurchaseSummary';
import { OrderBrief } from '../orders/OrderBrief';
import { CardDivider } from '../ui/Card';
import { IconRow } from '../ui/IconRow';
import { ScrollContent } from '../ui/ScrollContent';

export function CommissionDetails({ entitlement }: { entitlement: Entitlement }) {
  const { translate } = useTranslation();

  return (
    <ScrollContent>
      <PurchaseSummary entitlement={entitlement}>
        <CardDivider />
        <IconRow
          icon="hourglass-outline"
          tone="info"
          title={translate('purchase.inProgress')}
          detail={translate('purchase.inProgressDetail', { seller: entitlement.sellerName })}
        />
      </PurchaseSummary>
      {entitlement.answers.length > 0 && <OrderBrief answers={entitlement.answers} />}
    </ScrollContent>
  );
}
