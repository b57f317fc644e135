import * as logger from 'firebase-functions/logger';

import type { ActionInput, ActionOutput } from '@/domain/actions';
import { PACK_VALUES_KRW } from '@/domain/billing';
import { ActionError } from '@/domain/errors';

import {
  getAcknowledgementReference,
  queueAcknowledgement,
  sendAcknowledgement,
} from './acknowledgements';
import { appendAdCreditEntries } from './appendAdCreditEntries';
import { getPurchaseKey } from './collections';
import { consumeStoreRateLimit } from './consumeStoreRateLimit';
import type { StoreRequest } from './planUpdates';
import { saveSubscription } from './saveSubscription';
import { verifyReceipt } from './verifyReceipt';
import type { VerifiedPack } from '../adapters/PurchaseVerifier';
import type { ServerContext, UserContext } from '../context';

/** The entry's id comes from the store's transaction, which therefore counts once. */
function savePack({ firestore }: ServerContext, request: StoreRequest, pack: VerifiedPack) {
  const { userId, receipt, verifiedAt } = request;
  return firestore.runTransaction(async (transaction) => {
    await appendAdCreditEntries(firestore, transaction, userId, [
      {
        id: getPurchaseKey(receipt.store, pack.id),
        deltaKrw: PACK_VALUES_KRW[pack.productId] * pack.quantity,
        reason: 'topup',
        productTitle: null,
        createdAt: verifiedAt,
      },
    ]);
    queueAcknowledgement(firestore, transaction, receipt, pack);
  });
}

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
