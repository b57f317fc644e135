import { useTranslation } from '@/contexts/language';
import { formatFileSize } from '@/domain/files';
import type { DownloadState } from '@/hooks/viewer/useFileDownload';

import { AppText } from '../ui/AppText';
import { MessageState } from '../ui/MessageState';
import { ProgressBar } from '../ui/ProgressBar';

export function DownloadProgress({ transferredBytes, totalBytes, secondsLeft }: DownloadState) {
  const { translate } = useTranslation();
  const details = [
    translate('viewer.transferredSize', {
      transferred: formatFileSize(transferredBytes),
      total: formatFileSize(totalBytes),
    }),
  ];
  if (secondsLeft !== null) {
    details.push(
      secondsLeft < 60
        ? translate('viewer.secondsLeft', { seconds: secondsLeft })
        : translate('viewer.minutesLeft', { minutes: Math.round(secondsLeft / 60) }),
    );
  }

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
        {details.join(' · ')}
      </AppText>
    </MessageState>
  );
}
