import { createContext } from 'react';

import { useRequiredContext } from '@/contexts/useRequiredContext';
import type { FileImport } from '@/hooks/media/useFileImport';

import type { FormNavigation } from './useFormNavigation';
import type { ProductFormState } from './useProductForm';
import type { ProductSubmission } from './useProductSubmission';

interface ProductFormContextValue extends ProductFormState {
  /** A new product is a sequence of steps. An existing one has a tab for each. */
  isNew: boolean;
  assetImport: FileImport;
  navigation: FormNavigation;
  submission: ProductSubmission;
}

export const ProductFormContext = createContext<ProductFormContextValue | null>(null);

export function useProductFormContext(): ProductFormContextValue {
  return useRequiredContext(ProductFormContext, 'ProductFormContext');
}

type FormActions = Pick<ProductFormState, 'form' | 'showUndoToast'>;

/** Does not change with the values, so a keystroke re-renders only the row that it edits. */
export const FormActionsContext = createContext<FormActions | null>(null);

export function useFormActions(): FormActions {
  return useRequiredContext(FormActionsContext, 'FormActionsContext');
}
