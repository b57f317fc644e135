import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useState } from 'react';
import { KeyboardController } from 'react-native-keyboard-controller';

import { useIsOnline } from '@/contexts/connectivity';
import { useTranslation } from '@/contexts/language';
import { useSession } from '@/contexts/session';
import {
  type FormProblem,
  listFormProblems,
  type SaveIntent,
} from '@/hooks/products/listFormProblems';
import { listUploadKeys } from '@/hooks/products/productFormValues';
import { useProductSubmit } from '@/hooks/products/useProductSubmit';
import { useSellerDetailsGate } from '@/hooks/products/useSellerDetailsGate';
import { useSlots } from '@/hooks/slots/useSlots';
import { toast } from '@/services/toast';

import type { ProductFormState } from './useProductForm';

/** Validates the form for the button that was pressed, saves it, and calls `closeForm`. */
export function useProductSubmission(formState: ProductFormState, closeForm: () => void) {
  const { productId, values } = formState;
  const { translate } = useTranslation();
  const { writeQueue } = useSession();
  const isOnline = useIsOnline();
  const slots = useSlots(productId, values.type).data;
  const submit = useProductSubmit(productId, values, closeForm);
  const sellerDetails = useSellerDetailsGate(() => saveProduct('submit'));
  const [intent, setIntent] = useState<SaveIntent | null>(null);
  const [isProblemListOpen, setIsProblemListOpen] = useState(false);
  const problems = intent ? listFormProblems(intent, values, slots) : [];

  /** Shows the problems of `nextIntent`, and returns whether there are none. */
  function validateForm(nextIntent: SaveIntent): boolean {
    const isValid = listFormProblems(nextIntent, values, slots).length === 0;
    void KeyboardController.dismiss();
    setIntent(isValid ? null : nextIntent);
    setIsProblemListOpen(!isValid);
    return isValid;
  }

  function saveProduct(nextIntent: SaveIntent) {
    if (!validateForm(nextIntent)) return;
    formState.enqueueValues();
    formState.removeDraft();
    writeQueue.retry(`product/${productId}`);

    if (nextIntent !== 'submit') {
      const savedKey =
        nextIntent === 'draft' ? 'productForm.draftSaved' : 'productForm.changesSaved';
      void notificationAsync(NotificationFeedbackType.Success);
      toast.success(translate(isOnline ? savedKey : 'common.savedOffline'));
      closeForm();
    } else if (sellerDetails.isMissing) sellerDetails.requestDetails();
    else submit.submitProduct(listUploadKeys(values));
  }

  return {
    submit,
    sellerDetails,
    slots,
    problems,
    isProblemListOpen,
    closeProblemList: () => setIsProblemListOpen(false),
    getError(field: FormProblem['field']): string | undefined {
      const problem = problems.find((candidate) => candidate.field === field);
      return problem && translate(problem.messageKey);
    },
    saveProduct,
  };
}

export type ProductSubmission = ReturnType<typeof useProductSubmission>;
