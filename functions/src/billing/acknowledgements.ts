import type { DocumentSnapshot, Firestore, Transaction } from 'firebase-admin/firestore';

import type { Receipt } from '@/domain/billing';

import { getBillingCollections, getPurchaseKey } from './collections';
import { getPurchaseVerifier, STORE_TIMEOUT_MS } from './verifyReceipt';
import type { VerifiedPack, VerifiedSubscription } from '../adapters/PurchaseVerifier';
import type { ServerContext } from '../context';

type Purchase = VerifiedPack | VerifiedSubscription;

export function getAcknowledgementReference(
  firestore: Firestore,
  receipt: Receipt,
  purchase: Purchase,
) {
  const { acknowledgements } = getBillingCollections(firestore);
  return acknowledgements.doc(getPurchaseKey(receipt.store, purchase.id));
}

/** Runs in the transaction that grants `purchase`, so that a crash cannot lose the acknowledgement. */
export function queueAcknowledgement(
  firestore: Firestore,
  transaction: Transaction,
  receipt: Receipt,
  purchase: Purchase,
): void {
  if (purchase.isAcknowledged) return;
  transaction.set(getAcknowledgementReference(firestore, receipt, purchase), { receipt });
}

export async function sendAcknowledgement(
  context: ServerContext,
  snapshot: DocumentSnapshot<{ receipt: Receipt }>,
): Promise<void> {
  const receipt = snapshot.data()?.receipt;
  if (!receipt) return;
  const signal = AbortSignal.timeout(STORE_TIMEOUT_MS);
  await getPurchaseVerifier(context, receipt.store).acknowledgePurchase(receipt, signal);
  await snapshot.ref.delete();
}
