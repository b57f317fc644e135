import { useState } from 'react';
import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import type { Product } from '@/domain/product';
import { toProductContent } from '@/domain/productDraft';
import { isProductRevised, isProductSubmitted } from '@/domain/productStatus';
import { toProductDraft } from '@/hooks/products/productFormValues';

import { useProductFormContext } from './productFormContext';
import { ConfirmationDialog } from '../ui/ConfirmationDialog';
import { LiveText } from '../ui/LiveText';
import { TextLink } from '../ui/TextLink';

/** Says, before the creator saves, whether her edits need a review. */
export function UnsavedEditsRow({ product }: { product: Product }) {
  const { translate } = useTranslation();
  const { values, savedValues, discardEdits } = useProductFormContext();
  const [isConfirming, setIsConfirming] = useState(false);
  const isRevised = isProductRevised(
    product,
    toProductContent(toProductDraft(values, savedValues)),
  );
  const needsReview = isRevised && isProductSubmitted(product);
  const otherKey = product.hasPublishedCopy && !isRevised ? 'unsavedImmediate' : 'unsaved';

  return (
    <View className="-my-1.5 flex-row items-center gap-4">
      <LiveText variant="label" color={needsReview ? 'warning' : 'secondary'} className="flex-1">
        {translate(`productForm.${needsReview ? 'unsavedReviewed' : otherKey}`)}
      </LiveText>
      <TextLink
        isSmall
        label={translate('productForm.undoEdits')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmationDialog
          title={translate('productForm.undoEditsTitle')}
          message={translate('productForm.undoEditsMessage')}
          confirmLabel={translate('productForm.undoEdits')}
          onConfirm={discardEdits}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}
