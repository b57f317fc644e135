import type { Purchase } from '@/hooks/library/usePurchase';
import { usePurchaseAlertPrompt } from '@/hooks/notifications/usePurchaseAlertPrompt';

import { BookingDetails } from './BookingDetails';
import { CommissionDetails } from './CommissionDetails';
import { PurchasedFileList } from './PurchasedFileList';
import { MembershipFeed } from '../membership/MembershipFeed';

export function PurchaseContent({ entitlement, product }: Purchase) {
  const { id, productType, slotTime } = entitlement;
  usePurchaseAlertPrompt(entitlement.productType);

  if (product) return <PurchasedFileList entitlementId={id} product={product} />;
  if (productType === 'membership') return <MembershipFeed entitlement={entitlement} />;
  if (slotTime) return <BookingDetails entitlement={entitlement} slotTime={slotTime} />;
  return <CommissionDetails entitlement={entitlement} />;
}
