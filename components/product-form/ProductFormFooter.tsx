import { View } from 'react-native';

import { useIsOnline } from '@/contexts/connectivity';
import { useTranslation } from '@/contexts/language';
import { isProductSubmitted } from '@/domain/productStatus';

import { useProductFormContext } from './productFormContext';
import { SubmissionMessage } from './SubmissionMessage';
import { UnsavedEditsRow } from './UnsavedEditsRow';
import { Button } from '../ui/Button';

function DraftButtons() {
  const { translate } = useTranslation();
  const { product, isNew, isUntouched, assetImport, navigation, submission } =
    useProductFormContext();
  const { submit, saveProduct } = submission;
  const isOnline = useIsOnline();
  const hasNextStep = isNew && navigation.position.step === 'details';
  const submitKey = product?.status === 'rejected' ? 'products.resubmit' : 'productForm.submit';

  return (
    <>
      {!hasNextStep && <SubmissionMessage />}
      <View className="flex-row gap-3">
        <Button
          variant="secondary"
          label={translate('productForm.saveDraft')}
          isDisabled={isUntouched || submit.isPending || assetImport.isPending}
          onPress={() => saveProduct('draft')}
        />
        {hasNextStep ? (
          <Button
            label={translate('productForm.next')}
            onPress={() => navigation.openStep('content')}
            className="flex-1"
          />
        ) : (
          <Button
            label={translate(submitKey)}
            isBusy={submit.isPending}
            isDisabled={(!isOnline && !submit.isPending) || assetImport.isPending}
            onPress={() => saveProduct('submit')}
            className="flex-1"
          />
        )}
      </View>
    </>
  );
}

export function ProductFormFooter() {
  const { translate } = useTranslation();
  const { product, hasUnsavedEdits, assetImport, submission } = useProductFormContext();

  return (
    <>
      {product && hasUnsavedEdits && <UnsavedEditsRow product={product} />}
      {product && (isProductSubmitted(product) || product.takedownReason !== null) ? (
        <Button
          label={translate('productForm.saveChanges')}
          isDisabled={!hasUnsavedEdits || assetImport.isPending}
          onPress={() => submission.saveProduct('update')}
        />
      ) : (
        <DraftButtons />
      )}
    </>
  );
}
