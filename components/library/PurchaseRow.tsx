import { useTranslation } from '@/contexts/language';
import { formatSeoulTime, formatSeoulWeekday } from '@/domain/dates';
import { isUpcoming } from '@/domain/library';
import type { Entitlement } from '@/domain/order';
import { useProductDownloads } from '@/hooks/downloads/useProductDownloads';
import { useCachedProduct } from '@/hooks/library/useLibrary';

import { MembershipRow } from './MembershipRow';
import { PurchaseCard } from './PurchaseCard';
import { PurchaseDownloadButton } from './PurchaseDownloadButton';
import { StatusBadge } from '../ui/StatusBadge';

function ContentRow({ entitlement }: { entitlement: Entitlement }) {
  const { translateError } = useTranslation();
  const { status, error } = useProductDownloads(useCachedProduct(entitlement.productId));

  return (
    <PurchaseCard
      entitlement={entitlement}
      detail={status === 'failed' ? translateError(error) : undefined}
      detailColor="danger"
      // The list recycles its rows, and the button has the state of a request.
      trailing={<PurchaseDownloadButton key={entitlement.id} entitlement={entitlement} />}
    />
  );
}

export function PurchaseRow({ entitlement, now }: { entitlement: Entitlement; now: Date }) {
  const { language, translate } = useTranslation();
  const { productType, slotTime, previousSlotTime, delivery } = entitlement;

  if (productType === 'membership') return <MembershipRow entitlement={entitlement} />;
  if (productType === 'commission') {
    const badge = delivery ? (
      <StatusBadge tone="accent" label={translate('orders.delivered')} />
    ) : (
      <StatusBadge tone="info" label={translate('purchase.inProgress')} />
    );
    return <PurchaseCard entitlement={entitlement} trailing={badge} />;
  }
  if (!slotTime) return <ContentRow entitlement={entitlement} />;
  const isMoved = previousSlotTime !== null && isUpcoming(entitlement, now);
  return (
    <PurchaseCard
      entitlement={entitlement}
      detail={translate(isMoved ? 'library.movedTime' : 'library.bookingTime', {
        day: formatSeoulWeekday(slotTime.startsAt, language, now),
        time: formatSeoulTime(slotTime.startsAt),
      })}
      detailColor={isUpcoming(entitlement, now) ? 'accent' : 'secondary'}
    />
  );
}
