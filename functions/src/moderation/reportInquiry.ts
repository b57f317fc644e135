import type { Firestore, Transaction } from 'firebase-admin/firestore';

import type { ActionInput } from '@/domain/actions';
import { ActionError } from '@/domain/errors';
import { getCounterpartId, getOtherRole, type Inquiry, type InquiryRole } from '@/domain/inquiry';
import { limits } from '@/domain/limits';
import { EVIDENCE_MESSAGE_COUNT, type EvidenceMessage } from '@/domain/report';

import { getModerationCollections } from './collections';
import type { UserContext } from '../context';
import { getCollections } from '../firestore/collections';
import { getDocument } from '../firestore/getDocument';
import { getInquiryCollection, getMessageCollection } from '../inquiries/collections';
import { getPartyRole } from '../inquiries/getPartyRole';
import { consumeRateLimit } from '../storefront/consumeRateLimit';

async function listEvidence(firestore: Firestore, inquiryId: string): Promise<EvidenceMessage[]> {
  const { docs } = await getMessageCollection(firestore, inquiryId)
    .orderBy('sentAt', 'desc')
    .limit(EVIDENCE_MESSAGE_COUNT)
    .get();
  return docs
    .map((snapshot) => snapshot.data())
    .map(({ id, senderId, text, imageKey, sentAt }) => ({ id, senderId, text, imageKey, sentAt }))
    .reverse();
}

/** Returns the fields of a report that name the party whom `reporterRole` reports. */
async function readReportedParty(
  firestore: Firestore,
  transaction: Transaction,
  inquiry: Inquiry,
  reporterRole: InquiryRole,
) {
  const role = getOtherRole(reporterRole);
  const reportedUserId = getCounterpartId(inquiry.id, reporterRole);
  const page = await transaction.get(getCollections(firestore).pages.doc(reportedUserId));
  return {
    reportedUserId,
    reportedName: inquiry[`${role}Name`],
    handle: page.data()?.handle ?? null,
    product: role === 'seller' ? { id: inquiry.productId, title: inquiry.productTitle } : null,
  };
}

export async function reportInquiry(
  context: UserContext,
  { reportId, inquiryId, category, details }: ActionInput<'reportInquiry'>,
): Promise<void> {
  const { clock, firestore, userId } = context;
  const { reports, reportEvidence } = getModerationCollections(firestore);
  const role = getPartyRole(inquiryId, userId);
  if (!(await consumeRateLimit(context, `report:${userId}`, limits.maxReportsPerMinute))) {
    throw new ActionError('rate-limited', `User ${userId} exceeded maxReportsPerMinute.`);
  }
  const messages = await listEvidence(firestore, inquiryId);

  await firestore.runTransaction(async (transaction) => {
    // A client that lost the response repeats the call.
    if ((await transaction.get(reports.doc(reportId))).exists) return;
    const inquiry = await getDocument(transaction, getInquiryCollection(firestore).doc(inquiryId));
    const reporter = await getDocument(transaction, getCollections(firestore).users.doc(userId));
    const reportedParty = await readReportedParty(firestore, transaction, inquiry, role);

    transaction.create(reportEvidence.doc(reportId), { inquiryId, messages });
    transaction.create(reports.doc(reportId), {
      ...reportedParty,
      id: reportId,
      kind: 'thread',
      category,
      details,
      reporter: { id: userId, name: reporter.displayName },
      reporterEmail: null,
      status: 'open',
      decision: null,
      createdAt: clock.getCurrentTime(),
    });
  });
}
