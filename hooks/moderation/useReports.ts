import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/contexts/services';
import { useSession } from '@/contexts/session';
import type { Report, ReportStatus } from '@/domain/report';
import { queryKeys } from '@/services/account/queryKeys';

import { useLiveQuery } from '../queries/useLiveQuery';
import { findCachedItem, usePagedLiveQuery } from '../queries/usePagedLiveQuery';

/** Finite, which keeps other people's messages out of the cache file. */
const EVIDENCE_LIFETIME_MS = 60_000;

export function useReportList(status: ReportStatus | null) {
  const { reportsRepository } = useServices().backend;
  const { userId } = useSession();
  return usePagedLiveQuery(queryKeys.reportList(status), (itemCount) =>
    reportsRepository.watchReports(userId, status, itemCount),
  );
}

export function useReport(reportId: string) {
  const { reportsRepository } = useServices().backend;
  const { queryClient } = useSession();
  return useLiveQuery({
    queryKey: queryKeys.report(reportId),
    source: reportsRepository.watchReport(reportId),
    getCachedData: () => findCachedItem<Report>(queryClient, queryKeys.reportLists, reportId),
  });
}

export function useReportEvidence(reportId: string) {
  const { reportsRepository } = useServices().backend;
  return useLiveQuery({
    queryKey: queryKeys.reportEvidence(reportId),
    source: reportsRepository.watchEvidence(reportId),
    gcTime: EVIDENCE_LIFETIME_MS,
  });
}

export function useEvidenceImage(reportId: string, imageKey: string) {
  const { dispatchAction } = useServices().backend;
  return useQuery({
    queryKey: [...queryKeys.reportEvidence(reportId), imageKey],
    queryFn: () => dispatchAction('signEvidenceImage', { reportId, imageKey }),
    gcTime: EVIDENCE_LIFETIME_MS,
  });
}
