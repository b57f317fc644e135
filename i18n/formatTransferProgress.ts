import { formatFileSize } from '@/domain/files';

import type { Translate } from './createTranslator';

interface Transfer {
  transferredBytes: number;
  totalBytes: number;
  secondsLeft: number | null;
}

/** Returns text such as `412 MB of 500 MB · about 1 min left`. */
export function formatTransferProgress(translate: Translate, transfer: Transfer): string {
  const { transferredBytes, totalBytes, secondsLeft } = transfer;
  const sizeText = translate('viewer.transferredSize', {
    transferred: formatFileSize(transferredBytes),
    total: formatFileSize(totalBytes),
  });
  if (secondsLeft === null) return sizeText;

  const timeText =
    secondsLeft < 60
      ? translate('viewer.secondsLeft', { seconds: secondsLeft })
      : translate('viewer.minutesLeft', { minutes: Math.round(secondsLeft / 60) });
  return `${sizeText} · ${timeText}`;
}
