import { useState } from 'react';

import { useTranslation } from '@/contexts/language';
import { listInvalidFields, type ProductField } from '@/hooks/products/productFormValues';

import { useProductFormContext } from '../productFormContext';

/** Returns the `TextField` props of a field whose unfinished input is invalid, such as a price. */
export function useBlurValidation(field: ProductField) {
  const { translate } = useTranslation();
  const { values, submission } = useProductFormContext();
  const [isFocused, setIsFocused] = useState(false);
  const code = listInvalidFields(values).find((invalid) => invalid.field === field)?.code;

  return {
    error: code && !isFocused ? translate(`validation.${code}`) : submission.getError(field),
    onFocus: () => setIsFocused(true),
    onBlur: () => setIsFocused(false),
  };
}
