import { formatFileSize } from '@/domain/files';

import type { Translate } from './createTranslator';

interface Transfer {
  transferredBytes: number;
  totalBytes: number;
  secondsLeft: number | null;
}

function formatTimeLeft(translate: Translate, seconds: number): string {
  if (seconds < 60) return translate('viewer.secondsLeft', { seconds });
  const minutes = Math.round(seconds / 60);
  if (minutes < 90) return translate('viewer.minutesLeft', { minutes });
  return translate('uploads.hoursLeft', { hours: Math.floor(minutes / 60), minutes: minutes % 60 });
}

/** Returns text such as `412 MB of 500 MB · about 1 min left`. */
export function formatTransferProgress(translate: Translate, transfer: Transfer): string {
  const { transferredBytes, totalBytes, secondsLeft } = transfer;
  const sizeText = translate('viewer.transferredSize', {
    transferred: formatFileSize(transferredBytes),
    total: formatFileSize(totalBytes),
  });
  return secondsLeft === null
    ? sizeText
    : `${sizeText} · ${formatTimeLeft(translate, secondsLeft)}`;
}
