import dayjs from 'dayjs';
import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { PACK_VALUES_KRW } from '@/domain/billing';

import { appendAdCreditEntries } from './appendAdCreditEntries';
import { getBillingCollections, type PackCheck } from './collections';
import { CHECK_INTERVAL_HOURS, type StoreRequest } from './planUpdates';
import { verifyReceipt } from './verifyReceipt';
import type { VerifiedPack } from '../adapters/PurchaseVerifier';
import type { ServerContext } from '../context';
import { stopUnfundedPromotions } from '../promotions/stopUnfundedPromotions';

/** The usual deadline for a card chargeback. */
const CHECKED_DAYS_AFTER_GRANT = 120;

function getPackValueKrw({ productId, quantity }: VerifiedPack): number {
  return PACK_VALUES_KRW[productId] * quantity;
}

function getNextCheckTime(verifiedAt: Date): Date {
  return dayjs(verifiedAt).add(CHECK_INTERVAL_HOURS, 'hour').toDate();
}

export function createPackCheck(request: StoreRequest, pack: VerifiedPack): PackCheck {
  const { userId, receipt, verifiedAt } = request;
  return {
    userId,
    receipt,
    creditedKrw: getPackValueKrw(pack),
    grantedAt: verifiedAt,
    nextCheckAt: getNextCheckTime(verifiedAt),
  };
}

/**
 * Enters a granted pack's refund in the ledger, or the reversal of that refund. A pack that the
 * store no longer knows keeps its credit. Rejects, and changes nothing, without an answer.
 */
export async function verifyPack(
  context: ServerContext,
  snapshot: QueryDocumentSnapshot<PackCheck, PackCheck>,
): Promise<void> {
  const { firestore, clock } = context;
  const verifiedAt = clock.getCurrentTime();
  const verification = await verifyReceipt(context, snapshot.data());
  if (verification.kind === 'pack') {
    const { userId, creditedKrw } = snapshot.data();
    await stopUnfundedPromotions(context, userId, creditedKrw - getPackValueKrw(verification));
  }

  await firestore.runTransaction(async (transaction) => {
    const check = (await transaction.get(snapshot.ref)).data();
    if (!check) return;

    const { adCreditBalances } = getBillingCollections(firestore);
    const balance = (await transaction.get(adCreditBalances.doc(check.userId))).data();
    const valueKrw =
      verification.kind === 'pack' ? getPackValueKrw(verification) : check.creditedKrw;
    // The balance never goes negative, so later checks deduct what is already spent.
    const deltaKrw = Math.max(valueKrw - check.creditedKrw, -(balance?.balanceKrw ?? 0));
    const creditedKrw = check.creditedKrw + deltaKrw;
    if (deltaKrw !== 0) {
      const id = `${snapshot.id}_${verifiedAt.getTime()}`;
      await appendAdCreditEntries(firestore, transaction, check.userId, [
        { id, deltaKrw, reason: 'topup', productTitle: null, createdAt: verifiedAt },
      ]);
    }

    if (dayjs(verifiedAt).diff(check.grantedAt, 'day') >= CHECKED_DAYS_AFTER_GRANT) {
      transaction.delete(snapshot.ref);
    } else {
      transaction.update(snapshot.ref, { creditedKrw, nextCheckAt: getNextCheckTime(verifiedAt) });
    }
  });
}
