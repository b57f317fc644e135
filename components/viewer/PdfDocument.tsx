import { useIsOnline } from '@/contexts/connectivity';
import type { StoredFile } from '@/domain/files';
import { useFileDownload } from '@/hooks/viewer/useFileDownload';

import { DownloadProgress } from './DownloadProgress';
import { NotDownloadedState } from './NotDownloadedState';
import { PdfReader } from './PdfReader';
import { PdfSkeleton } from './PdfSkeleton';
import { FailedState } from '../ui/FailedState';

function DownloadedPdf({ file }: { file: StoredFile }) {
  const isOnline = useIsOnline();
  const { uri, progress, error, retry } = useFileDownload(file);

  if (uri !== undefined) return <PdfReader file={file} uri={uri} />;
  if (error && !isOnline) return <NotDownloadedState onRetry={retry} />;
  if (error) return <FailedState error={error} onRetry={retry} />;
  return progress ? <DownloadProgress {...progress} /> : <PdfSkeleton />;
}

/** Fills its parent. Downloads `file` once for the account, after which it opens offline. */
export function PdfDocument({ file }: { file: StoredFile }) {
  return <DownloadedPdf key={file.storageKey} file={file} />;
}
