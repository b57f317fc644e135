import { useMutation } from '@tanstack/react-query';

import { useServices } from '@/contexts/services';
import { useSession } from '@/contexts/session';
import { type Discount, INITIAL_DISCOUNT_STATE } from '@/domain/discount';
import type { DiscountDraft } from '@/domain/discountInputs';
import { queryKeys } from '@/services/account/queryKeys';

/** Caches a new discount, because its screen can open before the listener reports it. */
export function useDiscountSave(discountId: string) {
  const { dispatchAction } = useServices().backend;
  const { userId: ownerId, queryClient } = useSession();

  return useMutation({
    mutationFn: (draft: DiscountDraft) => dispatchAction('saveDiscount', { discountId, draft }),
    onSuccess: (_output, draft) => {
      const identity = { id: discountId, ownerId, createdAt: new Date() };
      queryClient.setQueryData<Discount[]>(queryKeys.discounts, (discounts = []) =>
        discounts.some(({ id }) => id === discountId)
          ? discounts
          : [{ ...INITIAL_DISCOUNT_STATE, ...draft, ...identity }, ...discounts],
      );
    },
  });
}
