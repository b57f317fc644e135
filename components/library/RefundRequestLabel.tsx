import { useTranslation } from '@/contexts/language';
import type { Entitlement } from '@/domain/order';

import { AppText } from '../ui/AppText';

/** Renders nothing unless the purchase has an open refund request. */
export function RefundRequestLabel({ entitlement }: { entitlement: Entitlement }) {
  const { translate } = useTranslation();
  if (entitlement.refundRequest?.status !== 'open') return null;

  return (
    <AppText variant="label" color="warning">
      {translate('refunds.open')}
    </AppText>
  );
}
