import { useState } from 'react';
import { KeyboardController } from 'react-native-keyboard-controller';

import { useTranslation } from '@/contexts/language';
import type { Product } from '@/domain/product';

import { ProductMenuSheet } from './ProductMenuSheet';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { ScalePressable } from '../ui/ScalePressable';

interface ProductMenuProps {
  product: Product;
  /** For a list row: the button has no tile. */
  isPlain?: boolean;
  onDeleted?: () => void;
}

export function ProductMenu({ product, isPlain = false, onDeleted }: ProductMenuProps) {
  const { translate } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const label = translate('products.menu');

  function openMenu() {
    void KeyboardController.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      {isPlain ? (
        <ScalePressable
          aria-label={label}
          accessibilityHint={product.title}
          onPress={openMenu}
          className="size-11 items-center justify-center"
        >
          <Icon name="ellipsis-horizontal" color="secondary" />
        </ScalePressable>
      ) : (
        <IconButton icon="ellipsis-horizontal" label={label} onPress={openMenu} />
      )}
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
