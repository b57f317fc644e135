import { revalidateLogic, useSelector } from '@tanstack/react-form';
import { useLayoutEffect, useState } from 'react';
import { createStore, useStore } from 'zustand';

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
  const productValues = getFormValues(product);
  // A store, like the form's values, so that a change to both reaches the same render.
  const [baseline] = useState(() =>
    createStore(() => ({ savedValues: productValues, descriptionVersion: 0 })),
  );
  const { savedValues, descriptionVersion } = useStore(baseline);

  const form = useAppForm({
    defaultValues: baseline.getInitialState().savedValues,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: productFormSchema },
  });
  const values = useSelector(form.store, (state) => state.values);
  const fileUploads = useFileUploads((storedFile, purpose) => {
    if (purpose === 'image') form.setFieldValue('coverKey', storedFile.storageKey);
    else form.pushFieldValue('assets', storedFile);
  });
  const editedFields = listChangedFields(values, savedValues);

  // When the product changes elsewhere, edited fields keep their input and the others follow it.
  useLayoutEffect(() => {
    const updatedFields = listChangedFields(productValues, savedValues);
    if (updatedFields.length === 0) return;

    const replacedFields = updatedFields.filter((field) => !editedFields.includes(field));
    for (const field of replacedFields) {
      form.setFieldValue(field, productValues[field], { dontRunListeners: true });
    }
    baseline.setState({
      savedValues: productValues,
      descriptionVersion: descriptionVersion + (replacedFields.includes('descriptionHtml') ? 1 : 0),
    });
  });

  // `savedValues` lags `product` by one render, and a save can leave the screen in that render.
  const hasUnsavedFields = listChangedFields(values, productValues).some((field) =>
    editedFields.includes(field),
  );

  return {
    form,
    values,
    fileUploads,
    /** Increments when the description is replaced, because its editor reads it only once. */
    descriptionVersion,
    hasUnsavedInput: hasUnsavedFields || fileUploads.uploads.length > 0,
  };
}

export type ProductFormState = ReturnType<typeof useProductForm>;
