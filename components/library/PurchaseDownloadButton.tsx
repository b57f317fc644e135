import { useMutation } from '@tanstack/react-query';

import { useTranslation } from '@/contexts/language';
import { useServices } from '@/contexts/services';
import { useSession } from '@/contexts/session';
import { formatFileSize } from '@/domain/files';
import { BYTES_PER_MEGABYTE } from '@/domain/limits';
import type { Entitlement } from '@/domain/order';
import { useProductDownloads } from '@/hooks/downloads/useProductDownloads';
import { useCachedProduct } from '@/hooks/library/useLibrary';
import { queryKeys } from '@/services/account/queryKeys';
import { sumFileBytes } from '@/services/downloads/Download';
import { toast } from '@/services/toast';

import { CancelRing } from '../downloads/CancelRing';
import { OfflineBadge } from '../downloads/OfflineBadge';
import { IconButton } from '../ui/IconButton';

/** The row shows no size, so a larger download is announced. */
const LARGE_DOWNLOAD_BYTES = 100 * BYTES_PER_MEGABYTE;

/** Downloads every file of a purchase, and shows how far that is. */
export function PurchaseDownloadButton({ entitlement }: { entitlement: Entitlement }) {
  const { productId, productTitle } = entitlement;
  const { translate, translateError } = useTranslation();
  const { libraryRepository } = useServices().backend;
  const { downloadManager, queryClient } = useSession();
  const cachedProduct = useCachedProduct(productId);
  const { status, fraction, cancel } = useProductDownloads(cachedProduct);
  const title = cachedProduct?.title ?? productTitle;

  const start = useMutation({
    mutationFn: async () => {
      const product = await libraryRepository.getPublishedProduct(productId);
      queryClient.setQueryData(queryKeys.publishedProduct(productId), product);
      downloadManager.add(product.assets, productId);
      const bytes = sumFileBytes(product.assets);
      if (bytes > LARGE_DOWNLOAD_BYTES)
        toast.show(translate('downloads.started', { size: formatFileSize(bytes) }));
    },
    onError: (error) => toast.error(translateError(error)),
  });

  if (status === 'complete') return <OfflineBadge />;
  if (status === 'pending' || start.isPending) {
    const label = translate('downloads.cancelFile', { title });
    return <CancelRing fraction={fraction} label={label} onPress={cancel} />;
  }
  const hasFailed = status === 'failed';
  return (
    <IconButton
      icon={hasFailed ? 'refresh' : 'cloud-download-outline'}
      label={translate(hasFailed ? 'downloads.retryFile' : 'downloads.downloadFile', { title })}
      onPress={() => start.mutate()}
    />
  );
}
