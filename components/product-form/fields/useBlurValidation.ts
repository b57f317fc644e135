import { useState } from 'react';

import { useTranslation } from '@/contexts/language';
import { type ProductField, validateField } from '@/hooks/products/productFormValues';

import { useProductFormContext } from '../productFormContext';

/** Returns the `TextField` props of a field whose unfinished input is invalid, such as a price. */
export function useBlurValidation(field: ProductField) {
  const { translate } = useTranslation();
  const { values, submission } = useProductFormContext();
  const [isFocused, setIsFocused] = useState(false);
  const code = validateField(values, field);

  return {
    error: code && !isFocused ? translate(`validation.${code}`) : submission.getError(field),
    onFocus: () => setIsFocused(true),
    onBlur: () => setIsFocused(false),
  };
}
