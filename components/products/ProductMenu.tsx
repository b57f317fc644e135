import { useState } from 'react';

import { useTranslation } from '@/contexts/language';
import type { Product } from '@/domain/product';

import { ProductMenuSheet } from './ProductMenuSheet';
import { IconButton } from '../ui/IconButton';

interface ProductMenuProps {
  product: Product;
  onDeleted?: () => void;
}

export function ProductMenu({ product, onDeleted }: ProductMenuProps) {
  const { translate } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={translate('products.menu')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ProductMenuSheet
          product={product}
          onDeleted={onDeleted}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
