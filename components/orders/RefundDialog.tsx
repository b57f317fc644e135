import { useTranslation } from '@/contexts/language';
import { useServices } from '@/contexts/services';
import type { Order } from '@/domain/order';
import { isOrderOpen } from '@/domain/orderRules';
import { formatKrw } from '@/domain/price';
import { toast } from '@/services/toast';

import { ActionDialog } from '../ui/ActionDialog';

/** Each kind calls the same action, and differs in its wording. */
export type RefundKind = 'refund' | 'decline' | 'cancel';

export function getRefundKind(order: Order, now: Date): RefundKind {
  if (!isOrderOpen(order, now)) return 'refund';
  return order.productType === 'commission' ? 'decline' : 'cancel';
}

function getConsequenceKey({ productType }: Order, kind: RefundKind) {
  if (kind === 'decline') return 'refunds.declineConsequence';
  if (kind === 'cancel') return 'refunds.cancelConsequence';
  if (productType === 'membership') return 'refunds.membershipConsequence';
  return 'refunds.refundConsequence';
}

interface RefundDialogProps {
  order: Order;
  kind: RefundKind;
  onClose: () => void;
}

export function RefundDialog({ order, kind, onClose }: RefundDialogProps) {
  const { translate } = useTranslation();
  const { dispatchAction } = useServices().backend;
  const amount = formatKrw(order.amountKrw);
  const consequence = translate(getConsequenceKey(order, kind), { amount, buyer: order.buyerName });
  const deduction = translate('refunds.deduction', { net: formatKrw(order.netKrw) });

  async function refundOrder() {
    const { status } = await dispatchAction('refundOrder', { orderId: order.id });
    // `RefundNotice` reports a refund that is still pending.
    if (status === 'completed') toast.success(translate('refunds.completed', { amount }));
  }

  return (
    <ActionDialog
      title={translate(`refunds.${kind}Title`)}
      message={`${consequence}\n\n${deduction}`}
      confirmLabel={translate(`refunds.${kind}Confirm`, { amount })}
      dismissLabel={translate('refunds.keepOrder')}
      runAction={refundOrder}
      onClose={onClose}
    />
  );
}
