import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import type { ActionInput } from '@/domain/actions';
import { ActionError } from '@/domain/errors';

import { assertImpartial } from './assertImpartial';
import { closeReport, closeReportsOfTarget, getUndecidedReport } from './closeReports';
import { getTakedownReference } from './collections';
import { readTarget, type TargetDocuments } from './readTarget';
import { withholdImages } from './takedownImages';
import type { UserContext } from '../context';
import { getCollections } from '../firestore/collections';
import { writeVisibility } from '../products/setProductVisibility';
import { stopRunningPromotions } from '../promotions/stopPromotions';

function notifyOwner(
  { clock, firestore }: UserContext,
  transaction: Transaction,
  { page, product }: TargetDocuments,
  reason: string,
): void {
  const reference = getCollections(firestore).notifications.doc();
  const event = product
    ? { kind: 'product-taken-down' as const, productId: product.id, productTitle: product.title }
    : { kind: 'page-taken-down' as const };
  transaction.create(reference, {
    ...event,
    id: reference.id,
    recipientId: page.ownerId,
    reason,
    isRead: false,
    createdAt: clock.getCurrentTime(),
  });
}

function writeTakedown(
  context: UserContext,
  transaction: Transaction,
  { page, product, subject }: TargetDocuments,
  reason: string,
): void {
  const { clock, firestore, userId: staffId } = context;
  const reference = getTakedownReference(firestore, subject);
  const createdAt = clock.getCurrentTime();
  transaction.create(reference, { ...subject, id: reference.id, reason, staffId, createdAt });

  if (product) {
    writeVisibility(context, transaction, product, { type: 'takeDown', reason });
  } else {
    const { pages, publishedPages } = getCollections(firestore);
    const updatedAt = FieldValue.serverTimestamp();
    transaction.update(pages.doc(page.id), { takedownReason: reason, updatedAt });
    transaction.delete(publishedPages.doc(page.handle));
  }
}

export async function takeDownContent(
  context: UserContext,
  { target, reason, reportId }: ActionInput<'takeDownContent'>,
): Promise<void> {
  const { firestore } = context;
  assertImpartial(context, target.ownerId);
  await firestore.runTransaction(async (transaction) => {
    const report = reportId
      ? await getUndecidedReport(context, transaction, reportId, 'taken_down')
      : null;
    if (report && report.reportedUserId !== target.ownerId) {
      throw new ActionError('invalid-input', `Report ${report.id} is not about ${target.ownerId}.`);
    }
    const documents = await readTarget(firestore, transaction, target);

    // A retry, or a second report of the same target, leaves the first takedown as it is.
    if ((documents.product ?? documents.page).takedownReason === null) {
      await stopRunningPromotions(context, transaction, target, 'takedown');
      writeTakedown(context, transaction, documents, reason);
      notifyOwner(context, transaction, documents, reason);
    }
    if (report) closeReport(context, transaction, report, 'taken_down');
  });
  await withholdImages(firestore, target);
  await closeReportsOfTarget(context, target);
}
