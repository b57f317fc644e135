import { View } from 'react-native';

import { useIsOnline } from '@/contexts/connectivity';
import { useTranslation } from '@/contexts/language';
import type { Product } from '@/domain/product';
import { isProductSubmitted } from '@/domain/productStatus';

import { SubmissionMessage } from './SubmissionMessage';
import type { ProductSubmission } from './useProductSubmission';
import { Button } from '../ui/Button';
import { FieldMessage } from '../ui/FieldMessage';

interface ProductFormFooterProps {
  product: Product | null;
  submission: ProductSubmission;
  hasUnsavedInput: boolean;
}

export function ProductFormFooter({
  product,
  submission,
  hasUnsavedInput,
}: ProductFormFooterProps) {
  const { intent, isSaving, saveProduct } = submission;
  const { translate } = useTranslation();
  const isOnline = useIsOnline();

  if (product && isProductSubmitted(product)) {
    return (
      <>
        <SubmissionMessage submission={submission} />
        <Button
          label={translate('productForm.saveChanges')}
          isBusy={isSaving}
          isDisabled={!hasUnsavedInput}
          onPress={() => saveProduct('update')}
        />
      </>
    );
  }

  const isSubmitting = isSaving && intent === 'submit';
  const isSavingDraft = isSaving && intent === 'draft';
  return (
    <>
      <SubmissionMessage submission={submission} />
      {!isOnline && <FieldMessage hint={translate('productForm.submitNeedsConnection')} />}
      <View className="flex-row gap-3">
        <Button
          variant="secondary"
          label={translate('productForm.saveDraft')}
          isBusy={isSavingDraft}
          isDisabled={!hasUnsavedInput || isSubmitting}
          onPress={() => saveProduct('draft')}
          className="shrink"
        />
        <Button
          label={translate(
            product?.status === 'rejected' ? 'products.resubmit' : 'productForm.submit',
          )}
          isBusy={isSubmitting}
          isDisabled={!isOnline || isSavingDraft}
          onPress={() => saveProduct('submit')}
          className="shrink grow"
        />
      </View>
    </>
  );
}
