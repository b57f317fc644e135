import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useIsOnline } from '@/contexts/connectivity';
import { useServices } from '@/contexts/services';
import { useSession } from '@/contexts/session';
import { hasAssets, type PublishedProduct } from '@/domain/product';
import { useEntitlementsQuery } from '@/hooks/library/useEntitlementsQuery';
import { useLiveQuery } from '@/hooks/queries/useLiveQuery';
import { queryKeys } from '@/services/account/queryKeys';

function VersionListener({ productId }: { productId: string }) {
  const { libraryRepository } = useServices().backend;
  const { downloadManager } = useSession();

  useLiveQuery<PublishedProduct | null>({
    queryKey: queryKeys.publishedProduct(productId),
    source: ({ onValue, onError }) =>
      libraryRepository.watchPublishedProduct(productId)({
        onValue(product) {
          if (product) downloadManager.applyVersion(product);
          onValue(product);
        },
        onError,
      }),
  });
  return null;
}

/** Resumes the downloads when the connection returns, and keeps them at the latest version. */
export function DownloadSync() {
  const { downloadManager } = useSession();
  const isOnline = useIsOnline();
  const entitlements = useEntitlementsQuery().data ?? [];
  const productIds = useStore(
    downloadManager.store,
    useShallow(({ downloads }) => new Set(Object.values(downloads).map((item) => item.productId))),
  );

  useEffect(() => {
    if (!isOnline) return;
    downloadManager.resume();
    // Android can cut the transfers of an app in the background.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') downloadManager.resume();
    });
    return () => subscription.remove();
  }, [downloadManager, isOnline]);

  return entitlements
    .filter(({ productId, productType }) => productIds.has(productId) && hasAssets(productType))
    .map(({ productId }) => <VersionListener key={productId} productId={productId} />);
}
