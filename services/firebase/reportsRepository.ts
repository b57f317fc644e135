import { collection, doc, type Firestore, orderBy, query, where } from 'firebase/firestore';

import { reportEvidenceSchema, reportSchema, type ReportStatus } from '@/domain/report';
import { takedownSchema } from '@/domain/takedown';

import { watchDocument, watchPagedQuery } from './watchSnapshots';

export function createReportsRepository(firestore: Firestore) {
  const reports = collection(firestore, 'reports');
  const takedowns = collection(firestore, 'takedowns');

  return {
    watchReport: (reportId: string) => watchDocument(doc(reports, reportId), reportSchema),

    watchEvidence: (reportId: string) =>
      watchDocument(doc(firestore, 'reportEvidence', reportId), reportEvidenceSchema),

    /** Omits the reports about `staffId`. The open ones are oldest first, and any other list newest first. */
    watchReports(staffId: string, status: ReportStatus | null, itemCount: number) {
      const source = query(
        reports,
        where('reportedUserId', '!=', staffId),
        ...(status ? [where('status', '==', status)] : []),
        orderBy('createdAt', status === 'open' ? 'asc' : 'desc'),
      );
      return watchPagedQuery(source, reportSchema, itemCount);
    },

    watchTakedowns: (itemCount: number) =>
      watchPagedQuery(query(takedowns, orderBy('createdAt', 'desc')), takedownSchema, itemCount),
  };
}
