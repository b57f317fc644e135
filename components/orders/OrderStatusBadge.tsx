import { useTranslation } from '@/contexts/language';
import type { OrderStatus } from '@/domain/order';
import type { Tone } from '@/theme/tokens';

import { StatusBadge } from '../ui/StatusBadge';

const STATUS_TONES: Record<OrderStatus, Tone> = {
  paid: 'info',
  delivered: 'accent',
  refunded: 'danger',
  cancelled: 'neutral',
};

export function OrderStatusBadge({ status }: { status: OrderStatus }) {
  const { translate } = useTranslation();
  return <StatusBadge label={translate(`orders.${status}`)} tone={STATUS_TONES[status]} />;
}
