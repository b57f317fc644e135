import { queueAcknowledgement } from './acknowledgements';
import { appendAdCreditEntries } from './appendAdCreditEntries';
import { getBillingCollections, getPurchaseKey } from './collections';
import type { StoreRequest } from './planUpdates';
import { createPackCheck } from './verifyPack';
import type { VerifiedPack } from '../adapters/PurchaseVerifier';
import type { ServerContext } from '../context';

/** The entry's id comes from the store's transaction, which therefore counts once. */
export function savePack(
  { firestore }: ServerContext,
  request: StoreRequest,
  pack: VerifiedPack,
): Promise<void> {
  const { userId, receipt, verifiedAt } = request;
  const { adCreditLedger, packChecks } = getBillingCollections(firestore);
  const id = getPurchaseKey(receipt.store, pack.id);

  return firestore.runTransaction(async (transaction) => {
    if ((await transaction.get(adCreditLedger.doc(id))).exists) return;
    const check = createPackCheck(request, pack);
    await appendAdCreditEntries(firestore, transaction, userId, [
      {
        id,
        deltaKrw: check.creditedKrw,
        reason: 'topup',
        productTitle: null,
        createdAt: verifiedAt,
      },
    ]);
    transaction.create(packChecks.doc(id), check);
    queueAcknowledgement(firestore, transaction, receipt, pack);
  });
}
