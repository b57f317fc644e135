import { evaluate } from '@tanstack/react-form';
import { hashKey } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { useSession } from '@/contexts/session';
import type { Product, ProductType } from '@/domain/product';
import {
  convertValues,
  getFormValues,
  listUploadKeys,
  normalizeValues,
  type ProductValues,
  productValuesSchema,
  toProductDraft,
} from '@/hooks/products/productFormValues';
import { useFormDraft } from '@/hooks/queries/useFormDraft';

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
  const valuesHash = hashKey([normalizeValues(values)]);
  // A save of any other product can start a review or change the public page.
  const isAutosaved = product === null || product.reviewState === 'draft';
  const isUntouched = product === null && unsavedFields.every((field) => field === 'type');

  function enqueueValues(delayMs = 0) {
    const draft = toProductDraft(values, savedValues);
    if (product && evaluate(getFormValues(draft), savedValues)) return;
    writeQueue.enqueue({ type: 'saveProduct', productId, draft }, delayMs);
  }

  const autosaveValues = useEffectEvent(() => {
    if (isAutosaved && !isUntouched) enqueueValues(AUTOSAVE_DELAY_MS);
  });
  useEffect(() => autosaveValues(), [valuesHash]);

  const removeUntouchedDraft = useEffectEvent(() => {
    if (isUntouched) removeDraft();
  });
  useEffect(() => () => removeUntouchedDraft(), []);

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
    /** Changes with each edit that a save would store. */
    valuesHash,
    isUntouched,
    /** Whether there are edits that only an explicit save sends. */
    hasUnsavedEdits: !isAutosaved && unsavedFields.length > 0,
    enqueueValues,
    removeDraft,
    changeType: (type: ProductType) => {
      const nextValues = convertValues(values, type);
      cancelRemovedUploads(nextValues);
      if (type !== 'booking') writeQueue.discard(`slots/${productId}`);
      form.reset(nextValues, { keepDefaultValues: true });
    },
    discardEdits: () => {
      cancelRemovedUploads(savedValues);
      discardEdits();
    },
  };
}

export type ProductFormState = ReturnType<typeof useProductForm>;
