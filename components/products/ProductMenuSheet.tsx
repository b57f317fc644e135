import { useState } from 'react';

import { useIsOnline } from '@/contexts/connectivity';
import { useTranslation } from '@/contexts/language';
import { useSession } from '@/contexts/session';
import type { Product } from '@/domain/product';
import { useProductDeletion } from '@/hooks/products/useProductDeletion';
import { isProductCached } from '@/services/account/cachedProducts';

import { MenuItem } from './MenuItem';
import { ProductMenuItems } from './ProductMenuItems';
import { Button } from '../ui/Button';
import { FailureNotice } from '../ui/FailureNotice';
import { ModalSheet } from '../ui/ModalSheet';

interface ProductMenuSheetProps {
  product: Product;
  onDeleted?: () => void;
  onClose: () => void;
}

/** The menu and its confirmation share one sheet: iOS cannot open a modal while another closes. */
export function ProductMenuSheet({ product, onDeleted, onClose }: ProductMenuSheetProps) {
  const { translate } = useTranslation();
  const { queryClient } = useSession();
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useProductDeletion(product.id, onDeleted);
  const title = product.title || translate('products.untitled');
  const deleteProduct = () => deletion.mutate(undefined, { onSuccess: onClose });

  function getUndeletableReason(): string | undefined {
    if (product.salesCount > 0) return translate('errors.product-sold');
    const needsConnection = !isOnline && isProductCached(queryClient, product.id);
    return needsConnection ? translate('common.needsConnection') : undefined;
  }

  if (isConfirming) {
    return (
      <ModalSheet
        title={translate('products.deleteTitle')}
        message={translate('products.deleteMessage', { title })}
        onClose={onClose}
      >
        <FailureNotice error={deletion.error} onRetry={deleteProduct} />
        <Button
          variant="danger"
          label={translate('products.confirmDelete')}
          isBusy={deletion.isPending}
          onPress={deleteProduct}
        />
        <Button
          variant="secondary"
          label={translate('common.cancel')}
          isDisabled={deletion.isPending}
          onPress={onClose}
        />
      </ModalSheet>
    );
  }
  return (
    <ModalSheet title={title} onClose={onClose}>
      <ProductMenuItems product={product} onClose={onClose} />
      <MenuItem
        icon="trash-outline"
        tone="danger"
        title={translate('products.delete')}
        detail={translate('products.deleteDetail')}
        disabledReason={getUndeletableReason()}
        onPress={() => setIsConfirming(true)}
      />
    </ModalSheet>
  );
}
