import { useState } from 'react';

import { useIsOnline } from '@/contexts/connectivity';
import { useTranslation } from '@/contexts/language';
import { useSession } from '@/contexts/session';
import { useLatestDownload } from '@/hooks/downloads/useDownload';
import {
  type DownloadFile,
  getDownloadTitle,
  getStoredBytes,
  getTotalBytes,
  needsRetry,
} from '@/services/downloads/Download';

import { CancelRing } from './CancelRing';
import { RemoveDownloadsDialog } from './RemoveDownloadsDialog';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { ScalePressable } from '../ui/ScalePressable';

/** Downloads, cancels, retries or removes `file`, according to its state. */
export function DownloadButton({ file, productId }: { file: DownloadFile; productId: string }) {
  const { translate } = useTranslation();
  const { downloadManager } = useSession();
  const isOnline = useIsOnline();
  const { latestFile, download } = useLatestDownload(file);
  const [isConfirming, setIsConfirming] = useState(false);
  const title = getDownloadTitle(file);

  if (!download || needsRetry(download, isOnline)) {
    return (
      <IconButton
        icon={download ? 'refresh' : 'cloud-download-outline'}
        label={translate(download ? 'downloads.retryFile' : 'downloads.downloadFile', { title })}
        onPress={() => downloadManager.add([latestFile], productId)}
      />
    );
  }
  if (download.status !== 'complete') {
    return (
      <CancelRing
        fraction={getStoredBytes(download) / getTotalBytes(download)}
        label={translate('downloads.cancelFile', { title })}
        onPress={() => downloadManager.remove([latestFile.storageKey])}
      />
    );
  }
  return (
    <>
      <ScalePressable
        aria-label={translate('downloads.removeFile', { title })}
        hitSlop={2}
        onPress={() => setIsConfirming(true)}
        className="size-10 items-center justify-center rounded-tile bg-accent-tint"
      >
        <Icon name="checkmark-circle" color="accent" />
      </ScalePressable>
      {isConfirming && (
        <RemoveDownloadsDialog downloads={[download]} onClose={() => setIsConfirming(false)} />
      )}
    </>
  );
}
