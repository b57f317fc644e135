import { useTranslation } from '@/contexts/language';
import { formatSeoulDate } from '@/domain/dates';
import type { Order } from '@/domain/order';
import { formatKrw } from '@/domain/price';

import { Notice } from '../ui/Notice';

/** Renders nothing for an order without a refund. */
export function RefundNotice({ order: { refund, amountKrw, netKrw } }: { order: Order }) {
  const { language, translate } = useTranslation();
  if (!refund) return null;
  const amount = formatKrw(amountKrw);

  if (!refund.completedAt) {
    return <Notice tone="warning" message={translate('refunds.pending', { amount })} />;
  }
  return (
    <Notice
      tone="info"
      icon="arrow-undo"
      message={translate(`refunds.${refund.issuedBy}Refunded`, {
        amount,
        net: formatKrw(netKrw),
        date: formatSeoulDate(refund.completedAt, language),
      })}
    />
  );
}
