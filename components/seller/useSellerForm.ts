import { revalidateLogic } from '@tanstack/react-form';

import type { SellerDetails } from '@/domain/seller';

import { getSellerFormValues, sellerFormSchema } from './sellerFormValues';
import { useAppForm } from '../ui/useAppForm';

export function useSellerForm(
  details: SellerDetails | null,
  onSave: (details: SellerDetails) => void,
) {
  return useAppForm({
    defaultValues: getSellerFormValues(details),
    validationLogic: revalidateLogic(),
    validators: { onDynamic: sellerFormSchema },
    onSubmit: ({ value }) => onSave(sellerFormSchema.parse(value)),
  });
}

export type SellerForm = ReturnType<typeof useSellerForm>;
