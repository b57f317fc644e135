import { createContext } from 'react';

import { useRequiredContext } from '@/contexts/useRequiredContext';

import type { FormNavigation } from './useFormNavigation';
import type { ProductFormState } from './useProductForm';
import type { ProductSubmission } from './useProductSubmission';

interface ProductFormContextValue extends ProductFormState {
  /** A new product is a sequence of steps. An existing one has a tab for each. */
  isNew: boolean;
  navigation: FormNavigation;
  submission: ProductSubmission;
}

export const ProductFormContext = createContext<ProductFormContextValue | null>(null);

export function useProductFormContext(): ProductFormContextValue {
  return useRequiredContext(ProductFormContext, 'ProductFormContext');
}
