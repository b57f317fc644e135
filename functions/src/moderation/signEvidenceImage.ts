import type { ActionInput, ActionOutput } from '@/domain/actions';
import { ActionError } from '@/domain/errors';

import { assertImpartial } from './assertImpartial';
import { getModerationCollections } from './collections';
import type { UserContext } from '../context';
import { signUploadUrl } from '../media/signUploadUrl';
import { getCompletedUpload } from '../media/uploads';

/** Of a thread's images, staff can open only those that a report has copied. */
export async function signEvidenceImage(
  context: UserContext,
  { reportId, imageKey }: ActionInput<'signEvidenceImage'>,
): Promise<ActionOutput<'signEvidenceImage'>> {
  const { firestore, objectStore } = context;
  const { reports, reportEvidence } = getModerationCollections(firestore);
  const report = (await reports.doc(reportId).get()).data();
  if (report) assertImpartial(context, report.reportedUserId);
  const evidence = (await reportEvidence.doc(reportId).get()).data();
  const isEvidence = evidence?.messages.some((message) => message.imageKey === imageKey);
  const upload = isEvidence && (await getCompletedUpload(firestore, imageKey));
  if (!upload) throw new ActionError('not-found', `Report ${reportId} has no image ${imageKey}.`);
  return { url: await signUploadUrl(objectStore, upload) };
}
