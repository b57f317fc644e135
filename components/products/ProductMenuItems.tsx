import { type Href, router } from 'expo-router';
import { Share } from 'react-native';

import { useIsOnline } from '@/contexts/connectivity';
import { useTranslation } from '@/contexts/language';
import { useServices } from '@/contexts/services';
import type { Product } from '@/domain/product';
import { isProductPublic } from '@/domain/productStatus';
import { getProductUrl } from '@/domain/storefrontUrls';
import { usePage } from '@/hooks/page/usePage';
import { useProductDuplication, useProductVisibility } from '@/hooks/products/useProductActions';
import { useWriteStatus } from '@/hooks/queries/useQueuedWrites';

import { MenuItem } from './MenuItem';
import { FailureNotice } from '../ui/FailureNotice';

interface ProductMenuItemsProps {
  product: Product;
  onClose: () => void;
}

export function ProductMenuItems({ product, onClose }: ProductMenuItemsProps) {
  const { id: productId, isHidden } = product;
  const { translate } = useTranslation();
  const { storefrontUrl } = useServices();
  const page = usePage().data;
  const visibility = useProductVisibility(productId);
  const duplication = useProductDuplication(productId);
  const offlineReason = useIsOnline() ? undefined : translate('common.needsConnection');
  const isSaved = useWriteStatus(`product/${productId}`).status === 'saved';
  const unsentReason = isSaved ? undefined : translate('products.duplicateUnsent');
  const takedownLabel =
    product.takedownReason === null ? undefined : translate('moderation.takenDown');

  function openScreen(href: Href) {
    onClose();
    router.push(href);
  }

  // The app does not open the product's page: the stores forbid a link to its buy button.
  function shareLink(handle: string) {
    void Share.share({ message: getProductUrl(storefrontUrl, handle, productId) });
  }

  const toggleVisibility = () => visibility.mutate(isHidden, { onSuccess: onClose });
  const duplicateProduct = () =>
    duplication.mutate(undefined, { onSuccess: (copyId) => openScreen(`/products/${copyId}`) });

  return (
    <>
      {product.type === 'membership' && (
        <MenuItem
          icon="newspaper-outline"
          title={translate('products.posts')}
          detail={translate('products.postsDetail')}
          onPress={() => openScreen(`/products/${productId}/posts`)}
        />
      )}
      {page?.takedownReason === null && isProductPublic(product) && (
        <MenuItem
          icon="share-outline"
          title={translate('products.share')}
          detail={translate('products.shareDetail')}
          onPress={() => shareLink(page.handle)}
        />
      )}
      {page?.takedownReason === null && isProductPublic(product) && (
        <MenuItem
          icon="megaphone-outline"
          title={translate('promotions.promote')}
          detail={translate('promotions.menuDetail')}
          disabledReason={offlineReason}
          onPress={() => openScreen(`/promotions/new/${productId}`)}
        />
      )}
      {product.hasPublishedCopy && (
        <MenuItem
          icon={isHidden ? 'eye-outline' : 'eye-off-outline'}
          title={translate(isHidden ? 'products.show' : 'products.hide')}
          detail={translate(isHidden ? 'products.showDetail' : 'products.hideDetail')}
          disabledReason={takedownLabel ?? offlineReason}
          isBusy={visibility.isPending}
          onPress={toggleVisibility}
        />
      )}
      <FailureNotice error={visibility.error} onRetry={toggleVisibility} />
      <MenuItem
        icon="copy-outline"
        title={translate('products.duplicate')}
        detail={translate('products.duplicateDetail')}
        disabledReason={takedownLabel ?? offlineReason ?? unsentReason}
        isBusy={duplication.isPending}
        onPress={duplicateProduct}
      />
      <FailureNotice error={duplication.error} onRetry={duplicateProduct} />
    </>
  );
}
