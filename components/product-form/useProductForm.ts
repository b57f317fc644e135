import { evaluate } from '@tanstack/react-form';
import { useEffect, useEffectEvent } from 'react';

import { useSession } from '@/contexts/session';
import { getExpectedState } from '@/domain/expectedProductState';
import type { Product, ProductType } from '@/domain/product';
import {
  convertValues,
  getFormValues,
  listInvalidFields,
  listUploadKeys,
  normalizeValues,
  type ProductValues,
  productValuesSchema,
  toProductDraft,
} from '@/hooks/products/productFormValues';
import { useFormDraft } from '@/hooks/queries/useFormDraft';

import { useFormUndoToasts } from './useFormUndoToasts';
import { useAppForm } from '../ui/useAppForm';

const AUTOSAVE_DELAY_MS = 1_000;

/** The input that the Product Form holds. `product` is `null` until its first save. */
export function useProductForm(productId: string, product: Product | null) {
  const { writeQueue, uploadQueue } = useSession();
  const savedValues = getFormValues(product ?? {});
  const form = useAppForm({ defaultValues: savedValues });
  const { values, unsavedFields, removeDraft, discardEdits } = useFormDraft({
    form,
    resource: `product/${productId}`,
    schema: productValuesSchema,
    savedValues,
    normalizeValues,
  });
  const { showUndoToast, dismissUndoToasts } = useFormUndoToasts();
  // A save of any other product can start a review or change the public page.
  const isAutosaved = product === null || product.reviewState === 'draft';
  const isUntouched = product === null && unsavedFields.every((field) => field === 'type');

  function enqueueValues(delayMs = 0) {
    const draft = toProductDraft(values, savedValues);
    if (product && evaluate(getFormValues(draft), savedValues)) return;
    const expectedState = getExpectedState(product);
    writeQueue.enqueue({ type: 'saveProduct', productId, draft, expectedState }, delayMs);
  }

  const autosaveValues = useEffectEvent(() => {
    if (isAutosaved && !isUntouched) enqueueValues(AUTOSAVE_DELAY_MS);
  });
  useEffect(() => autosaveValues(), [values]);

  // The server rewrites the description's HTML, so an edit that was saved can still differ from it.
  const removeAutosavedDraft = useEffectEvent(() => {
    if (isAutosaved && listInvalidFields(values).length === 0) removeDraft();
  });
  useEffect(() => () => removeAutosavedDraft(), []);

  /** Cancels the unfinished uploads that `nextValues` does not refer to. */
  function cancelRemovedUploads(nextValues: ProductValues) {
    const keptKeys = listUploadKeys(nextValues);
    const removedKeys = listUploadKeys(values).filter((key) => !keptKeys.includes(key));
    removedKeys.forEach(uploadQueue.cancel);
  }

  return {
    productId,
    product,
    form,
    values,
    savedValues,
    isUntouched,
    /** Whether there are edits that only an explicit save sends. */
    hasUnsavedEdits: !isAutosaved && unsavedFields.length > 0,
    enqueueValues,
    removeDraft,
    showUndoToast,
    changeType: (type: ProductType) => {
      const nextValues = convertValues(values, type);
      dismissUndoToasts();
      cancelRemovedUploads(nextValues);
      if (type !== 'booking') writeQueue.discard(`slots/${productId}`);
      form.reset(nextValues, { keepDefaultValues: true });
    },
    discardEdits: () => {
      dismissUndoToasts();
      cancelRemovedUploads(savedValues);
      discardEdits();
    },
  };
}

export type ProductFormState = ReturnType<typeof useProductForm>;
