import type { ActionInput } from '@/domain/actions';
import { ActionError } from '@/domain/errors';
import { getInquiryId } from '@/domain/inquiry';
import type { Language } from '@/domain/language';
import { canRefundOrder, canRequestRefund } from '@/domain/orderRules';
import { formatKrw } from '@/domain/price';

import {
  createOrderNotOpenError,
  findOrderEntitlement,
  getBuyerEntitlement,
  getCurrentOrderId,
} from './orderReads';
import type { UserContext } from '../context';
import { getCollections } from '../firestore/collections';
import { getDocument } from '../firestore/getDocument';
import { appendMessage } from '../inquiries/appendMessage';

const MESSAGE_HEADINGS: Record<Language, string> = { en: 'Refund request', ko: '환불 요청' };

async function getRequestedOrderId(context: UserContext, input: ActionInput<'requestRefund'>) {
  if ('orderId' in input) return input.orderId;
  const entitlement = await getBuyerEntitlement(context, input.entitlementId);
  return getCurrentOrderId(context.firestore, entitlement);
}

export async function requestRefund(
  context: UserContext,
  input: ActionInput<'requestRefund'>,
): Promise<void> {
  const { reason } = input;
  const orderId = await getRequestedOrderId(context, input);
  const { firestore, clock, userId } = context;
  const { users, orders, entitlements, notifications } = getCollections(firestore);

  await firestore.runTransaction(async (transaction) => {
    const order = await getDocument(transaction, orders.doc(orderId));
    if (order.buyerId !== userId) {
      throw new ActionError('not-found', `User ${userId} is not the buyer of order ${orderId}.`);
    }
    if (!canRefundOrder(order)) throw createOrderNotOpenError(order);
    if (!canRequestRefund(order)) return;
    const entitlement = await findOrderEntitlement(firestore, transaction, order);
    const { language } = await getDocument(transaction, users.doc(userId));

    const requestedAt = clock.getCurrentTime();
    const requestId = `${orderId}_refund-requested_${requestedAt.getTime()}`;
    // If the seller has blocked the buyer, no message is appended, and the order is still flagged.
    await appendMessage(context, transaction, {
      inquiryId: getInquiryId(order),
      messageId: requestId,
      senderId: userId,
      text: `${MESSAGE_HEADINGS[language]} · ${formatKrw(order.amountKrw)}\n${reason}`,
      isSilent: true,
    });

    const refundRequest = { status: 'open', reason, requestedAt } as const;
    transaction.update(orders.doc(orderId), { refundRequest });
    if (entitlement) transaction.update(entitlements.doc(entitlement.id), { refundRequest });
    transaction.create(notifications.doc(requestId), {
      id: requestId,
      kind: 'refund-requested',
      recipientId: order.sellerId,
      orderId,
      productTitle: order.productTitle,
      buyerName: order.buyerName,
      isRead: false,
      createdAt: requestedAt,
    });
  });
}
