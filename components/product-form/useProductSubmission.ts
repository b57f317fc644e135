import { useSelector } from '@tanstack/react-form';
import { useState } from 'react';
import { KeyboardController } from 'react-native-keyboard-controller';

import { isUploadActive } from '@/hooks/media/fileUpload';
import { listMissingValues, productFormSchema } from '@/hooks/products/productFormValues';
import { type SaveIntent, useProductSave } from '@/hooks/products/useProductSave';

import type { ProductFormState } from './useProductForm';
import { navigateBack } from '../ui/ScreenHeader';

/** Validates the form for the button that was pressed, saves it, and leaves the screen. */
export function useProductSubmission(productId: string, formState: ProductFormState) {
  const { form, values, fileUploads } = formState;
  const [intent, setIntent] = useState<SaveIntent | null>(null);
  const fieldMeta = useSelector(form.store, (state) => state.fieldMeta);
  const save = useProductSave({
    productId,
    fileUploads,
    readDraft: () => productFormSchema.safeParse(form.state.values).data,
  });

  const activeUploads = fileUploads.uploads.filter(isUploadActive);
  const isFileUploading = activeUploads.some(({ file }) => file.purpose === 'file');
  const missingFields = listMissingValues(values).filter(
    ({ field }) => !(field === 'assets' && isFileUploading),
  );
  const shownMissingFields = intent === null || intent === 'draft' ? [] : missingFields;

  async function validateAndSave(nextIntent: SaveIntent) {
    setIntent(nextIntent);
    save.reset();
    void KeyboardController.dismiss();
    await form.handleSubmit();
    if (!form.state.isValid || (nextIntent !== 'draft' && missingFields.length > 0)) return;
    save.mutate(nextIntent, { onSuccess: (isSaved) => isSaved && navigateBack() });
  }

  return {
    /** The last button that was pressed. */
    intent,
    isSaving: save.isPending,
    isWaitingForUploads: save.isPending && activeUploads.length > 0,
    isStoppedByUpload: save.data === false && activeUploads.length < fileUploads.uploads.length,
    error: save.error,
    missingFields: shownMissingFields,
    invalidFields: (['title', 'descriptionHtml', 'price', 'assets'] as const).filter(
      (field) =>
        fieldMeta[field]?.isValid === false ||
        shownMissingFields.some((missing) => missing.field === field),
    ),
    saveProduct: (nextIntent: SaveIntent) => void validateAndSave(nextIntent),
  };
}

export type ProductSubmission = ReturnType<typeof useProductSubmission>;
