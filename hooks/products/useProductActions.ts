import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useTranslation } from '@/contexts/language';
import { useServices } from '@/contexts/services';
import { toast } from '@/services/toast';

// Hiding can remove the caller's row from a filtered list, which skips the callbacks of `mutate`.
export function useProductVisibility(productId: string) {
  const { translate } = useTranslation();
  const { dispatchAction } = useServices().backend;

  return useMutation({
    mutationFn: (isVisible: boolean) =>
      dispatchAction('setProductVisibility', { productId, isVisible }),
    onSuccess: (_output, isVisible) =>
      toast.success(translate(isVisible ? 'products.nowShown' : 'products.nowHidden')),
  });
}

/** Resolves to the id of the copy. A retry uses the same id, and so makes no second copy. */
export function useProductDuplication(productId: string) {
  const { translate } = useTranslation();
  const { dispatchAction } = useServices().backend;
  const [copyId] = useState(() => randomUUID());

  return useMutation({
    mutationFn: async () => {
      await dispatchAction('duplicateProduct', { productId, copyId });
      return copyId;
    },
    onSuccess: () => toast.success(translate('products.duplicated')),
  });
}
