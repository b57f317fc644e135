import { useTranslation } from '@/contexts/language';
import type { Entitlement } from '@/domain/order';

import { openPurchaseDetails } from './openPurchase';
import { Icon } from '../ui/Icon';
import { ScalePressable } from '../ui/ScalePressable';

/** Refund terms depend on unopened content, so the details open without the viewer. */
export function PurchaseDetailsButton({ entitlement }: { entitlement: Entitlement }) {
  const { translate } = useTranslation();

  return (
    <ScalePressable
      aria-label={translate('purchase.details')}
      accessibilityHint={entitlement.productTitle}
      hitSlop={{ right: 8 }}
      onPress={() => openPurchaseDetails(entitlement)}
      className="-mx-3 h-11 w-9 items-center justify-center"
    >
      <Icon name="ellipsis-vertical" size={18} color="secondary" />
    </ScalePressable>
  );
}
