import * as logger from 'firebase-functions/logger';

import type { ActionInput, ActionOutput } from '@/domain/actions';
import { ActionError } from '@/domain/errors';

import { getAcknowledgementReference, sendAcknowledgement } from './acknowledgements';
import { consumeStoreRateLimit } from './consumeStoreRateLimit';
import { savePack } from './savePack';
import { saveSubscription } from './saveSubscription';
import { verifyReceipt } from './verifyReceipt';
import type { UserContext } from '../context';

export async function recordPurchase(
  context: UserContext,
  { receipt }: ActionInput<'recordPurchase'>,
): Promise<ActionOutput<'recordPurchase'>> {
  const { firestore, clock, userId } = context;
  await consumeStoreRateLimit(context);
  const request = { userId, receipt, verifiedAt: clock.getCurrentTime() };
  const purchase = await verifyReceipt(context, request);

  switch (purchase.kind) {
    case 'invalid':
      throw new ActionError('receipt-invalid', `The receipt is invalid. ${purchase.reason}`);
    case 'other-account':
      throw new ActionError('receipt-other-account', `The receipt is not bound to user ${userId}.`);
    case 'pending':
      return { status: 'pending' };
    case 'subscription':
      if (!(await saveSubscription(context, request, purchase))) return { status: 'inactive' };
      break;
    case 'pack':
      if (purchase.quantity === 0) {
        throw new ActionError('receipt-invalid', `Pack ${purchase.id} was cancelled or refunded.`);
      }
      await savePack(context, request, purchase);
  }

  await getAcknowledgementReference(firestore, receipt, purchase)
    .get()
    .then((snapshot) => sendAcknowledgement(context, snapshot))
    .catch((error: unknown) =>
      logger.warn('reconcileBilling will retry an acknowledgement.', error),
    );
  return { status: 'granted' };
}
