import * as logger from 'firebase-functions/logger';

import type { ActionInput, ActionOutput } from '@/domain/actions';
import { ActionError } from '@/domain/errors';

import { completeRefund } from './completeRefund';
import { startRefund } from './startRefund';
import type { UserContext } from '../context';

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
