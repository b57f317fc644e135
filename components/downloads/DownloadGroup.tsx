import { useTranslation } from '@/contexts/language';
import { formatFileSize } from '@/domain/files';
import { type Entitlement, isEntitlementActive } from '@/domain/order';
import { useCurrentTime } from '@/hooks/library/useCurrentTime';
import { type Download, sumStoredBytes } from '@/services/downloads/Download';

import { DownloadRow } from './DownloadRow';
import { PurchaseCard } from '../library/PurchaseCard';
import { Card, CardDivider } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { IconRow } from '../ui/IconRow';

interface DownloadGroupProps {
  /** `undefined` for the files that belong to no known purchase. */
  entitlement: Entitlement | undefined;
  downloads: Download[];
  onRemove: () => void;
}

export function DownloadGroup({ entitlement, downloads, onRemove }: DownloadGroupProps) {
  const { translate } = useTranslation();
  const now = useCurrentTime(entitlement?.activeUntil);
  const replacementKeys = downloads.map(({ replacement }) => replacement?.storageKey);
  // The row of an earlier version reports the download of its replacement.
  const files = downloads
    .map(({ file }) => file)
    .filter(({ storageKey }) => !replacementKeys.includes(storageKey));
  const title = entitlement?.productTitle ?? translate('downloads.otherFiles');
  const detail = `${translate('library.fileCount', { count: files.length })} · ${formatFileSize(sumStoredBytes(downloads))}`;
  const removeButton = (
    <IconButton
      icon="trash-outline"
      label={translate('downloads.removeGroup', { title })}
      onPress={onRemove}
    />
  );

  if (!entitlement) {
    return (
      <Card isDense>
        <IconRow icon="folder-outline" tone="neutral" title={title} detail={detail}>
          {removeButton}
        </IconRow>
      </Card>
    );
  }
  return (
    <PurchaseCard entitlement={entitlement} detail={detail} trailing={removeButton}>
      {isEntitlementActive(entitlement, now) && (
        <>
          <CardDivider />
          {files.map((file) => (
            <DownloadRow key={file.storageKey} file={file} productId={entitlement.productId} />
          ))}
        </>
      )}
    </PurchaseCard>
  );
}
