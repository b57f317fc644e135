import { useTranslation } from '@/contexts/language';
import type { Order, OrderStatus } from '@/domain/order';
import type { Tone } from '@/theme/tokens';

import { StatusBadge } from '../ui/StatusBadge';

const STATUS_TONES: Record<OrderStatus, Tone> = {
  paid: 'info',
  delivered: 'accent',
  refunded: 'danger',
  cancelled: 'neutral',
};

/** A pending refund or an open refund request takes precedence over `status`. */
export function OrderStatusBadge({ order: { status, refund, refundRequest } }: { order: Order }) {
  const { translate } = useTranslation();

  if (refund?.status === 'pending') {
    return <StatusBadge tone="warning" label={translate('refunds.pendingBadge')} />;
  }
  if (refundRequest?.status === 'open') {
    return <StatusBadge tone="warning" label={translate('refunds.open')} />;
  }
  return <StatusBadge tone={STATUS_TONES[status]} label={translate(`orders.${status}`)} />;
}
