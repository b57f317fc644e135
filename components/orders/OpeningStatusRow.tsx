import { useTranslation } from '@/contexts/language';
import { formatSeoulDateTime } from '@/domain/dates';
import type { Order } from '@/domain/order';
import { getOpeningStatus } from '@/domain/orderRules';

import { IconRow } from '../ui/IconRow';

const ICONS = { opened: 'eye-outline', unopened: 'eye-off-outline', unknown: 'help' } as const;

/** Renders nothing for an order without content. */
export function OpeningStatusRow({ order }: { order: Order }) {
  const { language, translate } = useTranslation();
  const status = getOpeningStatus(order);
  if (!status) return null;
  const time = order.openedAt && formatSeoulDateTime(order.openedAt, language);

  return (
    <IconRow
      icon={ICONS[status]}
      tone={status === 'opened' ? 'accent' : 'neutral'}
      title={translate(`orders.${status}`)}
      detail={translate(`orders.${status}Detail`, { time: time ?? '' })}
    />
  );
}
