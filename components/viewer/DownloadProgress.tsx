import { useTranslation } from '@/contexts/language';
import { formatTransferProgress } from '@/i18n/formatTransferProgress';
import type { DownloadState } from '@/services/downloads/Download';

import { AppText } from '../ui/AppText';
import { MessageState } from '../ui/MessageState';
import { ProgressBar } from '../ui/ProgressBar';

export function DownloadProgress(progress: DownloadState) {
  const { translate } = useTranslation();
  const { transferredBytes, totalBytes } = progress;

  return (
    <MessageState
      icon="cloud-download-outline"
      title={translate('viewer.downloading')}
      message={translate('viewer.downloadMessage')}
    >
      <ProgressBar
        fraction={transferredBytes / totalBytes}
        label={translate('viewer.downloading')}
      />
      <AppText
        variant="detail"
        color="secondary"
        className="text-center"
        style={{ fontVariant: ['tabular-nums'] }}
      >
        {formatTransferProgress(translate, progress)}
      </AppText>
    </MessageState>
  );
}
