import { revalidateLogic, useStore } from '@tanstack/react-form';
import { useLayoutEffect, useState } from 'react';

import type { Product } from '@/domain/product';
import { useFileUploads } from '@/hooks/media/useFileUploads';
import {
  getFormValues,
  listChangedFields,
  productFormSchema,
} from '@/hooks/products/productFormValues';

import { useAppForm } from '../ui/useAppForm';

/** The input that the Product Form holds. `product` is `null` until its first save. */
export function useProductForm(product: Product | null) {
  const [defaultValues] = useState(() => getFormValues(product));
  const [savedValues, setSavedValues] = useState(defaultValues);
  const [descriptionVersion, setDescriptionVersion] = useState(0);

  const form = useAppForm({
    defaultValues,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: productFormSchema },
  });
  const values = useStore(form.store, (state) => state.values);
  const fileUploads = useFileUploads((storedFile, purpose) => {
    if (purpose === 'image') form.setFieldValue('coverKey', storedFile.storageKey);
    else form.pushFieldValue('assets', storedFile);
  });

  // When the product changes elsewhere, edited fields keep their input and the others follow it.
  useLayoutEffect(() => {
    const productValues = getFormValues(product);
    const updatedFields = listChangedFields(productValues, savedValues);
    if (updatedFields.length === 0) return;

    const editedFields = listChangedFields(form.state.values, savedValues);
    for (const field of updatedFields.filter((name) => !editedFields.includes(name))) {
      form.setFieldValue(field, productValues[field], { dontRunListeners: true });
      if (field === 'descriptionHtml') setDescriptionVersion((version) => version + 1);
    }
    setSavedValues(productValues);
  }, [form, product, savedValues]);

  return {
    form,
    values,
    fileUploads,
    /** Increments when the description is replaced, because its editor reads it only once. */
    descriptionVersion,
    hasUnsavedInput:
      fileUploads.uploads.length > 0 || listChangedFields(values, savedValues).length > 0,
  };
}

export type ProductFormState = ReturnType<typeof useProductForm>;
