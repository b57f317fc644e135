import { useIsOnline } from '@/contexts/connectivity';
import { useTranslation } from '@/contexts/language';
import { formatTransferProgress } from '@/i18n/formatTransferProgress';
import { isRetryable, type QueuedUpload } from '@/services/media/queuedUploads';
import type { Tone } from '@/theme/tokens';

import type { IconName } from '../ui/Icon';

interface UploadAppearance {
  icon: IconName;
  tone: Tone;
  statusText: string;
  /** From 0 to 1 during the transfer. */
  fraction?: number;
  canRetry?: boolean;
}

export function useUploadAppearance(upload: QueuedUpload | undefined): UploadAppearance | null {
  const { translate } = useTranslation();
  const isOnline = useIsOnline();
  if (!upload) return null;

  const { file, status, errorCode, transferredBytes, secondsLeft } = upload;
  const fraction = transferredBytes / file.bytes;

  if (!isOnline && (errorCode === null || errorCode === 'unreachable')) {
    const statusText = translate('uploads.waitingForConnection');
    return { icon: 'cloud-offline-outline', tone: 'warning', statusText };
  }
  if (errorCode === 'unreachable') {
    const statusText = translate('uploads.stopped', { percent: `${Math.floor(fraction * 100)}%` });
    return { icon: 'cloud-offline-outline', tone: 'danger', statusText, canRetry: true };
  }
  if (errorCode !== null) {
    const statusText = translate(`errors.${errorCode}`);
    const canRetry = isRetryable(upload);
    return { icon: 'alert-circle-outline', tone: 'danger', statusText, canRetry };
  }
  if (status === 'waiting') {
    return { icon: 'time-outline', tone: 'neutral', statusText: translate('uploads.waiting') };
  }
  const transfer = { transferredBytes, totalBytes: file.bytes, secondsLeft };
  const statusText =
    fraction === 1 ? translate('uploads.checking') : formatTransferProgress(translate, transfer);
  return { icon: 'cloud-upload-outline', tone: 'info', statusText, fraction };
}
