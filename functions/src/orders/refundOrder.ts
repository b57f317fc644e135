import * as logger from 'firebase-functions/logger';

import type { ActionInput, ActionOutput } from '@/domain/actions';
import { ActionError } from '@/domain/errors';

import { completeRefund } from './completeRefund';
import { getSellerOrder } from './orderReads';
import type { UserContext } from '../context';
import { getCollections } from '../firestore/collections';

/** Records the intent, which blocks a delivery or a move. Returns the status of the refund. */
function startRefund(context: UserContext, orderId: string) {
  const { firestore, clock, userId } = context;
  return firestore.runTransaction(async (transaction) => {
    const order = await getSellerOrder(context, transaction, orderId, { allowsStaff: true });
    if (order.refund) return order.refund.status;

    transaction.update(getCollections(firestore).orders.doc(orderId), {
      refund: {
        status: 'pending',
        issuedBy: order.sellerId === userId ? 'seller' : 'staff',
        startedAt: clock.getCurrentTime(),
        completedAt: null,
      },
    });
    return 'pending';
  });
}

export async function refundOrder(
  context: UserContext,
  { orderId }: ActionInput<'refundOrder'>,
): Promise<ActionOutput<'refundOrder'>> {
  if ((await startRefund(context, orderId)) === 'completed') return { status: 'completed' };

  // An error would tell the caller that nothing happens, but `reconcileRefunds` will finish it.
  const status = await completeRefund(context, orderId).catch((error: unknown) => {
    logger.error(`The refund of order ${orderId} was interrupted.`, error);
    return 'pending' as const;
  });
  if (status === 'refused') {
    throw new ActionError('refund-refused', `The gateway refused to refund order ${orderId}.`);
  }
  return { status };
}
