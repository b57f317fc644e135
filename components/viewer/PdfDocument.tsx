import { useIsOnline } from '@/contexts/connectivity';
import { useTranslation } from '@/contexts/language';
import type { StoredFile } from '@/domain/files';
import { useFileDownload } from '@/hooks/viewer/useFileDownload';

import { DownloadProgress } from './DownloadProgress';
import { PdfReader } from './PdfReader';
import { PdfSkeleton } from './PdfSkeleton';
import { Button } from '../ui/Button';
import { FailedState } from '../ui/FailedState';
import { MessageState } from '../ui/MessageState';

function DownloadedPdf({ file }: { file: StoredFile }) {
  const { translate } = useTranslation();
  const isOnline = useIsOnline();
  const { uri, progress, error, retry } = useFileDownload(file);

  if (uri !== undefined) return <PdfReader file={file} uri={uri} />;
  if (error && !isOnline) {
    return (
      <MessageState
        icon="cloud-offline-outline"
        tone="warning"
        title={translate('viewer.notDownloadedTitle')}
        message={translate('viewer.notDownloadedMessage')}
      >
        <Button icon="refresh" label={translate('common.retry')} onPress={retry} />
      </MessageState>
    );
  }
  if (error) return <FailedState error={error} onRetry={retry} />;
  return progress ? <DownloadProgress {...progress} /> : <PdfSkeleton />;
}

/** Fills its parent. Downloads `file` once for the account, after which it opens offline. */
export function PdfDocument({ file }: { file: StoredFile }) {
  return <DownloadedPdf key={file.storageKey} file={file} />;
}
