import { useIsOnline } from '@/contexts/connectivity';
import { useTranslation } from '@/contexts/language';
import { formatFileSize, type StoredFile } from '@/domain/files';
import { formatTransferProgress } from '@/i18n/formatTransferProgress';

import { useLatestDownload } from './useDownload';

/** Returns the line below a file's name: its size, its progress, or the cause of a failure. */
export function useDownloadDetail(file: StoredFile): { text: string; isFailure: boolean } {
  const { translate, translateError } = useTranslation();
  const isOnline = useIsOnline();
  const { download, isUpdate } = useLatestDownload(file);
  const size = formatFileSize(file.bytes);

  function getText() {
    if (!download) return isUpdate ? translate('downloads.updateAvailable') : size;
    if (download.status === 'complete') return translate('downloads.downloaded', { size });
    if (!isOnline) return translate('downloads.waitingForConnection');
    if (download.error) return translateError(download.error);
    const status = download.progress
      ? formatTransferProgress(translate, download.progress)
      : translate('downloads.waiting');
    return isUpdate ? translate('downloads.updating', { status }) : status;
  }

  return { text: getText(), isFailure: isOnline && download?.status === 'failed' };
}
