import { useIsOnline } from '@/contexts/connectivity';
import { useTranslation } from '@/contexts/language';
import { formatFileSize, type StoredFile } from '@/domain/files';
import { formatTransferProgress } from '@/i18n/formatTransferProgress';
import { getCopyBytes, needsRetry } from '@/services/downloads/Download';

import { useLatestDownload } from './useDownload';

/** Returns the line below a file's name: its size, its progress, or the cause of a failure. */
export function useDownloadDetail(file: StoredFile): { text: string; isFailure: boolean } {
  const { translate, translateError } = useTranslation();
  const isOnline = useIsOnline();
  const { download, isUpdate } = useLatestDownload(file);
  const size = formatFileSize(download?.uri ? getCopyBytes(download) : file.bytes);
  const isFailure = download !== undefined && needsRetry(download, isOnline);

  function getText() {
    if (!download) return isUpdate ? translate('downloads.updateAvailable') : size;
    if (download.status === 'complete') return translate('downloads.downloaded', { size });
    if (isFailure) return translateError(download.error);
    if (!isOnline) return translate('downloads.waitingForConnection');
    const status = download.progress
      ? formatTransferProgress(translate, download.progress)
      : translate('downloads.waiting');
    return isUpdate ? translate('downloads.updating', { status }) : status;
  }

  return { text: getText(), isFailure };
}
