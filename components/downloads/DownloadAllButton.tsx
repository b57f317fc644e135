import { useTranslation } from '@/contexts/language';
import { useSession } from '@/contexts/session';
import type { PublishedProduct } from '@/domain/product';
import { useProductDownloads } from '@/hooks/downloads/useProductDownloads';

import { OfflineBadge } from './OfflineBadge';
import { Button } from '../ui/Button';

export function DownloadAllButton({ product }: { product: PublishedProduct }) {
  const { translate } = useTranslation();
  const { downloadManager } = useSession();
  const { status, cancel } = useProductDownloads(product);

  if (status === 'complete') return <OfflineBadge />;
  const isPending = status === 'pending';
  return (
    <Button
      isCompact
      variant="secondary"
      icon={isPending ? 'stop-circle-outline' : 'cloud-download-outline'}
      label={translate(isPending ? 'downloads.cancelAll' : 'downloads.downloadAll')}
      onPress={isPending ? cancel : () => downloadManager.add(product.assets, product.id)}
    />
  );
}
