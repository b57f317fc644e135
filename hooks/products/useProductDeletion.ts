import { useMutation } from '@tanstack/react-query';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import { useTranslation } from '@/contexts/language';
import { useServices } from '@/contexts/services';
import { useSession } from '@/contexts/session';
import { deleteProduct } from '@/services/account/deleteProduct';
import { toast } from '@/services/toast';

/** `onDeleted` is called even if the deletion has already unmounted the caller. */
export function useProductDeletion(productId: string, onDeleted?: () => void) {
  const { translate } = useTranslation();
  const { dispatchAction } = useServices().backend;
  const session = useSession();

  return useMutation({
    mutationFn: () => deleteProduct(session, dispatchAction, productId),
    onSuccess() {
      void impactAsync(ImpactFeedbackStyle.Medium);
      toast.success(translate('products.deleted'));
      onDeleted?.();
    },
  });
}
