import { revalidateLogic } from '@tanstack/react-form';

import type { Discount } from '@/domain/discount';
import {
  type DiscountDraft,
  discountFormSchema,
  type DiscountFormValues,
} from '@/domain/discountInputs';

import { useAppForm } from '../../ui/useAppForm';

function getFormValues(discount: Discount | null): DiscountFormValues {
  return {
    code: discount?.code ?? '',
    kind: discount?.kind ?? 'percent',
    value: discount?.value.toLocaleString('en') ?? '',
    productId: discount?.productId ?? null,
    lastDate: discount?.lastDate ?? null,
    maxUseCount: discount?.maxUseCount?.toLocaleString('en') ?? '',
  };
}

export function useDiscountForm(discount: Discount | null, onSave: (draft: DiscountDraft) => void) {
  return useAppForm({
    defaultValues: getFormValues(discount),
    validationLogic: revalidateLogic(),
    validators: { onDynamic: discountFormSchema },
    onSubmit: ({ value }) => onSave(discountFormSchema.parse(value)),
  });
}

export type DiscountFormApi = ReturnType<typeof useDiscountForm>;
