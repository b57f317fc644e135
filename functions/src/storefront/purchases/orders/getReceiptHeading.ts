import type { Order } from '@/domain/order';
import { formatKrw } from '@/domain/price';

import type { IconName } from '../../components/Icon';
import type { englishText } from '../../text/englishText';

type Text = typeof englishText;

function getPaidBody(text: Text, { productType, status }: Order, isRenewal: boolean): string {
  if (isRenewal) return text.receipt.renewalBody;
  if (status === 'delivered') return text.delivery.receiptBody;
  if (productType === 'booking') return text.receipt.bookingBody;
  return productType === 'commission' ? text.receipt.commissionBody : text.receipt.body;
}

function getRefundedTitle({ refund }: Text, { productType, status }: Order): string {
  if (status !== 'cancelled') return refund.refundedTitle;
  return productType === 'booking' ? refund.bookingTitle : refund.commissionTitle;
}

export function getReceiptHeading(
  text: Text,
  order: Order,
  isRenewal: boolean,
): { icon: IconName; title: string; body: string } {
  const amount = formatKrw(order.amountKrw);
  switch (order.refund?.status) {
    case undefined:
      if (order.refundRequest?.status === 'open') {
        const { titles, notes } = text.refundRequest;
        return { icon: 'time-outline', title: titles.open, body: notes.open };
      }
      return {
        icon: 'checkmark',
        title: text.receipt.title,
        body: getPaidBody(text, order, isRenewal),
      };
    case 'pending':
      return {
        icon: 'time-outline',
        title: text.refund.pendingTitle,
        body: text.refund.pendingBody(amount),
      };
    case 'completed':
      return {
        icon: 'arrow-undo-outline',
        title: getRefundedTitle(text, order),
        body: text.refund.completedBody(amount),
      };
  }
}
