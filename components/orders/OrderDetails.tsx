import { useState } from 'react';

import { useTranslation } from '@/contexts/language';
import { useSession } from '@/contexts/session';
import type { Order } from '@/domain/order';
import { canCloseRefundRequest, canRefundOrder } from '@/domain/orderRules';
import { useDeliveryDraftCleanup } from '@/hooks/orders/useDeliveryDraftCleanup';

import { CloseRequestButton } from './CloseRequestButton';
import { CommissionBreakdown } from './CommissionBreakdown';
import { OrderActions } from './OrderActions';
import { OrderBrief } from './OrderBrief';
import { OrderDelivery } from './OrderDelivery';
import { OrderReference } from './OrderReference';
import { OrderSlot } from './OrderSlot';
import { OrderSummary } from './OrderSummary';
import { RefundDialog, type RefundKind } from './RefundDialog';
import { RefundNotice } from './RefundNotice';
import { RefundRequestCard } from './RefundRequestCard';
import { SellerSection } from '../review/SellerSection';
import { ScrollContent } from '../ui/ScrollContent';

/** Serves the seller and staff, who are the only readers of an order. */
export function OrderDetails({ order }: { order: Order }) {
  const { translate } = useTranslation();
  const isSeller = useSession().userId === order.sellerId;
  // The dialog outlives the footer, which disappears as soon as the refund starts.
  const [refundKind, setRefundKind] = useState<RefundKind | null>(null);
  const { id, slotTime, previousSlotTime, answers, delivery, refundRequest } = order;
  useDeliveryDraftCleanup(order);

  const footer = canRefundOrder(order) && (
    <OrderActions order={order} isSeller={isSeller} onRefund={setRefundKind} />
  );

  return (
    <>
      <ScrollContent footer={footer}>
        <RefundNotice order={order} />
        <OrderSummary order={order} />
        {refundRequest && (
          <RefundRequestCard request={refundRequest}>
            {canCloseRefundRequest(order) && <CloseRequestButton order={order} />}
          </RefundRequestCard>
        )}
        {slotTime && <OrderSlot slotTime={slotTime} previousSlotTime={previousSlotTime} />}
        <CommissionBreakdown
          split={order}
          redemption={order.redemption}
          amountLabel={translate('orders.amount')}
          netLabel={translate('orders.net')}
        />
        {answers.length > 0 && <OrderBrief answers={answers} />}
        {delivery && <OrderDelivery orderId={id} delivery={delivery} />}
        {!isSeller && <SellerSection sellerId={order.sellerId} />}
        <OrderReference orderId={id} />
      </ScrollContent>
      {refundKind && (
        <RefundDialog order={order} kind={refundKind} onClose={() => setRefundKind(null)} />
      )}
    </>
  );
}
